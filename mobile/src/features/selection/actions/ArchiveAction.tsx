import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { endSelection } from '../selectionStore';
import { useBulkActions } from '../useBulkActions';
import { ActionButton } from './ActionButton';
import type { SelectionActionProps } from './selectionAction';

/** Archives the selected cards. */
export function ArchiveAction({ projectId, tasks }: SelectionActionProps): ReactElement {
  const { archiveTasks } = useBulkActions(projectId);

  function archiveSelection(): void {
    if (archiveTasks(tasks)) endSelection();
  }

  return (
    <ActionButton
      icon={Archive}
      label="Archive"
      disabled={tasks.length === 0}
      onPress={archiveSelection}
    />
  );
}

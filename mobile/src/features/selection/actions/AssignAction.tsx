import { formatCount } from '@tidelane/domain/formatCount';
import { noop } from 'es-toolkit';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { AssigneePicker } from '../../assignees/AssigneePicker';
import { useBulkUpdate } from '../useBulkUpdate';
import { ActionButton, ActionContent } from './ActionButton';
import type { SelectionActionProps } from './selectionAction';

const CONTENT = { icon: UserPlus, label: 'Assign' };

/** Adds people to the selected cards, or removes them. */
export function AssignAction({ tasks }: SelectionActionProps): ReactElement {
  const updateTasks = useBulkUpdate();
  if (tasks.length === 0) return <ActionButton {...CONTENT} disabled onPress={noop} />;

  const message = `Changed the assignees of ${formatCount(tasks.length, 'card')}`;
  return (
    <AssigneePicker tasks={tasks} onChange={changes => updateTasks(tasks, changes, message)}>
      <ActionContent {...CONTENT} />
    </AssigneePicker>
  );
}

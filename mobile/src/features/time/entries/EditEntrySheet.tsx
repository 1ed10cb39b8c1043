import type { TimeEntry } from '@tidelane/domain/model/timeEntry';
import type { EntryFields } from '@tidelane/domain/time/entryRules';
import { getEntryReference } from '@tidelane/domain/time/requireEntry';
import { pick, pickBy } from 'es-toolkit';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useCommands } from '../../../store/useCommands';
import { confirmAction } from '../../../ui/confirmAction';
import { useTaskTitles } from '../useTaskTitles';
import { EntryFormSheet } from './EntryFormSheet';

interface EditEntrySheetProps {
  /** The entry as it was when the sheet opened. It must be in the local copy. */
  entry: TimeEntry;
  onClose(): void;
}

/** Edits or deletes a time entry. Mount it to open it. */
export function EditEntrySheet({ entry, onClose }: EditEntrySheetProps): ReactElement {
  const { dispatch } = useCommands();
  const getTaskTitle = useTaskTitles([entry]);
  const reference = getEntryReference(entry);

  function updateEntry(fields: EntryFields): void {
    const changes = pickBy(fields, (value, name) => value !== entry[name]);
    const isUnchanged = Object.keys(changes).length === 0;
    if (isUnchanged || dispatch('time_entry.update', { ...reference, ...changes })) onClose();
  }

  async function deleteEntry(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this time entry?',
      message: 'Its time will no longer count in reports. This cannot be undone.',
      confirmLabel: 'Delete entry',
      isDestructive: true,
    });
    if (isConfirmed && dispatch('time_entry.delete', reference)) onClose();
  }

  return (
    <EntryFormSheet
      title="Edit time"
      subtitle={getTaskTitle(entry.task_id)}
      initialFields={pick(entry, ['day', 'duration_sec', 'note', 'billable'])}
      isRunning={entry.ended_at === null}
      headerAction={{ label: 'Delete', icon: Trash, onPress: () => void deleteEntry() }}
      onSubmit={updateEntry}
      onClose={onClose}
    />
  );
}

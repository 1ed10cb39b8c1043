import type { Task } from '@tidelane/domain/model/task';
import { getTaskReference } from '@tidelane/domain/tasks/requireTask';
import { formatDuration } from '@tidelane/domain/time/durations';
import type { EntryFields } from '@tidelane/domain/time/entryRules';
import { useState, type ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';
import { useCommands } from '../../../store/useCommands';
import { useToday } from '../../../store/useToday';
import { showToast } from '../../../ui/showToast';
import { EntryFormSheet } from './EntryFormSheet';

interface NewEntrySheetProps {
  task: Task;
  onClose(): void;
}

/** Logs time on a task by hand. Mount it to open it. */
export function NewEntrySheet({ task, onClose }: NewEntrySheetProps): ReactElement {
  const today = useToday();
  const { dispatch } = useCommands();
  // One id per form, so that a double tap on Save cannot log the time twice.
  const [entryId] = useState(() => createUuid());

  function createEntry(fields: EntryFields): void {
    if (!dispatch('time_entry.create', { ...getTaskReference(task), ...fields, entry_id: entryId }))
      return;
    onClose();
    showToast({ message: `Logged ${formatDuration(fields.duration_sec)}` });
  }

  return (
    <EntryFormSheet
      title="Add time"
      subtitle={task.title}
      initialFields={{ day: today, note: '', billable: true }}
      onSubmit={createEntry}
      onClose={onClose}
    />
  );
}

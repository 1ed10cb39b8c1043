import type { Task } from '@tidelane/domain/model/task';
import type { ReactElement } from 'react';
import { DateSheet } from '../dates/DateSheet';
import { useDateActions } from './useDateActions';

interface DeadlineSheetProps {
  task: Task;
  onClose(): void;
}

/** Sets or clears a task's deadline, with Undo. Mount it to open it. */
export function DeadlineSheet({ task, onClose }: DeadlineSheetProps): ReactElement {
  const { setDeadline } = useDateActions();
  return (
    <DateSheet
      title={`Reschedule ${task.title}`}
      value={task.due_date}
      onChange={day => setDeadline(task, day)}
      onClear={() => setDeadline(task, null)}
      onClose={onClose}
    />
  );
}

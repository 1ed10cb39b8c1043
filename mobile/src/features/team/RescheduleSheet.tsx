import type { Day } from '@tidelane/domain/model/base';
import type { Task } from '@tidelane/domain/model/task';
import { getDeadlineChanges, isBeforeStart } from '@tidelane/domain/scheduling/deadline';
import type { ReactElement } from 'react';
import { useDayFormat } from '../../store/useDayFormat';
import { DateSheet } from '../dates/DateSheet';
import { useBulkUpdate } from '../selection/useBulkUpdate';

interface RescheduleSheetProps {
  task: Task;
  onClose(): void;
}

/** Sets or clears a task's deadline, with Undo. Mount it to open it. */
export function RescheduleSheet({ task, onClose }: RescheduleSheetProps): ReactElement {
  const updateTasks = useBulkUpdate();
  const { formatDay } = useDayFormat();

  function setDeadline(day: Day): void {
    const startNote = isBeforeStart(task, day) ? '. The start moved too.' : '';
    const message = `Due ${formatDay(day, 'weekdayDayMonth')}${startNote}`;
    updateTasks([task], getDeadlineChanges(task, day), message);
  }

  return (
    <DateSheet
      title={`Reschedule ${task.title}`}
      value={task.due_date}
      onChange={setDeadline}
      onClear={() => updateTasks([task], { due_date: null }, 'Deadline removed')}
      onClose={onClose}
    />
  );
}

import type { Day } from '@tidelane/domain/model/base';
import type { Task } from '@tidelane/domain/model/task';
import { getDeadlineChanges, type TaskDates } from '@tidelane/domain/scheduling/deadline';
import { pickBy } from 'es-toolkit';
import { useDayFormat } from '../../store/useDayFormat';
import { useSession } from '../../store/useSession';
import { useBulkUpdate } from '../selection/useBulkUpdate';
import { useDatesLabel } from './useDatesLabel';

interface DateActions {
  /** A deadline before the start shifts the start too, and the toast says so. */
  setDeadline(task: Task, deadline: Day | null): void;
  setDates(task: Task, dates: TaskDates): void;
}

/** Changes a task's dates and shows the result in a toast with Undo. */
export function useDateActions(): DateActions {
  const { documents } = useSession();
  const { formatDay } = useDayFormat();
  const describeDates = useDatesLabel();
  const updateTasks = useBulkUpdate();

  /** Another user may have edited `task` during the drag. */
  function getCurrentTask(task: Task): Task {
    return documents.tables.getState().tasks.get(task.id) ?? task;
  }

  function describeDeadline({ start_date, due_date }: Partial<TaskDates>): string {
    if (!due_date) return 'Deadline removed';
    const message = `Due ${formatDay(due_date, 'weekdayDayMonth')}`;
    if (!start_date) return message;
    return `${message}. The start moved to ${formatDay(start_date, 'dayMonth')}.`;
  }

  return {
    setDeadline(task, deadline) {
      if (deadline === task.due_date) return;
      const currentTask = getCurrentTask(task);
      const changes = getDeadlineChanges(currentTask, deadline);
      updateTasks([currentTask], changes, describeDeadline(changes));
    },
    setDates(task, dates) {
      const changes = pickBy(dates, (day, field) => day !== task[field]);
      if (Object.keys(changes).length === 0) return;
      const currentTask = getCurrentTask(task);
      updateTasks([currentTask], changes, describeDates({ ...currentTask, ...changes }));
    },
  };
}

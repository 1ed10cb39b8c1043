import { addDays, countDaysBetween } from '../days';
import type { Day } from '../model/base';
import type { TaskFields } from '../model/task';

export type TaskDates = Pick<TaskFields, 'start_date' | 'due_date'>;

/** True when `getDeadlineChanges` shifts the start, which the caller should tell the user. */
export function isBeforeStart({ start_date }: TaskDates, deadline: Day | null): boolean {
  return deadline !== null && start_date !== null && deadline < start_date;
}

/** Sets the deadline. One before the start shifts the start too, keeping the task's length. */
export function getDeadlineChanges(dates: TaskDates, deadline: Day | null): Partial<TaskDates> {
  if (deadline === null || !isBeforeStart(dates, deadline)) return { due_date: deadline };
  return { start_date: addDays(deadline, -countLeadDays(dates)), due_date: deadline };
}

/** Returns the days from the start to the deadline, or 0 when either is missing. */
function countLeadDays({ start_date, due_date }: TaskDates): number {
  return start_date && due_date ? countDaysBetween(start_date, due_date) : 0;
}

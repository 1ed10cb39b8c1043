import { addDays, countDaysBetween } from '../days';
import type { Day } from '../model/base';
import type { TaskFields } from '../model/task';

export type TaskDates = Pick<TaskFields, 'start_date' | 'due_date'>;

/** Sets the deadline. One before the start shifts the start too, keeping the task's length. */
export function getDeadlineChanges(
  { start_date, due_date }: TaskDates,
  deadline: Day | null,
): Partial<TaskDates> {
  if (!deadline || !start_date || deadline >= start_date) return { due_date: deadline };
  const length = due_date ? countDaysBetween(start_date, due_date) : 0;
  return { start_date: addDays(deadline, -length), due_date: deadline };
}

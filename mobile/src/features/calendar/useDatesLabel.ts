import type { TaskDates } from '@tidelane/domain/scheduling/deadline';
import { useDayFormat } from '../../store/useDayFormat';

/** Returns the function that puts a task's dates in words, such as "From 10 May to 13 May". */
export function useDatesLabel(): (dates: TaskDates) => string {
  const { formatDay } = useDayFormat();
  return ({ start_date, due_date }) => {
    const start = start_date && formatDay(start_date, 'dayMonth');
    const deadline = due_date && formatDay(due_date, 'dayMonth');
    if (start && deadline) return `From ${start} to ${deadline}`;
    if (start) return `Starts ${start}`;
    return deadline ? `Due ${deadline}` : 'No dates';
  };
}

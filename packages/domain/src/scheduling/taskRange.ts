import { addDays, countDaysBetween, type DayRange } from '../days';
import type { TaskDates } from './deadline';

/** The dates that a timeline drag changes. */
export type RangePart = 'start' | 'end' | 'both';

/** Returns the days from the start to the deadline, the task's one date, or null for neither. */
export function getTaskRange({ start_date, due_date }: TaskDates): DayRange | null {
  const from = start_date ?? due_date;
  return from === null ? null : { from, to: due_date ?? from };
}

export function hasBothDates({ start_date, due_date }: TaskDates): boolean {
  return start_date !== null && due_date !== null;
}

export function shiftDates({ start_date, due_date }: TaskDates, dayCount: number): TaskDates {
  return {
    start_date: start_date && addDays(start_date, dayCount),
    due_date: due_date && addDays(due_date, dayCount),
  };
}

/** Shifts `part` by `dayCount` days. One end stops at the other, and a single date moves whole. */
export function shiftRangePart(dates: TaskDates, part: RangePart, dayCount: number): TaskDates {
  const { start_date, due_date } = dates;
  if (part === 'both' || !start_date || !due_date) return shiftDates(dates, dayCount);
  const length = countDaysBetween(start_date, due_date);
  return part === 'start'
    ? { start_date: addDays(start_date, Math.min(dayCount, length)), due_date }
    : { start_date, due_date: addDays(due_date, Math.max(dayCount, -length)) };
}

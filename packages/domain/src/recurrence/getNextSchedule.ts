import { addDays, addMonths, countDaysBetween, countMonthsBetween, isWeekend } from '../days';
import type { Day } from '../model/base';
import type { Recurrence } from '../model/recurrence';
import type { TaskDates } from '../scheduling/deadline';
import { getTaskRange, shiftDates } from '../scheduling/taskRange';

const INTERVAL_DAYS = { daily: 1, weekdays: 1, weekly: 7, biweekly: 14 };

export interface Schedule extends TaskDates {
  recurrence: Recurrence;
}

/** Returns the day from which a task repeats: its deadline, else its start, else `today`. */
export function getOccurrenceDay(dates: TaskDates, today: Day): Day {
  return getTaskRange(dates)?.to ?? today;
}

/** Returns the schedule of the occurrence that follows one completed on `today`. */
export function getNextSchedule(schedule: Schedule, today: Day): Schedule {
  const day = getOccurrenceDay(schedule, today);
  const recurrence = alignAnchor(schedule.recurrence, day);
  const nextDay = getNextDay(recurrence, day, today);
  return getTaskRange(schedule)
    ? { ...shiftDates(schedule, countDaysBetween(day, nextDay)), recurrence }
    : { start_date: null, due_date: nextDay, recurrence };
}

/** Moves the anchor to `day` when the occurrence was rescheduled to another day of the month. */
export function alignAnchor(recurrence: Recurrence, day: Day): Recurrence {
  const { anchor_date } = recurrence;
  const isAligned = addMonths(anchor_date, countMonthsBetween(anchor_date, day)) === day;
  return isAligned ? recurrence : { ...recurrence, anchor_date: day };
}

/** Skips the occurrences before `today`, except in a monthly series. */
function getNextDay({ frequency, anchor_date }: Recurrence, day: Day, today: Day): Day {
  if (frequency === 'monthly') {
    return addMonths(anchor_date, countMonthsBetween(anchor_date, day) + 1);
  }
  const interval = INTERVAL_DAYS[frequency];
  const intervalCount = Math.max(1, Math.ceil(countDaysBetween(day, today) / interval));
  let nextDay = addDays(day, intervalCount * interval);
  while (frequency === 'weekdays' && isWeekend(nextDay)) nextDay = addDays(nextDay, 1);
  return nextDay;
}

import { attempt } from 'es-toolkit';
import moment from 'moment';
import type { Day, Instant } from './model/base';

const DAY_FORMAT = 'YYYY-MM-DD';
export const DAY_MS = 24 * 60 * 60 * 1000;

/** An inclusive range of calendar days. */
export interface DayRange {
  from: Day;
  to: Day;
}

/** Returns the calendar day of `instant` in the device's time zone. */
export function getLocalDay(instant: Instant): Day {
  return moment(instant).format(DAY_FORMAT);
}

/** Returns the calendar day of `instant` in the IANA zone `timeZone`, or in UTC if that is unknown. */
export function getDayInTimeZone(instant: Instant, timeZone: string): Day {
  const [, text] = attempt(() => new Date(instant).toLocaleDateString('en-US', { timeZone }));
  return (text ? moment.utc(text, 'M/D/YYYY') : moment.utc(instant)).format(DAY_FORMAT);
}

export function addDays(day: Day, dayCount: number): Day {
  return moment.utc(day).add(dayCount, 'days').format(DAY_FORMAT);
}

/** Clamps to the last day of a shorter month. */
export function addMonths(day: Day, monthCount: number): Day {
  return moment.utc(day).add(monthCount, 'months').format(DAY_FORMAT);
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Counts calendar months and ignores the day of the month. */
export function countMonthsBetween(from: Day, to: Day): number {
  return moment.utc(to).startOf('month').diff(moment.utc(from).startOf('month'), 'months');
}

export function getDayOfMonth(day: Day): number {
  return Number(day.slice(-2));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(day: Day): number {
  return moment.utc(day).day();
}

/** True for Saturday and Sunday. */
export function isWeekend(day: Day): boolean {
  return [0, 6].includes(getWeekday(day));
}

export function getWeekRange(day: Day, firstDayOfWeek: number): DayRange {
  const from = addDays(day, -((getWeekday(day) - firstDayOfWeek + 7) % 7));
  return { from, to: addDays(from, 6) };
}

export function getMonthRange(day: Day): DayRange {
  return {
    from: moment.utc(day).startOf('month').format(DAY_FORMAT),
    to: moment.utc(day).endOf('month').format(DAY_FORMAT),
  };
}

export function isDayInRange(day: Day | null, range: DayRange): boolean {
  return day !== null && day >= range.from && day <= range.to;
}

export function listDays({ from, to }: DayRange): Day[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

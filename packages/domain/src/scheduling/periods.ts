import { addDays, addMonths, getMonthRange, getWeekRange, type DayRange } from '../days';
import { formatDay } from '../formatDay';
import type { Day } from '../model/base';

export const SCALES = ['week', 'month'] as const;

/** The length of the period that a calendar or a timeline shows. */
export type Scale = (typeof SCALES)[number];

export function getPeriodRange(day: Day, scale: Scale, firstDayOfWeek: number): DayRange {
  return scale === 'week' ? getWeekRange(day, firstDayOfWeek) : getMonthRange(day);
}

export function addPeriods(day: Day, scale: Scale, periodCount: number): Day {
  return scale === 'week' ? addDays(day, 7 * periodCount) : addMonths(day, periodCount);
}

export function expandToWholeWeeks({ from, to }: DayRange, firstDayOfWeek: number): DayRange {
  return { from: getWeekRange(from, firstDayOfWeek).from, to: getWeekRange(to, firstDayOfWeek).to };
}

/** Returns "May 2027", or "May – Jun 2027" for a range across two months. */
export function formatPeriod({ from, to }: DayRange, locale: string): string {
  if (to <= getMonthRange(from).to) return formatDay(from, 'monthYear', locale);
  const [firstMonth, lastMonth] = [from, to].map(day => formatDay(day, 'monthShort', locale));
  return `${firstMonth} – ${lastMonth} ${to.slice(0, 4)}`;
}

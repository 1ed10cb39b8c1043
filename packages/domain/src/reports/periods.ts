import moment from 'moment';
import { z } from 'zod';
import {
  addDays,
  addMonths,
  countDaysBetween,
  countMonthsBetween,
  getMonthRange,
  getWeekRange,
  type DayRange,
} from '../days';
import { formatDay } from '../formatDay';
import type { Day, Instant } from '../model/base';
import { daySchema } from '../schemas';

const MAX_DAY_COUNT = 366;

export const reportRangeSchema = z
  .strictObject({ from: daySchema, to: daySchema })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'The last day cannot be before the first day',
  })
  .refine(({ from, to }) => countDaysBetween(from, to) < MAX_DAY_COUNT, {
    path: ['to'],
    error: `A report can cover at most ${MAX_DAY_COUNT} days`,
  });

/** A range with its bounds in the reader's time zone, for `completed_at`. `ends_at` is exclusive. */
export const periodSchema = reportRangeSchema
  .safeExtend({ starts_at: z.int(), ends_at: z.int() })
  .refine(
    ({ from, to, starts_at, ends_at }) =>
      canStartDay(starts_at, from) && canStartDay(ends_at, addDays(to, 1)),
  );

export type Period = z.infer<typeof periodSchema>;

interface RangePreset {
  label: string;
  range: DayRange;
}

export function listRangePresets(today: Day, firstDayOfWeek: number): RangePreset[] {
  return [
    { label: 'This week', range: getWeekRange(today, firstDayOfWeek) },
    { label: 'Last week', range: getWeekRange(addDays(today, -7), firstDayOfWeek) },
    { label: 'This month', range: getMonthRange(today) },
    { label: 'Last month', range: getMonthRange(addMonths(today, -1)) },
  ];
}

/** Whole calendar months compare with as many months, and any other range with as many days. */
export function getPreviousRange({ from, to }: DayRange): DayRange {
  const previousTo = addDays(from, -1);
  const isWholeMonths = from === getMonthRange(from).from && to === getMonthRange(to).to;
  if (!isWholeMonths)
    return { from: addDays(previousTo, -countDaysBetween(from, to)), to: previousTo };
  const monthCount = countMonthsBetween(from, to) + 1;
  return { from: addMonths(from, -monthCount), to: previousTo };
}

/** Uses the device's time zone. */
export function createLocalPeriod({ from, to }: DayRange): Period {
  return { from, to, starts_at: moment(from).valueOf(), ends_at: moment(addDays(to, 1)).valueOf() };
}

/** Returns "3 May – 9 May 2027". */
export function formatReportRange({ from, to }: DayRange, locale: string): string {
  const lastDay = formatDay(to, 'dayMonthYear', locale);
  if (from === to) return lastDay;
  const isSameYear = moment.utc(from).isSame(moment.utc(to), 'year');
  return `${formatDay(from, isSameYear ? 'dayMonth' : 'dayMonthYear', locale)} – ${lastDay}`;
}

/** Whether `instant` is near enough to `day` to be its midnight in some time zone. */
function canStartDay(instant: Instant, day: Day): boolean {
  return moment.utc(instant).diff(Date.parse(day), 'days') === 0;
}

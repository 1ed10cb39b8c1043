import { countDaysBetween } from './days';
import type { Day } from './model/base';

const DAY_STYLES = {
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  monthShort: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DayStyle = keyof typeof DAY_STYLES;

/** Creating a formatter is slow on Hermes, and every card formats a day. */
const formatterCache = new Map<string, Intl.DateTimeFormat>();

export function formatDay(day: Day, style: DayStyle, locale: string): string {
  const cacheKey = `${locale}/${style}`;
  const formatter =
    formatterCache.get(cacheKey) ??
    new Intl.DateTimeFormat(locale, { ...DAY_STYLES[style], timeZone: 'UTC' });
  formatterCache.set(cacheKey, formatter);
  return formatter.format(Date.parse(day));
}

export function formatRelativeDay(day: Day, today: Day, locale: string): string {
  if (day === today) return 'Today';
  if (countDaysBetween(today, day) === 1) return 'Tomorrow';
  const isCurrentYear = day.slice(0, 4) === today.slice(0, 4);
  return formatDay(day, isCurrentYear ? 'dayMonth' : 'dayMonthYear', locale);
}

export function formatDayHeading(day: Day, today: Day, locale: string): string {
  if (day === today) return 'Today';
  if (countDaysBetween(day, today) === 1) return 'Yesterday';
  return formatDay(day, 'weekdayDayMonth', locale);
}

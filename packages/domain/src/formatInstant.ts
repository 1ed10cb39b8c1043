import { countDaysBetween, getLocalDay } from './days';
import { formatRelativeDay } from './formatDay';
import type { Day, Instant } from './model/base';

/** Returns "Today, 14:05", "Yesterday, 14:05" or "6 May, 14:05", in the device's time zone. */
export function formatInstant(instant: Instant, today: Day, locale: string): string {
  const day = getLocalDay(instant);
  const dayText =
    countDaysBetween(day, today) === 1 ? 'Yesterday' : formatRelativeDay(day, today, locale);
  const time = new Date(instant).toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' });
  return `${dayText}, ${time}`;
}

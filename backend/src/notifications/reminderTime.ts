import { getDayInTimeZone, type DayRange } from '@tidelane/domain/days';
import type { Day, Instant } from '@tidelane/domain/model/base';
import moment from 'moment-timezone';

/** A deadline has no hour, so a reminder takes this one, in the assignee's time zone. */
const DEADLINE_HOUR = 9;
const LEAD_TIME_HOURS = 24;
const MIN_UTC_OFFSET_HOURS = -12;
const MAX_UTC_OFFSET_HOURS = 14;
const HOUR_MS = 60 * 60 * 1000;

/** True from the reminder's time until `dueDate` ends. An unknown `timeZone` counts as UTC. */
export function isReminderDue(dueDate: Day, timeZone: string, now: Instant): boolean {
  const zone = moment.tz.zone(timeZone)?.name ?? 'UTC';
  const start = moment.tz(dueDate, zone).hour(DEADLINE_HOUR).subtract(LEAD_TIME_HOURS, 'hours');
  const end = moment.tz(dueDate, zone).endOf('day');
  return start.valueOf() <= now && now <= end.valueOf();
}

/** Returns the deadlines for which `isReminderDue` holds at `now` in at least one time zone. */
export function getReminderRange(now: Instant): DayRange {
  const maxLeadHours = MAX_UTC_OFFSET_HOURS + LEAD_TIME_HOURS - DEADLINE_HOUR;
  return {
    from: getDayInTimeZone(now + MIN_UTC_OFFSET_HOURS * HOUR_MS, 'UTC'),
    to: getDayInTimeZone(now + maxLeadHours * HOUR_MS, 'UTC'),
  };
}

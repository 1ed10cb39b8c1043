import { orderBy, sumBy } from 'es-toolkit';
import { isDayInRange, type DayRange } from '../days';
import type { Day } from '../model/base';
import type { LoggedTime, TimeEntry, TimeTotal } from '../model/timeEntry';

export const NO_TIME: LoggedTime = { total_sec: 0, billable_sec: 0 };

/** One user's time in one project on one day. */
interface DailyTime extends LoggedTime {
  user_id: string;
  project_id: string;
  day: Day;
}

export interface TimeGroup extends LoggedTime {
  key: string;
}

/** Returns `YYYY-MM`. */
export function getMonth(day: Day): string {
  return day.slice(0, 'YYYY-MM'.length);
}

export function getEntryTime({
  user_id,
  project_id,
  day,
  duration_sec,
  billable,
}: TimeEntry): DailyTime {
  return {
    user_id,
    project_id,
    day,
    total_sec: duration_sec,
    billable_sec: billable ? duration_sec : 0,
  };
}

export function listDailyTimes(totals: readonly TimeTotal[], range: DayRange): DailyTime[] {
  return totals.flatMap(({ user_id, project_id, days }) =>
    Object.entries(days)
      .filter(([day]) => isDayInRange(day, range))
      .map(([day, time]) => ({ user_id, project_id, day, ...time })),
  );
}

export function sumTimes(times: readonly LoggedTime[]): LoggedTime {
  return {
    total_sec: sumBy(times, time => time.total_sec),
    billable_sec: sumBy(times, time => time.billable_sec),
  };
}

export function sumDurations(entries: readonly TimeEntry[]): number {
  return sumBy(entries, entry => entry.duration_sec);
}

/** Sums `times` per key, the largest total first. */
export function groupTimes(
  times: readonly DailyTime[],
  getKey: (time: DailyTime) => string,
): TimeGroup[] {
  const timesByKey = new Map<string, LoggedTime>();
  for (const time of times) {
    const key = getKey(time);
    timesByKey.set(key, sumTimes([timesByKey.get(key) ?? NO_TIME, time]));
  }
  const groups = [...timesByKey].map(([key, time]) => ({ key, ...time }));
  return orderBy(groups, ['total_sec', 'key'], ['desc', 'asc']);
}

export function sortEntriesLatestFirst(entries: readonly TimeEntry[]): TimeEntry[] {
  return orderBy(entries, ['day', 'started_at', 'id'], ['desc']);
}

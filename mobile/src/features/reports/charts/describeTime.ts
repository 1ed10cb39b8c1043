import type { LoggedTime } from '@tidelane/domain/model/timeEntry';

/** Returns the screen-reader text of a bar of time. */
export function describeTime(time: LoggedTime, formatHours: (seconds: number) => string): string {
  return `${formatHours(time.total_sec)} hours, ${formatHours(time.billable_sec)} billable`;
}

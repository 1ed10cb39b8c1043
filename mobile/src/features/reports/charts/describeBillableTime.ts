import type { LoggedTime } from '@tidelane/domain/model/timeEntry';

/** Returns the screen-reader text of the part of a bar that is drawn in the accent color. */
export function describeBillableTime(
  time: LoggedTime,
  formatHours: (seconds: number) => string,
): string {
  return `${formatHours(time.billable_sec)} hours billable`;
}

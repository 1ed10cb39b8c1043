import moment from 'moment';
import type { Day, Instant } from '../model/base';

/** Returns noon UTC of `day`, which is on the same calendar day in nearly every time zone. */
export function getCompletionInstant(day: Day): Instant {
  return Math.max(moment.utc(day).hour(12).valueOf(), 1);
}

import { z } from 'zod';
import { LIMITS } from '../limits';
import type { TimeEntry } from '../model/timeEntry';
import type { Permission } from '../permissions';
import { createTextSchema, daySchema } from '../schemas';
import { HOUR_SEC, MINUTE_SEC, parseDuration } from './durations';

/** A longer entry is flagged for review. */
export const REVIEW_THRESHOLD_HOURS = 12;

const durationSchema = z
  .number()
  .min(MINUTE_SEC, 'The duration must be at least 1 minute')
  .max(24 * HOUR_SEC, 'The duration can be at most 24 hours')
  .int();

/** Parses a typed duration into seconds. */
export const durationTextSchema = z
  .string()
  .trim()
  .min(1, 'Enter a duration')
  .transform(parseDuration)
  .pipe(z.number('This is not a duration. Try 1h 30m, 1:30 or 1.5'))
  .pipe(durationSchema);

export const entryFieldsSchema = z.strictObject({
  day: daySchema,
  duration_sec: durationSchema,
  note: createTextSchema('note', LIMITS.textLength),
  billable: z.boolean(),
});

export type EntryFields = z.infer<typeof entryFieldsSchema>;

type EntryInterval = Pick<TimeEntry, 'started_at' | 'ended_at' | 'duration_sec' | 'needs_review'>;

export function exceedsReviewThreshold(durationSec: number): boolean {
  return durationSec > REVIEW_THRESHOLD_HOURS * HOUR_SEC;
}

/** Returns the fields of an entry that starts at `startedAt` and has ended after `durationSec`. */
export function createInterval(startedAt: number, durationSec: number): EntryInterval {
  return {
    started_at: startedAt,
    ended_at: startedAt + durationSec * 1000,
    duration_sec: durationSec,
    needs_review: exceedsReviewThreshold(durationSec),
  };
}

/** Returns the permission that user `userId` needs to change `entry`. */
export function getEntryPermission(entry: TimeEntry, userId: string): Permission {
  return entry.user_id === userId ? 'edit_tasks' : 'moderate';
}

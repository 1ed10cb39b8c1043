import { z } from 'zod';
import { LIMITS } from '../limits';
import type { Role } from '../model/member';
import type { TimeEntry } from '../model/timeEntry';
import { hasPermission } from '../permissions';
import { createTextSchema, daySchema } from '../schemas';

export const MINUTE_SEC = 60;
export const HOUR_SEC = 60 * MINUTE_SEC;

/** A longer entry is flagged for review. */
export const REVIEW_THRESHOLD_HOURS = 12;

export const durationSchema = z
  .int()
  .min(MINUTE_SEC, 'The duration must be at least 1 minute')
  .max(24 * HOUR_SEC, 'The duration can be at most 24 hours');

export const entryFieldsSchema = z.strictObject({
  day: daySchema,
  duration_sec: durationSchema,
  note: createTextSchema('note', LIMITS.textLength),
  billable: z.boolean(),
});

export type EntryFields = z.infer<typeof entryFieldsSchema>;

export type EntryInterval = Pick<
  TimeEntry,
  'started_at' | 'ended_at' | 'duration_sec' | 'needs_review'
>;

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

export function canChangeEntry(entry: TimeEntry, userId: string, role: Role | undefined): boolean {
  return hasPermission(role, entry.user_id === userId ? 'edit_tasks' : 'moderate');
}

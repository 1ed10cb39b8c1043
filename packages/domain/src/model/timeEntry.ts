import type { Day, Instant, ProjectDocument, TaskDocument, UserDocument } from './base';

export interface TimeEntry extends TaskDocument {
  user_id: string;
  source: 'timer' | 'manual';
  /** The calendar day on which the entry started, in its user's time zone. Reports group by it. */
  day: Day;
  /** A whole second. A manual entry has no time of day and starts at 00:00 UTC of `day`. */
  started_at: Instant;
  /** Null while the timer runs. */
  ended_at: Instant | null;
  /** `ended_at` minus `started_at`, and 0 while the timer runs. */
  duration_sec: number;
  /** True once a user has edited `day` or `duration_sec`. A delayed stop then leaves it unchanged. */
  is_corrected: boolean;
  needs_review: boolean;
  billable: boolean;
  note: string;
}

/** The document `users/{uid}/state/timer`: the user's latest timer in any workspace. */
export interface TimerState extends UserDocument, TaskDocument {
  entry_id: string;
  started_at: Instant;
  /** Null while the timer runs. */
  ended_at: Instant | null;
}

export interface LoggedTime {
  total_sec: number;
  billable_sec: number;
}

/** One user's time in one project and month, written in the same transaction as the entries. */
export interface TimeTotal extends ProjectDocument {
  user_id: string;
  /** `YYYY-MM`. */
  month: string;
  /** Days without time are absent. */
  days: Record<Day, LoggedTime>;
}

import type { Instant, TaskDocument, UserDocument } from './base';

export interface TimeEntry extends TaskDocument {
  user_id: string;
  started_at: Instant;
  ended_at: Instant | null;
  duration_sec: number;
  note: string;
}

/** The document `users/{uid}/state/timer`. */
export type TimerState = UserDocument;

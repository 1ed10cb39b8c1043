import type { Instant, TaskDocument } from './base';

export interface Activity extends TaskDocument {
  actor_id: string;
  created_at: Instant;
}

import type { Instant, TaskDocument } from './base';

export interface Comment extends TaskDocument {
  author_id: string;
  /** A mention is stored as `<@userId>`, so that the body holds no name. */
  body: string;
  mention_ids: string[];
  created_at: Instant;
  edited_at: Instant | null;
}

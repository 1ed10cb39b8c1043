import type { BaseDocument, Instant } from './base';

export interface Workspace extends BaseDocument {
  name: string;
  owner_id: string;
  created_at: Instant;
  /** Marks the tombstone that keeps the id from being used again. */
  deleted: boolean;
}

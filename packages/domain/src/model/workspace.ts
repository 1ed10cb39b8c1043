import type { BaseDocument, Instant } from './base';

export interface Workspace extends BaseDocument {
  name: string;
  owner_id: string;
  created_at: Instant;
  /** Marks the tombstone that keeps the id from being used again. */
  deleted: boolean;
  /** The keys of `former_member_names`, so that an account deletion can query for them. */
  former_member_ids: string[];
  /** By user id: names those who left in their comments, activity and time entries. */
  former_member_names: Record<string, string>;
}

import type { Instant, WorkspaceDocument } from './base';

export interface Project extends WorkspaceDocument {
  name: string;
  color: string;
  client_name: string | null;
  archived: boolean;
  /** Marks the tombstone that keeps the id from being used again. */
  deleted: boolean;
  created_at: Instant;
}

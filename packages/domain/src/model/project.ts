import type { Instant, WorkspaceDocument } from './base';
import type { ImportProgress } from './importProgress';

export interface Project extends WorkspaceDocument {
  name: string;
  color: string;
  client_name: string | null;
  archived: boolean;
  /** Marks the tombstone that keeps the id from being used again. */
  deleted: boolean;
  created_at: Instant;
  /** Set on an imported project, which stays `archived` until its last record is written. */
  import_progress?: ImportProgress;
}

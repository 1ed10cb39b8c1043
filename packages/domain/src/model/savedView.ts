import type { UserDocument } from './base';

/** A named board filter. Its owner writes it from a client, without `updated_at` or `revision`. */
export interface SavedView extends UserDocument {
  workspace_id: string;
  project_id: string;
  name: string;
  /** The rules check only its outline, so readers parse it with `taskFilterSchema`. */
  filter: unknown;
}

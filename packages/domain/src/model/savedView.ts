import type { UserDocument } from './base';

export interface SavedView extends UserDocument {
  workspace_id: string;
  project_id: string;
  name: string;
}

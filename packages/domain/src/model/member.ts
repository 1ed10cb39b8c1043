import type { BaseDocument, Instant, WorkspaceDocument } from './base';

export const ROLES = ['admin', 'member', 'viewer'] as const;

export type Role = (typeof ROLES)[number];

/** A membership. `id` equals `user_id`. It copies the profile, which only its owner can read. */
export interface Member extends WorkspaceDocument {
  user_id: string;
  role: Role;
  joined_at: Instant;
  workspace_name: string;
  display_name: string;
  email: string;
  avatar_url: string | null;
}

export interface Invitation extends BaseDocument {
  workspace_id: string;
  workspace_name: string;
  /** Trimmed and in lower case. */
  email: string;
  role: Role;
  status: 'pending' | 'accepted' | 'declined' | 'expired';
  expires_at: Instant;
}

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

/** A workspace has at most one invitation for an address. Inviting again overwrites it. */
export interface Invitation extends BaseDocument {
  workspace_id: string;
  workspace_name: string;
  /** Trimmed and in lower case. */
  email: string;
  role: Role;
  /** It can still be `pending` after `expires_at`; use `isInvitationOpen`. */
  status: 'pending' | 'accepted' | 'declined' | 'expired' | 'revoked';
  /** The user id of the admin who last sent it. */
  invited_by: string;
  sent_at: Instant;
  expires_at: Instant;
}

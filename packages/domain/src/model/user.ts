import type { BaseDocument, Day, Instant } from './base';

export interface User extends BaseDocument {
  email: string;
  display_name: string;
  avatar_url: string | null;
  time_zone: string;
  created_at: Instant;
  /** For the daily limit: the last UTC day on which the user sent invitations, and how many. */
  sent_invitations?: { day: Day; count: number };
}

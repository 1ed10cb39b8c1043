import type { BaseDocument, Instant } from './base';

export interface User extends BaseDocument {
  email: string;
  display_name: string;
  avatar_url: string | null;
  time_zone: string;
  created_at: Instant;
}

import type { Instant, UserDocument } from './base';
import type { NotificationType } from './notificationType';

export interface Notification extends UserDocument {
  task_id: string | null;
  type: NotificationType;
  read: boolean;
  created_at: Instant;
  expires_at: Instant;
}

/** `id` equals `type`. */
export interface NotificationPref extends UserDocument {
  type: NotificationType;
  enabled: boolean;
}

export interface PushToken extends UserDocument {
  token: string;
  platform: string;
}

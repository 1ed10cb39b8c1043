import type { Day, Instant, UserDocument } from './base';
import type { Comment } from './comment';
import type { NotificationType } from './notificationType';

/** Copies what the feed shows, because a device holds the data of only one workspace. */
export interface NotificationPayload {
  workspace_id: string;
  workspace_name: string;
  /** Null when there is no task, or the tasks belong to several projects. */
  project: { id: string; name: string } | null;
  /** Null for `due_soon`. */
  actor_id: string | null;
  /** The actor and the mentioned users, by id. Deleting an account removes its entry. */
  user_names: Record<string, string>;
  task_count: number;
  /** The title of the first task. */
  task_title?: string;
  /** The ids of that task and its project. Deleting either removes the title. */
  title_source_ids?: string[];
  /** For `moved`. Null when the tasks went to several columns. */
  column_name?: string | null;
  /** For `commented`. `body` is an excerpt. */
  comment?: Pick<Comment, 'body' | 'mention_ids'>;
  /** For `due_soon`. */
  due_date?: Day;
}

export interface Notification extends UserDocument {
  type: NotificationType;
  /** Null unless the notification is about exactly one task. */
  task_id: string | null;
  comment_id: string | null;
  payload: NotificationPayload;
  /** The keys of `payload.user_names`, so that an account deletion can query for them. */
  named_user_ids: string[];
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

import { formatCommentBody } from '../comments/mentions';
import { formatDay } from '../formatDay';
import { DELETED_USER_NAME } from '../members/getUserName';
import type { Notification, NotificationPayload } from '../model/notification';

interface NotificationText {
  /** What happened, such as "Ana Lima moved a task to Done". */
  headline: string;
  /** The task's title, or the workspace's name for an invitation. */
  subject: string;
  /** The start of the comment. */
  excerpt: string | undefined;
}

export function describeNotification(notification: Notification, locale: string): NotificationText {
  const { payload } = notification;
  const { comment } = payload;
  return {
    headline: getHeadline(notification, locale),
    subject: getSubject(payload),
    excerpt: comment && formatCommentBody(comment, userId => getName(payload, userId)),
  };
}

function getName({ user_names }: NotificationPayload, userId: string | null): string {
  return user_names[userId ?? ''] ?? DELETED_USER_NAME;
}

function getHeadline({ type, user_id, payload }: Notification, locale: string): string {
  const { task_count, column_name, comment, due_date } = payload;
  const actor = getName(payload, payload.actor_id);
  const tasks = task_count === 1 ? 'a task' : `${task_count} tasks`;
  switch (type) {
    case 'assigned':
      return `${actor} assigned you ${tasks}`;
    case 'moved':
      return column_name ? `${actor} moved ${tasks} to ${column_name}` : `${actor} moved ${tasks}`;
    case 'commented':
      return `${actor} ${comment?.mention_ids.includes(user_id) ? 'mentioned you' : 'commented'}`;
    case 'due_soon':
      return `Due ${due_date ? formatDay(due_date, 'weekdayDayMonth', locale) : 'soon'}`;
    case 'invited':
      return `${actor} invited you to a workspace`;
  }
}

function getSubject({ task_title, task_count, workspace_name }: NotificationPayload): string {
  if (task_title === undefined) return workspace_name;
  return task_count === 1 ? task_title : `${task_title} and ${task_count - 1} more`;
}

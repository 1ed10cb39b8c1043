import { isEqual } from 'es-toolkit';
import type { Transaction } from '../data/Transaction';
import { RETENTION_MS } from '../limits';
import type { Instant } from '../model/base';
import type { Notification, NotificationPref } from '../model/notification';

export type NewNotification = Pick<
  Notification,
  'id' | 'user_id' | 'type' | 'task_id' | 'comment_id' | 'payload'
>;

/** A notification type is on until its user turns it off. */
export function isPrefEnabled(pref: NotificationPref | undefined): boolean {
  return pref?.enabled ?? true;
}

/**
 * Creates each notification whose type its recipient has enabled. When its id exists already, as
 * after an earlier command of the same action, its tasks are added to that notification.
 */
export function insertNotifications(
  transaction: Transaction,
  notifications: NewNotification[],
  now: Instant,
): void {
  const prefKeys = notifications.map(({ user_id, type }) => ({ user_id, id: type }));
  const prefs = transaction.getMany('prefs', prefKeys);
  const enabledNotifications = notifications.filter((_, index) => isPrefEnabled(prefs[index]));
  const storedNotifications = transaction.getMany('notifications', enabledNotifications);

  enabledNotifications.forEach((notification, index) => {
    const stored = storedNotifications[index];
    if (stored) mergeNotification(transaction, stored, notification);
    else createNotification(transaction, notification, now);
  });
}

function createNotification(
  transaction: Transaction,
  notification: NewNotification,
  now: Instant,
): void {
  transaction.create('notifications', {
    ...notification,
    named_user_ids: Object.keys(notification.payload.user_names),
    read: false,
    created_at: now,
    expires_at: now + RETENTION_MS,
  });
}

function mergeNotification(
  transaction: Transaction,
  stored: Notification,
  { payload: { task_count, project, column_name = null } }: NewNotification,
): void {
  transaction.update('notifications', stored, {
    task_id: null,
    read: false,
    payload: {
      ...stored.payload,
      task_count: stored.payload.task_count + task_count,
      project: isEqual(project, stored.payload.project) ? project : null,
      column_name: column_name === stored.payload.column_name ? column_name : null,
    },
  });
}

import { queryByUser } from '@tidelane/domain/data/scopeQueries';
import type { Instant } from '@tidelane/domain/model/base';
import type { Notification } from '@tidelane/domain/model/notification';
import { notifyMembers, type TaskEvent } from '@tidelane/domain/notifications/notifyMembers';
import { sortBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { fetchDocuments } from './server';
import type { TestAccount } from './testAccount';
import type { TestWorkspace } from './testWorkspace';

export interface TestNotification extends Pick<TaskEvent, 'type' | 'tasks' | 'details'> {
  actor?: TestAccount;
  createdAt?: Instant;
}

/** Adds unread notifications to the feed of `recipient`, who must be a member of `workspace`. */
export function addNotifications(
  workspace: TestWorkspace,
  recipient: TestAccount,
  notifications: TestNotification[],
): Promise<void> {
  const keyedNotifications = notifications.map(notification => ({
    ...notification,
    id: randomUUID(),
    user_id: recipient.id,
  }));
  return workspace.seed(({ transaction, workspaceId, now }) => {
    transaction.getMany('notifications', keyedNotifications);
    for (const { id, user_id, actor, createdAt = now, ...fields } of keyedNotifications) {
      const ids = { workspaceId, notificationId: id, recipientId: user_id };
      notifyMembers(transaction, [{ ...fields, ...ids, actorId: actor?.id ?? null }], createdAt);
    }
  });
}

/** Returns the feed of `account`, oldest first. */
export async function fetchNotifications(account: TestAccount): Promise<Notification[]> {
  return sortBy(await fetchDocuments(queryByUser('notifications', account.id)), ['created_at']);
}

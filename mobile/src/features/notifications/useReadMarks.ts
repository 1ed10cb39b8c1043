import type { Notification } from '@tidelane/domain/model/notification';
import { queryUnreadNotifications } from '@tidelane/domain/notifications/notificationQueries';
import { fetchAllDocuments } from '@tidelane/sync/remote/QueryPager';
import { chunk } from 'es-toolkit';
import { useServices } from '../../services/AppServices';
import { useSession } from '../../store/useSession';
import { writeReadMarks } from './writeReadMarks';

const BATCH_SIZE = 500;

/** The screen changes at once. Offline, the promises stay pending until the connection is back. */
interface ReadMarks {
  markRead(notifications: Notification[]): Promise<void>;
  markAllRead(): Promise<void>;
}

export function useReadMarks(): ReadMarks {
  const { firestore } = useServices().firebase;
  const { account, documents } = useSession();

  async function markRead(notifications: Notification[]): Promise<void> {
    const changed = notifications
      .filter(notification => !notification.read)
      .map(notification => ({ ...notification, read: true }));
    // After an offline start, Firestore has no cached document to which it could apply the write.
    documents.mergeDocuments('notifications', changed);
    await Promise.all(chunk(changed, BATCH_SIZE).map(page => writeReadMarks(firestore, page)));
  }

  async function markAllRead(): Promise<void> {
    const loaded = [...documents.getConfirmed('notifications').values()];
    const newestTime = Math.max(...loaded.map(notification => notification.created_at));
    await markRead(loaded);
    const remaining = await fetchAllDocuments(firestore, queryUnreadNotifications(account.id));
    await markRead(remaining.filter(notification => notification.created_at <= newestTime));
  }

  return { markRead, markAllRead };
}

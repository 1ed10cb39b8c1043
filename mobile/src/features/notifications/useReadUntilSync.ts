import { skipToken, useQuery } from '@tanstack/react-query';
import { getDocumentPath } from '@tidelane/domain/data/paths';
import type { Instant } from '@tidelane/domain/model/base';
import { queryUnreadNotifications } from '@tidelane/domain/notifications/notificationQueries';
import { fetchAllDocuments } from '@tidelane/sync/remote/QueryPager';
import { chunk } from 'es-toolkit';
import { doc, writeBatch, type Firestore } from 'firebase/firestore';
import { useEffect } from 'react';
import { useServices } from '../../services/AppServices';
import { useIsConnected } from '../../store/useIsConnected';
import { useUserId } from '../../store/useSession';
import { clearReadUntil, useReadUntil } from './readMarks';

const BATCH_SIZE = 500;

async function writeReadMarks(
  firestore: Firestore,
  userId: string,
  readUntil: Instant,
): Promise<null> {
  const unread = await fetchAllDocuments(firestore, queryUnreadNotifications(userId));
  const notifications = unread.filter(({ created_at }) => created_at <= readUntil);
  for (const page of chunk(notifications, BATCH_SIZE)) {
    const batch = writeBatch(firestore);
    for (const notification of page) {
      batch.update(doc(firestore, getDocumentPath('notifications', notification)), { read: true });
    }
    await batch.commit();
  }
  return null;
}

/** Sends "Mark all read" to the server, with retries, once connected. Mount it once per session. */
export function useReadUntilSync(): void {
  const { firestore } = useServices().firebase;
  const userId = useUserId();
  const readUntil = useReadUntil();
  const { isSuccess } = useQuery({
    queryKey: ['readUntil', readUntil],
    queryFn: readUntil ? () => writeReadMarks(firestore, userId, readUntil) : skipToken,
    enabled: useIsConnected(),
    retry: true,
    // A notification that gains a task is unread again, so the same `readUntil` can recur.
    gcTime: 0,
  });

  useEffect(() => {
    if (isSuccess) clearReadUntil();
  }, [isSuccess]);
}

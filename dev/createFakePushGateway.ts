import { getDocumentPath } from '@tidelane/domain/data/paths';
import type { Notification } from '@tidelane/domain/model/notification';
import { describeNotification } from '@tidelane/domain/notifications/describeNotification';
import { getNotificationLink } from '@tidelane/domain/notifications/getNotificationLink';
import { queryLatestNotifications } from '@tidelane/domain/notifications/notificationQueries';
import type { FirebaseClient } from '@tidelane/sync/firebaseClient';
import { listenToQuery } from '@tidelane/sync/remote/listeners';
import { compact, noop } from 'es-toolkit';
import {
  deleteDoc,
  doc,
  serverTimestamp,
  setDoc,
  type DocumentReference,
  type Firestore,
} from 'firebase/firestore';
import type { PushGateway, PushMessage } from '../mobile/src/services/PushGateway';

const LISTENER_LIMIT = 20;

function convertToMessage(notification: Notification): PushMessage {
  const { headline, subject, excerpt } = describeNotification(notification, 'en-US');
  return {
    notificationId: notification.id,
    userId: notification.user_id,
    type: notification.type,
    title: headline,
    body: compact([subject, excerpt]).join(': '),
    link: getNotificationLink(notification),
  };
}

/** Reports each notification that is created after the call of `onReady`, once. */
function listenForNewNotifications(
  firestore: Firestore,
  userId: string,
  { onReady, onCreate }: { onReady(): void; onCreate(notification: Notification): void },
): () => void {
  const reportedIds = new Set<string>();
  let startTime: number | undefined;
  return listenToQuery(firestore, queryLatestNotifications(userId, LISTENER_LIMIT), update => {
    if (!update.isFromServer) return;
    const notifications = update.listAll();
    startTime ??= notifications[0]?.created_at ?? 0;
    onReady();
    for (const notification of notifications.reverse()) {
      if (notification.created_at <= startTime || reportedIds.has(notification.id)) continue;
      reportedIds.add(notification.id);
      onCreate(notification);
    }
  });
}

/** Records the token in `push_tokens`, and delivers new notifications while the app is running. */
export function createFakePushGateway(
  { auth, firestore }: FirebaseClient,
  platform: string,
): PushGateway {
  const handlers = new Set<(message: PushMessage) => void>();
  let tokenReference: DocumentReference | undefined;
  let stopListening = noop;

  function deliverNotification(notification: Notification): void {
    handlers.forEach(handler => handler(convertToMessage(notification)));
  }

  return {
    async register(token) {
      const userId = auth.currentUser?.uid;
      if (!userId) throw new Error('PushGateway.register requires a signed-in user');
      const path = getDocumentPath('push_tokens', { user_id: userId, id: token });
      tokenReference = doc(firestore, path);
      stopListening();
      await new Promise<void>(onReady => {
        stopListening = listenForNewNotifications(firestore, userId, {
          onReady,
          onCreate: deliverNotification,
        });
      });
      await setDoc(tokenReference, {
        user_id: userId,
        token,
        platform,
        updated_at: serverTimestamp(),
      });
    },

    async unregister() {
      stopListening();
      if (tokenReference) await deleteDoc(tokenReference);
    },

    onReceive(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
  };
}

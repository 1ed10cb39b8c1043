import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { NOTIFICATION_TYPES } from '@tidelane/domain/model/notificationType';
import { z } from 'zod';
import type { LocalNotifications } from '../services/LocalNotifications';
import type { PushMessage } from '../services/PushGateway';

const pushMessageSchema: z.ZodType<PushMessage> = z.object({
  notificationId: z.string(),
  userId: z.string(),
  type: z.enum(NOTIFICATION_TYPES),
  title: z.string(),
  body: z.string(),
  link: z.string(),
});

/**
 * Registers notifee's event handlers and returns the function that subscribes to presses.
 * A press that arrives while there is no subscriber is replayed to the next one.
 */
export function listenForPresses(): LocalNotifications['onPress'] {
  const handlers = new Set<(message: PushMessage) => void>();
  // A cold start reports one press twice: as an event and as the initial notification.
  const pressedIds = new Set<string>();
  let pendingMessage: PushMessage | null = null;

  function dispatchMessage(message: PushMessage): void {
    pendingMessage = handlers.size === 0 ? message : null;
    for (const handler of handlers) handler(message);
  }

  function handlePress(notification: Notification | undefined): void {
    const { data: message } = pushMessageSchema.safeParse(notification?.data);
    if (!message || pressedIds.has(message.notificationId)) return;
    pressedIds.add(message.notificationId);
    dispatchMessage(message);
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) handlePress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));

  return handler => {
    handlers.add(handler);
    if (pendingMessage) dispatchMessage(pendingMessage);
    void notifee.getInitialNotification().then(initial => handlePress(initial?.notification));
    return () => {
      handlers.delete(handler);
    };
  };
}

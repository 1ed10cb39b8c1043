import type { NotificationType } from '@tidelane/domain/model/notificationType';

/** One push message. `userId` is the recipient; a device drops messages for any other user. */
export interface PushMessage {
  notificationId: string;
  userId: string;
  type: NotificationType;
  title: string;
  body: string;
  /** The `tidelane://` URL that a tap opens. */
  link: string;
}

/** Transport for push messages. The deploying team supplies the implementation. */
export interface PushGateway {
  register(token: string): Promise<void>;
  unregister(): Promise<void>;
  /** Subscribes `handler` to incoming messages and returns the unsubscribe function. */
  onReceive(handler: (message: PushMessage) => void): () => void;
}

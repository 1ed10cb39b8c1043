import type { PushMessage } from './PushGateway';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

/** The device's notification tray. */
export interface LocalNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  displayMessage(message: PushMessage): Promise<void>;
  clearMessages(): Promise<void>;
  /**
   * Subscribes `handler` to taps in the foreground and the background, and replays the tap that
   * launched the app. Returns the unsubscribe function.
   */
  onPress(handler: (message: PushMessage) => void): () => void;
}

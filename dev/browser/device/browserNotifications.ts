import type {
  LocalNotifications,
  NotificationPermission,
} from '../../../mobile/src/services/LocalNotifications';
import type { PushMessage } from '../../../mobile/src/services/PushGateway';
import { createDomElement } from './createDomElement';
import { showSystemDialog } from './showSystemDialog';

const PERMISSION_STORAGE_KEY = 'notification-permission';
const BANNER_DURATION_MS = 8000;

const pressHandlers = new Set<(message: PushMessage) => void>();

function readPermission(): NotificationPermission {
  const permission = localStorage.getItem(PERMISSION_STORAGE_KEY);
  return permission === 'granted' || permission === 'denied' ? permission : 'undetermined';
}

async function promptForPermission(title: string): Promise<void> {
  const isGranted = await showSystemDialog({
    title,
    content: 'Tidelane would like to send you notifications.',
    confirmLabel: 'Allow',
    dismissLabel: 'Block',
  });
  localStorage.setItem(PERMISSION_STORAGE_KEY, isGranted ? 'granted' : 'denied');
}

function removeBanner(): void {
  document.querySelector('.system-banner')?.remove();
}

function showBanner(message: PushMessage): void {
  const banner = createDomElement(
    'button',
    { className: 'system-banner', ariaLabel: `Notification: ${message.title}. ${message.body}` },
    createDomElement('strong', {}, message.title),
    message.body,
  );
  banner.addEventListener('click', () => {
    banner.remove();
    pressHandlers.forEach(handler => handler(message));
  });
  removeBanner();
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

/** A permission prompt and a tappable banner in place of the notification tray. */
export const browserNotifications: LocalNotifications = {
  async getPermission() {
    return readPermission();
  },

  async requestPermission() {
    if (readPermission() === 'undetermined') await promptForPermission('Allow notifications?');
    return readPermission();
  },

  async openSystemSettings() {
    await promptForPermission('System settings');
    // On a device, returning from the settings app emits an AppState change.
    document.dispatchEvent(new Event('visibilitychange'));
  },

  async displayMessage(message) {
    if (readPermission() === 'granted') showBanner(message);
  },

  async clearMessages() {
    removeBanner();
  },

  onPress(handler) {
    pressHandlers.add(handler);
    return () => {
      pressHandlers.delete(handler);
    };
  },
};

import notifee, { AndroidImportance, type AndroidChannel } from '@notifee/react-native';
import { escape as escapeHtml } from 'es-toolkit';
import { Linking, Platform } from 'react-native';
import type { LocalNotifications } from '../services/LocalNotifications';
import type { PushMessage } from '../services/PushGateway';
import { listenForPresses } from './listenForPresses';
import { getPermission, requestPermission } from './notificationPermission';

const ANDROID_CHANNEL: AndroidChannel = {
  id: 'updates',
  name: 'Tasks and invitations',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

/** On Android, notifee parses the title and the body as HTML. */
function encodeText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

async function displayMessage(message: PushMessage): Promise<void> {
  await notifee.createChannel(ANDROID_CHANNEL);
  await notifee.displayNotification({
    id: message.notificationId,
    title: encodeText(message.title),
    body: encodeText(message.body),
    data: { ...message },
    android: {
      channelId: ANDROID_CHANNEL.id,
      smallIcon: 'ic_notification',
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  });
}

function openSystemSettings(): Promise<void> {
  return Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings();
}

/** Call once while the entry module loads: notifee requires its background handler that early. */
export function createLocalNotifications(): LocalNotifications {
  return {
    getPermission,
    requestPermission,
    openSystemSettings,
    displayMessage,
    clearMessages: () => notifee.cancelDisplayedNotifications(),
    onPress: listenForPresses(),
  };
}

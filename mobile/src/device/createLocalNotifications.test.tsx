import notifee from '@notifee/react-native';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { Linking, Platform } from 'react-native';
import { pushMessage } from '../../test/pushMessage';
import { createLocalNotifications } from './createLocalNotifications';

const DRAWABLE_DIRECTORY = path.join(__dirname, '../../android/app/src/main/res/drawable');
const notifications = createLocalNotifications();

async function displayMessage(message) {
  await notifications.displayMessage(message);
  return notifee.displayNotification.mock.lastCall[0];
}

test('displays a message and attaches it as data', async () => {
  await expect(displayMessage(pushMessage)).resolves.toMatchObject({
    id: pushMessage.notificationId,
    title: pushMessage.title,
    body: pushMessage.body,
    data: pushMessage,
  });
});

test('posts to an Android channel that it has created', async () => {
  const { android } = await displayMessage(pushMessage);

  expect(notifee.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({ id: android.channelId }),
  );
});

test('opens the app on an Android press', async () => {
  const { android } = await displayMessage(pushMessage);

  expect(android.pressAction).toEqual({ id: 'default' });
});

test('names an icon that the Android project contains', async () => {
  const { android } = await displayMessage(pushMessage);

  expect(existsSync(path.join(DRAWABLE_DIRECTORY, `${android.smallIcon}.xml`))).toBe(true);
});

test('escapes markup only on the platform that parses it', async () => {
  const { body } = await displayMessage({ ...pushMessage, body: 'Fix <b> & ship' });

  expect(body).toBe(
    Platform.select({ ios: 'Fix <b> & ship', android: 'Fix &lt;b&gt; &amp; ship' }),
  );
});

test('clears the tray', async () => {
  await notifications.clearMessages();

  expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledWith();
});

test('opens the system settings of the app', async () => {
  await notifications.openSystemSettings();

  expect(
    Platform.select({ ios: Linking.openSettings, android: notifee.openNotificationSettings }),
  ).toHaveBeenCalledTimes(1);
});

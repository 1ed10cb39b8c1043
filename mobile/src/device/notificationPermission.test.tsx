import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { getPermission, requestPermission } from './notificationPermission';

function mockStatus(authorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  notifee.requestPermission.mockResolvedValue({ authorizationStatus });
}

beforeEach(() => createAsyncStorage('notification-permission').clear());

test('is undetermined before the first request', async () => {
  mockStatus(
    Platform.select({
      ios: AuthorizationStatus.NOT_DETERMINED,
      android: AuthorizationStatus.DENIED,
    }),
  );

  await expect(getPermission()).resolves.toBe('undetermined');
});

test('is denied after a refused request', async () => {
  mockStatus(AuthorizationStatus.DENIED);

  await requestPermission();

  await expect(getPermission()).resolves.toBe('denied');
});

test.each(['AUTHORIZED', 'PROVISIONAL'])('is granted when the status is %s', async statusName => {
  mockStatus(AuthorizationStatus[statusName]);

  await expect(getPermission()).resolves.toBe('granted');
});

test.each([
  ['AUTHORIZED', 'granted'],
  ['DENIED', 'denied'],
])('a request answered with %s resolves to %s', async (statusName, expectedPermission) => {
  mockStatus(AuthorizationStatus[statusName]);

  await expect(requestPermission()).resolves.toBe(expectedPermission);
});

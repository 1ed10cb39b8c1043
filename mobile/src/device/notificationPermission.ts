import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { NotificationPermission } from '../services/LocalNotifications';

const PERMISSIONS: Record<AuthorizationStatus, NotificationPermission> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

// Android reports DENIED before the first request too, so the request is recorded here.
const storage = createAsyncStorage('notification-permission');
const WAS_REQUESTED_KEY = 'wasRequested';

export async function getPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (Platform.OS === 'android' && authorizationStatus === AuthorizationStatus.DENIED) {
    const wasRequested = (await storage.getItem(WAS_REQUESTED_KEY)) !== null;
    return wasRequested ? 'denied' : 'undetermined';
  }
  return PERMISSIONS[authorizationStatus];
}

export async function requestPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.requestPermission();
  await storage.setItem(WAS_REQUESTED_KEY, 'true');
  return PERMISSIONS[authorizationStatus];
}

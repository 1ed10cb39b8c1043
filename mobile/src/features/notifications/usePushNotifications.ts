import { noop } from 'es-toolkit';

export const usePushNotifications: () => void = noop;

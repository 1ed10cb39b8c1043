import { skipToken, useQuery } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useServices } from '../../services/AppServices';
import { useSession } from '../../store/useSession';
import { openLink } from '../links/linkStore';
import { registerDevice } from './pushRegistration';
import { markRead } from './readMarks';
import { useNotificationPermission } from './useNotificationPermission';

/** Registers the device, shows the user's pushes and opens a tapped one. Mount it once per session. */
export function usePushNotifications(): void {
  const { firebase, device, pushGateway } = useServices();
  const { notifications } = device;
  const session = useSession();
  const userId = session.account.id;
  useDeviceRegistration();

  useEffect(
    () =>
      pushGateway?.onReceive(message => {
        if (message.userId === userId) notifications.displayMessage(message).catch(noop);
      }),
    [pushGateway, notifications, userId],
  );

  useEffect(
    () =>
      notifications.onPress(message => {
        if (message.userId !== userId) return;
        openLink(message.link);
        markRead(session, [message.notificationId]);
      }),
    [session, notifications, userId],
  );

  // A session that the server ends does not pass through `useEndSession`.
  useEffect(
    () => () => {
      if (firebase.auth.currentUser?.uid !== userId) notifications.clearMessages().catch(noop);
    },
    [firebase, notifications, userId],
  );
}

/** Registers once per session, as soon as push is allowed, and retries with back-off until it works. */
function useDeviceRegistration(): void {
  const { pushGateway } = useServices();
  const { permission } = useNotificationPermission();
  useQuery({
    queryKey: ['pushRegistration'],
    queryFn:
      pushGateway && permission === 'granted' ? () => registerDevice(pushGateway) : skipToken,
    staleTime: Infinity,
    retry: true,
  });
}

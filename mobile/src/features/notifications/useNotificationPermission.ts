import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services/AppServices';
import type { NotificationPermission } from '../../services/LocalNotifications';
import { useOnForeground } from '../../store/useOnForeground';

interface PermissionState {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  requestPermission(): Promise<void>;
}

/** Reads the system's permission, and again when the user returns from the system settings. */
export function useNotificationPermission(): PermissionState {
  const { notifications } = useServices().device;
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
  });
  useOnForeground(() => void refetch());

  async function requestPermission(): Promise<void> {
    await notifications.requestPermission();
    await refetch();
  }

  return { permission, requestPermission };
}

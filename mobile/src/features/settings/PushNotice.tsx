import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useServices } from '../../services/AppServices';
import { InlineNotice } from '../../ui/InlineNotice';
import { PermissionPrompt } from '../notifications/PermissionPrompt';
import { useNotificationPermission } from '../notifications/useNotificationPermission';

/** Says why this device gets no pushes, if it gets none. */
export function PushNotice(): ReactElement {
  const { device, pushGateway } = useServices();
  const { permission } = useNotificationPermission();

  if (!pushGateway) {
    return (
      <InlineNotice
        tone="neutral"
        icon={BellOff}
        title="Push is not set up"
        message="This version of Tidelane sends no alerts to your device. Your notifications are under the bell."
      />
    );
  }
  if (permission !== 'denied') return <PermissionPrompt />;
  return (
    <InlineNotice
      tone="warning"
      icon={BellOff}
      title="Push is turned off"
      message="Your notifications are still under the bell. To get alerts too, allow them for Tidelane."
      actions={[
        {
          label: 'Open system settings',
          onPress: () => void device.notifications.openSystemSettings(),
        },
      ]}
    />
  );
}

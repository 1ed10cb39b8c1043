import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useServices } from '../../services/AppServices';
import { InlineNotice } from '../../ui/InlineNotice';
import { useNotificationPermission } from './useNotificationPermission';

interface PermissionPromptProps {
  style?: StyleProp<ViewStyle>;
}

/** Offers push until the user has answered the system's prompt. */
export function PermissionPrompt({ style }: PermissionPromptProps): ReactElement | null {
  const { pushGateway } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  if (!pushGateway || permission !== 'undetermined') return null;
  return (
    <InlineNotice
      tone="brand"
      icon={BellRing}
      title="Know right away"
      message="Get an alert on this device when a task needs you."
      actions={[{ label: 'Turn on push', onPress: () => void requestPermission() }]}
      style={style}
    />
  );
}

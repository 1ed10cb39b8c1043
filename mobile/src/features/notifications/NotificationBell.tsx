import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../store/routes';
import { IconButton } from '../../ui/IconButton';
import { formatUnreadCount, useUnreadNotifications } from './useUnreadNotifications';

/** Opens the feed, and shows how many notifications are unread. */
export function NotificationBell(): ReactElement {
  const navigation = useAppNavigation();
  const unreadCount = useUnreadNotifications().length;
  return (
    <IconButton
      icon={Bell}
      label={unreadCount > 0 ? `Notifications, ${formatUnreadCount(unreadCount)}` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}

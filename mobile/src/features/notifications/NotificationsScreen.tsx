import type { Notification } from '@tidelane/domain/model/notification';
import { getNotificationLink } from '@tidelane/domain/notifications/getNotificationLink';
import { queryLatestNotifications } from '@tidelane/domain/notifications/notificationQueries';
import { spacing } from '@tidelane/theme';
import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../store/routes';
import { useIsOnline, useSession, useUserId } from '../../store/useSession';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useStableCallback } from '../../ui/useStableCallback';
import { openLink } from '../links/linkStore';
import { LoadingState } from '../shell/LoadingState';
import { NotificationList } from './NotificationList';
import { PermissionPrompt } from './PermissionPrompt';
import { markAllRead, markRead } from './readMarks';
import { useNotifications } from './useNotifications';
import { formatUnreadCount, useUnreadNotifications } from './useUnreadNotifications';

const PAGE_SIZE = 50;

const NO_NOTIFICATIONS = (
  <EmptyState
    icon={Bell}
    title="No notifications yet"
    message="Assignments, comments, moved cards, deadlines and invitations will show up here."
  />
);

/** The user's notifications of all workspaces, newest first. */
export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactElement {
  const isOnline = useIsOnline();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { documents, status } = useNotifications(queryLatestNotifications(useUserId(), limit));
  const unreadCount = useUnreadNotifications().length;
  const session = useSession();
  const isLoadingOlder = limit > PAGE_SIZE && status !== 'synced';

  const openNotification = useStableCallback((notification: Notification) => {
    if (!notification.read) markRead(session, [notification.id]);
    openLink(getNotificationLink(notification));
  });

  const markAllButton = (
    <Button
      variant="tinted"
      size="small"
      label="Mark all read"
      onPress={() => markAllRead(session)}
      style={styles.markAllButton}
    />
  );
  const olderButton = (
    <Button
      variant="secondary"
      label={isOnline ? 'Show older' : 'Older ones need a connection'}
      disabled={!isOnline}
      isLoading={isOnline && isLoadingOlder}
      onPress={() => setLimit(limit + PAGE_SIZE)}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title="Notifications"
          subtitle={unreadCount > 0 ? formatUnreadCount(unreadCount) : null}
          onBack={navigation.goBack}
          actions={unreadCount > 0 && markAllButton}
        />
      }
    >
      <NotificationList
        notifications={documents}
        onOpen={openNotification}
        header={<PermissionPrompt style={styles.prompt} />}
        footer={documents.length === limit || isLoadingOlder ? olderButton : null}
        emptyState={status === 'loading' ? <LoadingState /> : NO_NOTIFICATIONS}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  markAllButton: { marginRight: spacing.md },
  prompt: { marginBottom: spacing.lg },
});

import type { Notification } from '@tidelane/domain/model/notification';
import { describeNotification } from '@tidelane/domain/notifications/describeNotification';
import { compact, memoize } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useRegion } from '../../store/useRegion';
import { useOpenWorkspaceId } from '../../store/useWorkspace';
import { createStyles } from '../../ui/createStyles';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { NOTIFICATION_STYLES } from './notificationStyles';

interface NotificationRowProps {
  notification: Notification;
  onPress(notification: Notification): void;
}

/** Creating a formatter is slow on Hermes. */
const getTimeFormat = memoize(
  (locale: string) => new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' }),
);

/** One event of the feed. It names the workspace of a task unless that is the open one. */
export const NotificationRow = memo(function NotificationRow({
  notification,
  onPress,
}: NotificationRowProps): ReactElement {
  const styles = useStyles();
  const { locale } = useRegion();
  const openWorkspaceId = useOpenWorkspaceId();
  const { type, payload, read, created_at } = notification;
  const { headline, subject, excerpt } = describeNotification(notification, locale);
  const isWorkspaceNamed = type !== 'invited' && payload.workspace_id !== openWorkspaceId;
  const details = compact([
    getTimeFormat(locale).format(created_at),
    payload.project?.name,
    isWorkspaceNamed && payload.workspace_name,
  ]);

  return (
    <Touchable
      testID="notification"
      aria-label={compact([headline, subject, excerpt, ...details, !read && 'unread']).join(', ')}
      onPress={() => onPress(notification)}
      style={styles.row}
    >
      <IconTile {...NOTIFICATION_STYLES[type]} />
      <View style={styles.text}>
        <Text variant="caption" color={read ? 'muted' : 'default'} numberOfLines={3}>
          {headline}
        </Text>
        <Text variant={read ? 'body' : 'bodyStrong'} numberOfLines={2}>
          {subject}
        </Text>
        {excerpt ? (
          <View style={styles.excerpt}>
            <Text variant="caption" color="muted" numberOfLines={2}>
              {excerpt}
            </Text>
          </View>
        ) : null}
        <Text variant="caption" color="muted" numberOfLines={2}>
          {details.join(' · ')}
        </Text>
      </View>
      <View style={[styles.dot, !read && styles.unreadDot]} />
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs },
  excerpt: {
    marginVertical: spacing.xxs,
    paddingLeft: spacing.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.borderStrong,
  },
  dot: { width: 10, height: 10, marginTop: spacing.xs, borderRadius: radii.pill },
  unreadDot: { backgroundColor: colors.brand },
}));

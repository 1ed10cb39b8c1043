import { FlashList } from '@shopify/flash-list';
import { getLocalDay } from '@tidelane/domain/days';
import type { Day } from '@tidelane/domain/model/base';
import type { Notification } from '@tidelane/domain/model/notification';
import { spacing } from '@tidelane/theme';
import { groupBy } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDayFormat } from '../../store/useDayFormat';
import { CardSegment } from '../../ui/CardSegment';
import { Divider } from '../../ui/Divider';
import { SectionHeader } from '../../ui/SectionHeader';
import { useContentInsets } from '../../ui/useContentInsets';
import { NotificationRow } from './NotificationRow';

interface NotificationListProps {
  /** Newest first. */
  notifications: Notification[];
  onOpen(notification: Notification): void;
  header: ReactElement;
  footer: ReactElement | null;
  emptyState: ReactElement;
}

type Row =
  | { kind: 'day'; key: Day }
  | { kind: 'event'; key: string; notification: Notification; isFirst: boolean; isLast: boolean };

/** The feed as recycled rows, with one card for each day. */
export function NotificationList({
  notifications,
  onOpen,
  header,
  footer,
  emptyState,
}: NotificationListProps): ReactElement {
  const { formatDayHeading } = useDayFormat();
  const contentInsets = useContentInsets();
  const rows = useMemo(() => listRows(notifications), [notifications]);

  function renderRow(row: Row): ReactElement {
    if (row.kind === 'day')
      return <SectionHeader title={formatDayHeading(row.key)} style={styles.day} />;
    return (
      <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
        <View style={styles.divider}>{!row.isFirst && <Divider />}</View>
        <NotificationRow notification={row.notification} onPress={onOpen} />
      </CardSegment>
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.kind}
      renderItem={({ item }) => renderRow(item)}
      contentContainerStyle={contentInsets}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
    />
  );
}

function listRows(notifications: Notification[]): Row[] {
  const notificationsByDay = groupBy(notifications, ({ created_at }) => getLocalDay(created_at));
  return Object.entries(notificationsByDay).flatMap(([day, dayNotifications]): Row[] => [
    { kind: 'day', key: day },
    ...dayNotifications.map((notification, index): Row => ({
      kind: 'event',
      key: notification.id,
      notification,
      isFirst: index === 0,
      isLast: index === dayNotifications.length - 1,
    })),
  ]);
}

const styles = StyleSheet.create({
  day: { paddingBottom: spacing.sm },
  divider: { paddingHorizontal: spacing.lg },
});

import type { Query } from '@tidelane/domain/data/query';
import { useMemo } from 'react';
import { useLiveQuery } from '../../store/useLiveQuery';
import { useReadUntil } from './readMarks';

/** `useLiveQuery` with the effect of a "Mark all read" that the server does not have yet. */
export function useNotifications(
  query: Query<'notifications'>,
): ReturnType<typeof useLiveQuery<'notifications'>> {
  const { documents, status } = useLiveQuery(query);
  const readUntil = useReadUntil() ?? 0;
  const notifications = useMemo(
    () =>
      documents.map(notification =>
        notification.created_at <= readUntil ? { ...notification, read: true } : notification,
      ),
    [documents, readUntil],
  );
  return { documents: notifications, status };
}

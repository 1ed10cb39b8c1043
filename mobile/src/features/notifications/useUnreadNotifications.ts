import type { Notification } from '@tidelane/domain/model/notification';
import { queryUnreadNotifications } from '@tidelane/domain/notifications/notificationQueries';
import { useUserId } from '../../store/useSession';
import { useNotifications } from './useNotifications';

/** One more than the highest count that a badge shows. */
const UNREAD_LIMIT = 100;

/** Returns the user's newest unread notifications, of all workspaces. */
export function useUnreadNotifications(): Notification[] {
  const query = { ...queryUnreadNotifications(useUserId()), limit: UNREAD_LIMIT };
  return useNotifications(query).documents.filter(({ read }) => !read);
}

export function formatUnreadCount(count: number): string {
  return count < UNREAD_LIMIT ? `${count} unread` : `${UNREAD_LIMIT - 1}+ unread`;
}

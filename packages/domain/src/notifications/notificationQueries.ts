import type { Query } from '../data/query';
import { queryByUser } from '../data/scopeQueries';
import type { DayRange } from '../days';

/** Selects a user's newest `limit` notifications, newest first. */
export function queryLatestNotifications(userId: string, limit: number): Query<'notifications'> {
  return { ...queryByUser('notifications', userId), orderBy: ['created_at', 'desc'], limit };
}

/** Selects a user's unread notifications, newest first. */
export function queryUnreadNotifications(userId: string): Query<'notifications'> {
  return {
    ...queryByUser('notifications', userId),
    where: [['read', '==', false]],
    orderBy: ['created_at', 'desc'],
  };
}

/** Selects the notifications of all users about one comment. */
export function queryCommentNotifications(commentId: string): Query<'notifications'> {
  return { collection: 'notifications', parent: null, where: [['comment_id', '==', commentId]] };
}

/** Selects the open, unarchived tasks of all workspaces whose deadline is in `range`. */
export function queryTasksDueIn(range: DayRange): Query<'tasks'> {
  return {
    collection: 'tasks',
    parent: null,
    where: [
      ['archived', '==', false],
      ['completed_at', '==', null],
      ['due_date', '>=', range.from],
      ['due_date', '<=', range.to],
    ],
    orderBy: ['due_date', 'asc'],
  };
}

/** Selects the registrations of `token` by all users. */
export function queryTokenRegistrations(token: string): Query<'push_tokens'> {
  return { collection: 'push_tokens', parent: null, where: [['token', '==', token]] };
}

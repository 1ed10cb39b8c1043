import type { Query } from '../data/query';
import { queryByUser } from '../data/scopeQueries';
import type { DayRange } from '../days';
import type { Instant } from '../model/base';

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

export function queryUnreadInvitationNotifications(userId: string): Query<'notifications'> {
  return {
    ...queryByUser('notifications', userId),
    where: [
      ['type', '==', 'invited'],
      ['read', '==', false],
    ],
  };
}

/** Selects the notifications of all users about one comment. */
export function queryCommentNotifications(commentId: string): Query<'notifications'> {
  return { collection: 'notifications', parent: null, where: [['comment_id', '==', commentId]] };
}

/** Selects the notifications of all users about a workspace. */
export function queryWorkspaceNotifications(workspaceId: string): Query<'notifications'> {
  return {
    collection: 'notifications',
    parent: null,
    where: [['payload.workspace_id', '==', workspaceId]],
  };
}

function filterNotifications(workspaceId: string, where: Query['where']): Query<'notifications'> {
  const query = queryWorkspaceNotifications(workspaceId);
  return { ...query, where: [...query.where, ...where] };
}

export function queryProjectNotifications(
  workspaceId: string,
  projectId: string,
): Query<'notifications'> {
  return filterNotifications(workspaceId, [['payload.project.id', '==', projectId]]);
}

export function queryTaskNotifications(
  workspaceId: string,
  taskId: string,
): Query<'notifications'> {
  return filterNotifications(workspaceId, [['task_id', '==', taskId]]);
}

/** `sourceId` is the id of a task or of a project. */
export function queryNotificationsByTitleSource(
  workspaceId: string,
  sourceId: string,
): Query<'notifications'> {
  return filterNotifications(workspaceId, [
    ['payload.title_source_ids', 'array-contains', sourceId],
  ]);
}

/** Selects the notifications about several tasks that show `title`. */
export function queryNotificationsByTitle(
  workspaceId: string,
  title: string,
): Query<'notifications'> {
  return filterNotifications(workspaceId, [
    ['task_id', '==', null],
    ['payload.task_title', '==', title],
  ]);
}

/** Selects the notifications about a workspace that a user received at or before `until`. */
export function queryMemberNotifications(
  workspaceId: string,
  userId: string,
  until: Instant,
): Query<'notifications'> {
  const query = filterNotifications(workspaceId, [['created_at', '<=', until]]);
  return { ...query, parent: { user_id: userId } };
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

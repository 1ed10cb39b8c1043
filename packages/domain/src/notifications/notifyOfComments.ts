import { difference, uniq } from 'es-toolkit';
import type { WriteContext } from '../commands/context';
import { deriveId } from '../commands/deriveId';
import { listCommenterIds } from '../comments/listCommenterIds';
import type { Comment } from '../model/comment';
import type { Notification } from '../model/notification';
import type { Task } from '../model/task';
import { getTaskKey } from '../tasks/taskScope';
import { getCommentExcerpt } from './getCommentExcerpt';
import { queryCommentNotifications } from './notificationQueries';
import { getMemberNames, notifyMembers, type TaskEvent } from './notifyMembers';

/** Notifies of new comments, and keeps the notifications of edited and deleted ones up to date. */
export function notifyOfComments(context: WriteContext): void {
  for (const { before, after } of context.transaction.listChanges('comments')) {
    if (before && after) notifyOfEdit(context, before, after);
    else if (after) notifyOfCreation(context, after);
    else if (before) deleteNotifications(context, before);
  }
}

function notifyOfCreation(context: WriteContext, comment: Comment): void {
  const task = getCommentedTask(context, comment);
  const recipientIds = [
    ...task.assignee_ids,
    task.created_by,
    ...listCommenterIds(context.transaction, task),
    ...comment.mention_ids,
  ];
  notifyRecipients(context, comment, uniq(recipientIds));
}

/** Replaces the excerpt in the existing notifications, and notifies the newly mentioned users. */
function notifyOfEdit(context: WriteContext, before: Comment, after: Comment): void {
  const { transaction, workspaceId } = context;
  const notifications = listNotifications(context, after);
  const recipients = transaction.getMany(
    'members',
    notifications.map(({ user_id }) => ({ workspace_id: workspaceId, id: user_id })),
  );
  notifications.forEach((notification, index) => {
    // A former member still reads their own notifications, and must not receive the new text.
    if (recipients[index]) updateExcerpt(context, notification, after);
    else transaction.delete('notifications', notification);
  });
  const notifiedIds = [...before.mention_ids, ...notifications.map(({ user_id }) => user_id)];
  notifyRecipients(context, after, difference(after.mention_ids, notifiedIds));
}

function updateExcerpt(
  { transaction, workspaceId }: WriteContext,
  notification: Notification,
  comment: Comment,
): void {
  const excerpt = getCommentExcerpt(comment, notification.user_id);
  const user_names = {
    ...notification.payload.user_names,
    ...getMemberNames(transaction, workspaceId, [comment.author_id, ...excerpt.mention_ids]),
  };
  transaction.update('notifications', notification, {
    payload: { ...notification.payload, user_names, comment: excerpt },
    named_user_ids: Object.keys(user_names),
  });
}

function deleteNotifications(context: WriteContext, comment: Comment): void {
  for (const notification of listNotifications(context, comment)) {
    context.transaction.delete('notifications', notification);
  }
}

/** A client chooses a comment's id, which is therefore unique only within its project. */
function listNotifications({ transaction }: WriteContext, comment: Comment): Notification[] {
  return transaction
    .query(queryCommentNotifications(comment.id))
    .filter(({ payload }) => payload.workspace_id === comment.workspace_id)
    .filter(({ payload }) => payload.project?.id === comment.project_id);
}

function notifyRecipients(context: WriteContext, comment: Comment, recipientIds: string[]): void {
  const event: Omit<TaskEvent, 'recipientId'> = {
    notificationId: deriveId(context.operationId, `commented/${comment.id}/${context.actorId}`),
    type: 'commented',
    workspaceId: context.workspaceId,
    actorId: context.actorId,
    tasks: [getCommentedTask(context, comment)],
    commentId: comment.id,
  };
  const events = recipientIds.map(recipientId => ({
    ...event,
    recipientId,
    details: { comment: getCommentExcerpt(comment, recipientId) },
  }));
  notifyMembers(context.transaction, events, context.now);
}

function getCommentedTask({ transaction }: WriteContext, comment: Comment): Task {
  const task = transaction.get('tasks', getTaskKey(comment));
  if (!task) throw new Error(`Comment ${comment.id} names the missing task ${comment.task_id}`);
  return task;
}

import { compact, uniqBy } from 'es-toolkit';
import type { Transaction } from '../data/Transaction';
import type { Instant } from '../model/base';
import type { Member } from '../model/member';
import type { NotificationPayload } from '../model/notification';
import type { NotificationType } from '../model/notificationType';
import type { Task } from '../model/task';
import { insertNotifications, type NewNotification } from './insertNotifications';

/** What happened to one or more tasks of a workspace, for one recipient. */
export interface TaskEvent {
  notificationId: string;
  type: NotificationType;
  workspaceId: string;
  recipientId: string;
  actorId: string | null;
  tasks: Task[];
  commentId?: string;
  details?: Pick<NotificationPayload, 'column_name' | 'comment' | 'due_date'>;
}

/** Notifies the recipient of each event, unless that is its actor or a former member. */
export function notifyMembers(transaction: Transaction, events: TaskEvent[], now: Instant): void {
  const eventsForOthers = events.filter(event => event.recipientId !== event.actorId);
  const recipients = transaction.getMany(
    'members',
    eventsForOthers.map(event => ({ workspace_id: event.workspaceId, id: event.recipientId })),
  );
  const notifications = eventsForOthers.flatMap((event, index) => {
    const recipient = recipients[index];
    return recipient ? buildNotification(transaction, event, recipient) : [];
  });
  insertNotifications(transaction, notifications, now);
}

/** Returns the names of those `userIds` who are members, by id. */
export function getMemberNames(
  transaction: Transaction,
  workspaceId: string,
  userIds: string[],
): Record<string, string> {
  const keys = userIds.map(id => ({ workspace_id: workspaceId, id }));
  const members = compact(transaction.getMany('members', keys));
  return Object.fromEntries(members.map(member => [member.id, member.display_name]));
}

function buildNotification(
  transaction: Transaction,
  { notificationId, type, workspaceId, actorId, tasks, commentId, details }: TaskEvent,
  recipient: Member,
): NewNotification {
  const [firstTask] = tasks;
  if (!firstTask) throw new Error(`The event of notification ${notificationId} has no tasks`);
  const isOneProject = uniqBy(tasks, task => task.project_id).length === 1;
  const projectKey = { workspace_id: workspaceId, id: firstTask.project_id };
  const project = isOneProject ? transaction.get('projects', projectKey) : undefined;
  const namedUserIds = compact([actorId, ...(details?.comment?.mention_ids ?? [])]);

  return {
    id: notificationId,
    user_id: recipient.id,
    type,
    task_id: tasks.length === 1 ? firstTask.id : null,
    comment_id: commentId ?? null,
    payload: {
      ...details,
      workspace_id: workspaceId,
      workspace_name: recipient.workspace_name,
      project: project ? { id: project.id, name: project.name } : null,
      actor_id: actorId,
      user_names: getMemberNames(transaction, workspaceId, namedUserIds),
      task_count: tasks.length,
      task_title: firstTask.title,
      title_source_ids: [firstTask.id, firstTask.project_id],
    },
  };
}

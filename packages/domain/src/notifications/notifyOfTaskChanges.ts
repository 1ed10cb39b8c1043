import { difference, groupBy, intersection, uniqBy } from 'es-toolkit';
import type { WriteContext } from '../commands/context';
import { deriveId } from '../commands/deriveId';
import type { Task } from '../model/task';
import { notifyMembers, type TaskEvent } from './notifyMembers';

/** `before` is undefined for a created task. */
type ListRecipientIds = (before: Task | undefined, after: Task) => string[];

export function notifyOfAssignments(context: WriteContext): void {
  notifyMembers(context.transaction, listEvents(context, 'assigned', listAddedIds), context.now);
}

export function notifyOfMoves(context: WriteContext): void {
  const events = listEvents(context, 'moved', listMovedAssigneeIds).map(event => ({
    ...event,
    details: { column_name: findCommonColumnName(context, event.tasks) },
  }));
  notifyMembers(context.transaction, events, context.now);
}

function listAddedIds(before: Task | undefined, after: Task): string[] {
  // The next occurrence of a repeating task inherits its assignees; nobody assigned them.
  if (after.is_untouched) return [];
  return difference(after.assignee_ids, before?.assignee_ids ?? []);
}

/** Excludes an assignee whom the same command added, who gets `assigned`. */
function listMovedAssigneeIds(before: Task | undefined, after: Task): string[] {
  if (!before || before.column_id === after.column_id) return [];
  return intersection(before.assignee_ids, after.assignee_ids);
}

/** Returns one event per recipient, with all of the changed tasks that concern them. */
function listEvents(
  { transaction, workspaceId, actorId, operationId, actionId = operationId }: WriteContext,
  type: TaskEvent['type'],
  listRecipientIds: ListRecipientIds,
): TaskEvent[] {
  const pairs = transaction.listChanges('tasks').flatMap(({ before, after }) => {
    if (!after || after.archived) return [];
    return listRecipientIds(before, after).map(recipientId => ({ recipientId, task: after }));
  });
  const pairsByRecipientId = groupBy(pairs, pair => pair.recipientId);
  return Object.entries(pairsByRecipientId).map(([recipientId, recipientPairs]) => ({
    notificationId: deriveId(actionId, `${type}/${workspaceId}/${actorId}`),
    type,
    workspaceId,
    recipientId,
    actorId,
    tasks: recipientPairs.map(pair => pair.task),
  }));
}

function findCommonColumnName({ transaction }: WriteContext, tasks: Task[]): string | null {
  const [task, taskInOtherColumn] = uniqBy(tasks, ({ column_id }) => column_id);
  if (!task || taskInOtherColumn) return null;
  const { workspace_id, project_id, column_id } = task;
  return transaction.get('columns', { workspace_id, project_id, id: column_id })?.name ?? null;
}

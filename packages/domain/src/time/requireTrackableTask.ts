import type { CommandContext, WriteContext } from '../commands/context';
import { Refusal } from '../commands/Refusal';
import type { Instant } from '../model/base';
import { requireProject } from '../projects/requireProject';
import { requireTask, type TaskReference } from '../tasks/requireTask';
import { getTaskKey } from '../tasks/taskScope';
import { ARCHIVED_TIME_MESSAGE } from './archivedTime';

export type TrackingContext = WriteContext & Pick<CommandContext, 'issuedAt'>;

/**
 * `requireTask`, except that it accepts a task deleted after `context.issuedAt`, so that time tracked
 * offline is kept. Returns the time of that deletion, or null. An archived project is always refused,
 * because the client chooses `issuedAt`.
 */
export function requireTrackableTask(
  context: TrackingContext,
  reference: TaskReference,
): Instant | null {
  if (requireProject(context, reference.project_id).archived) {
    throw new Refusal('forbidden', ARCHIVED_TIME_MESSAGE);
  }
  const taskKey = getTaskKey({ ...reference, workspace_id: context.workspaceId });
  const task = context.transaction.get('tasks', taskKey);
  if (task?.deleted && task.updated_at > context.issuedAt) return task.updated_at;

  requireTask(context, reference);
  return null;
}

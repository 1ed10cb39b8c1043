import { compact } from 'es-toolkit';
import type { CommandContext, WriteContext } from '../commands/context';
import type { Instant } from '../model/base';
import { requireProject } from '../projects/requireProject';
import { requireTask, type TaskReference } from '../tasks/requireTask';
import { getTaskKey } from '../tasks/taskScope';

export type TrackingContext = WriteContext & Pick<CommandContext, 'issuedAt'>;

/**
 * `requireTask` as of `context.issuedAt`, so that time tracked offline is kept. Returns when the task
 * was deleted or its project archived since then, or null.
 */
export function requireTrackableTask(
  context: TrackingContext,
  reference: TaskReference,
): Instant | null {
  const project = requireProject(context, reference.project_id);
  const taskKey = getTaskKey({ ...reference, workspace_id: context.workspaceId });
  const task = context.transaction.get('tasks', taskKey);
  const cutoffs = compact([
    project.archived && project.updated_at,
    task?.deleted && task.updated_at,
  ]);
  const cutoff = cutoffs.length > 0 ? Math.min(...cutoffs) : null;
  if (task && cutoff !== null && cutoff > context.issuedAt) return cutoff;

  requireTask(context, reference);
  return null;
}

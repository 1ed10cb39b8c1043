import type { WriteContext } from '../commands/context';
import type { Column } from '../model/column';
import type { Task } from '../model/task';

type Completion = Pick<Task, 'completed_at' | 'completed_by_ids'>;

export const NOT_COMPLETED: Completion = { completed_at: null, completed_by_ids: [] };

/** Returns the completion fields of `task` once it is in `column`. */
export function getCompletion(
  context: WriteContext,
  task: Completion & Pick<Task, 'assignee_ids'>,
  column: Column,
): Completion {
  if (!column.is_done) return NOT_COMPLETED;
  if (task.completed_at !== null) {
    return { completed_at: task.completed_at, completed_by_ids: task.completed_by_ids };
  }
  return {
    completed_at: context.now,
    completed_by_ids: task.assignee_ids.length > 0 ? task.assignee_ids : [context.actorId],
  };
}

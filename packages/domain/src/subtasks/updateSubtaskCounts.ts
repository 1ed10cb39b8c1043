import { compact, groupBy, uniqBy } from 'es-toolkit';
import type { WriteContext } from '../commands/context';
import type { Subtask } from '../model/subtask';
import { getTaskKey } from '../tasks/taskScope';

function countDone(subtasks: Subtask[]): number {
  return subtasks.filter(subtask => subtask.done).length;
}

/** Applies the transaction's subtask changes to the counts on their tasks. */
export function updateSubtaskCounts({ transaction }: WriteContext): void {
  const changes = transaction.listChanges('subtasks');
  const oldSubtasks = compact(changes.map(change => change.before));
  const newSubtasks = compact(changes.map(change => change.after));
  const oldSubtasksByTask = groupBy(oldSubtasks, subtask => subtask.task_id);
  const newSubtasksByTask = groupBy(newSubtasks, subtask => subtask.task_id);
  const taskKeys = uniqBy([...oldSubtasks, ...newSubtasks].map(getTaskKey), key => key.id);

  for (const task of transaction.getMany('tasks', taskKeys)) {
    if (!task || task.deleted) continue;
    const before = oldSubtasksByTask[task.id] ?? [];
    const after = newSubtasksByTask[task.id] ?? [];
    transaction.update('tasks', task, {
      subtask_count: task.subtask_count + after.length - before.length,
      subtask_done_count: task.subtask_done_count + countDone(after) - countDone(before),
    });
  }
}

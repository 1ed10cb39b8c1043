import type { WriteContext } from '../commands/context';
import type { Column } from '../model/column';
import type { Task } from '../model/task';
import { allocatePosition, type Neighbors } from '../ordering';
import { getCompletion } from './completion';
import { getCompletions, readCompletions, type Completions } from './previousCompletions';
import { renumberColumn } from './renumberColumn';
import { queryColumnTasks, queryLastColumnTask } from './taskQueries';

/** Returns the position for task `taskId` between `neighbors` in `column`. */
export function allocateTaskPosition(
  context: WriteContext,
  taskId: string,
  column: Column,
  neighbors: Neighbors,
): number {
  const { transaction } = context;
  const isSibling = (task: Task | undefined): task is Task =>
    task?.column_id === column.id && !task.archived && task.id !== taskId;

  return allocatePosition<Task>(
    {
      findById(id) {
        const task = transaction.get('tasks', {
          workspace_id: column.workspace_id,
          project_id: column.project_id,
          id,
        });
        return isSibling(task) ? task : undefined;
      },
      findLast: () => transaction.query(queryLastColumnTask(column))[0],
      listAll: () => transaction.query(queryColumnTasks(column)).filter(isSibling),
      renumberItems: (tasks, slotIndex) => renumberColumn(context, column, tasks, slotIndex),
    },
    neighbors,
  );
}

/**
 * Moves `task` between `neighbors` in `column`, and sets or clears its completion. An Undo passes
 * `undoneMoveId`, and restores the completion from before that move.
 */
export function moveTask(
  context: WriteContext,
  task: Task,
  column: Column,
  neighbors: Neighbors,
  undoneMoveId?: string,
): Completions {
  const previous = undoneMoveId ? readCompletions(context, undoneMoveId)[task.id] : undefined;
  context.transaction.update('tasks', task, {
    column_id: column.id,
    position: allocateTaskPosition(context, task.id, column, neighbors),
    ...getCompletion(context, { ...task, ...previous }, column),
  });
  return getCompletions([task]);
}

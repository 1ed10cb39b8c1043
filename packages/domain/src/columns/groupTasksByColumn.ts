import { groupBy } from 'es-toolkit';
import type { Column } from '../model/column';
import type { Task } from '../model/task';
import { comparePositions } from '../ordering';

/**
 * Returns `tasks` by column id, in board order. A task that is still in a deleted column is listed
 * where the merge job will put it: after the tasks of the merge target.
 */
export function groupTasksByColumn(
  tasks: readonly Task[],
  columnsById: ReadonlyMap<string, Column>,
): Map<string, Task[]> {
  const groups = Object.entries(groupBy(tasks, task => task.column_id))
    .map(([columnId, columnTasks]) => ({
      columnTasks,
      ...resolveMergeTarget(columnsById, columnId),
    }))
    .sort((a, b) => a.mergeCount - b.mergeCount);

  const tasksByColumn = new Map<string, Task[]>();
  for (const { columnId, columnTasks } of groups) {
    const precedingTasks = tasksByColumn.get(columnId) ?? [];
    tasksByColumn.set(columnId, precedingTasks.concat(columnTasks.sort(comparePositions)));
  }
  return tasksByColumn;
}

function resolveMergeTarget(
  columnsById: ReadonlyMap<string, Column>,
  columnId: string,
  mergeCount = 0,
): { columnId: string; mergeCount: number } {
  const targetId = columnsById.get(columnId)?.merge_target_id;
  return targetId
    ? resolveMergeTarget(columnsById, targetId, mergeCount + 1)
    : { columnId, mergeCount };
}

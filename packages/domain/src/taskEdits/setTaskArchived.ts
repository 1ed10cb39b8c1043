import type { WriteContext } from '../commands/context';
import { Refusal } from '../commands/Refusal';
import { queryByProject } from '../data/scopeQueries';
import type { Column } from '../model/column';
import type { Task } from '../model/task';
import { comparePositions, END_OF_LIST } from '../ordering';
import { getCompletion } from '../tasks/completion';
import { allocateTaskPosition } from '../tasks/moveTask';
import { isOpen } from '../tasks/progress';

/** A restored task keeps its position, or is appended to another column when its own was deleted. */
export function setTaskArchived(context: WriteContext, task: Task, archived: boolean): Task {
  const { transaction } = context;
  if (task.archived === archived) return task;
  if (archived) return transaction.update('tasks', task, { archived });

  const column = requireRestoreColumn(context, task);
  return transaction.update('tasks', task, {
    archived,
    column_id: column.id,
    position:
      column.id === task.column_id
        ? task.position
        : allocateTaskPosition(context, task.id, column, END_OF_LIST),
    ...getCompletion(context, task, column),
  });
}

/** Prefers the task's column, then its merge target, then a column that keeps the completion. */
function requireRestoreColumn({ transaction }: WriteContext, task: Task): Column {
  const allColumns = transaction.query(queryByProject('columns', task));
  const mergeTargetId = allColumns.find(({ id }) => id === task.column_id)?.merge_target_id;
  const columns = allColumns.filter(column => !column.merge_target_id).sort(comparePositions);
  const column =
    columns.find(({ id }) => id === (mergeTargetId ?? task.column_id)) ??
    columns.find(({ is_done }) => is_done !== isOpen(task)) ??
    columns[0];
  if (!column) throw new Refusal('not_found', 'That column was deleted');
  return column;
}

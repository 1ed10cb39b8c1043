import { compact, uniq } from 'es-toolkit';
import type { WriteContext } from '../commands/context';
import type { DocumentKey } from '../data/paths';
import type { Column } from '../model/column';
import type { Task } from '../model/task';
import { insertTask } from '../tasks/insertTask';
import { isOpen } from '../tasks/progress';
import { copyTaskFields } from '../tasks/taskFields';
import type { TargetResolver } from './copyDocuments';

const NO_SCHEDULE = { start_date: null, due_date: null, recurrence: null };

export interface TargetColumns {
  bySourceId: Map<string, Column | undefined>;
  /** Receives the completed tasks, and those whose column has no copy. */
  first: Column;
}

/** A completed occurrence of a repeating task is represented by its successor. */
function isCopied(task: Task): boolean {
  return !task.archived && (isOpen(task) || task.next_task_id === null);
}

/** Loads everything that `tasks` refer to in three round trips, in place of several per task. */
function preloadReferences({ transaction, workspaceId }: WriteContext, tasks: Task[]): void {
  const createKeys = (ids: (string | null)[]): DocumentKey[] =>
    uniq(compact(ids)).map(id => ({ workspace_id: workspaceId, id }));
  transaction.getMany('members', createKeys(tasks.flatMap(task => task.assignee_ids)));
  transaction.getMany('labels', createKeys(tasks.flatMap(task => task.label_ids)));
  transaction.getMany('categories', createKeys(tasks.map(task => task.category_id)));
}

/** Copies a completed task as open and without dates, so that reports do not count it twice. */
export function copyProjectTasks(
  context: WriteContext,
  sourceTasks: Task[],
  getTarget: TargetResolver,
  columns: TargetColumns,
): void {
  const tasks = sourceTasks.filter(isCopied);
  preloadReferences(context, tasks);
  for (const task of tasks) {
    const { id } = getTarget(task.id);
    const copy = { ...copyTaskFields(context, task), id, position: task.position };
    if (isOpen(task)) {
      insertTask(context, columns.bySourceId.get(task.column_id) ?? columns.first, copy);
    } else {
      insertTask(context, columns.first, { ...copy, ...NO_SCHEDULE });
    }
  }
}

import type { WriteContext } from '../commands/context';
import type { Column } from '../model/column';
import type { Task } from '../model/task';
import { insertTask } from '../tasks/insertTask';
import { isOpen } from '../tasks/progress';
import { copyTaskFields, preloadReferences } from '../tasks/taskFields';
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

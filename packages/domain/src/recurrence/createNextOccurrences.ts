import { compact } from 'es-toolkit';
import type { WriteContext } from '../commands/context';
import { deriveId } from '../commands/deriveId';
import type { DocumentKey } from '../data/paths';
import { queryByProject } from '../data/scopeQueries';
import type { Day } from '../model/base';
import type { Task } from '../model/task';
import { findFirstOpenColumn } from '../scheduling/findFirstOpenColumn';
import { insertTask } from '../tasks/insertTask';
import { isOpen } from '../tasks/progress';
import { copyTaskFields, preloadReferences } from '../tasks/taskFields';
import { getActorDay } from './getActorDay';
import { getNextSchedule, type Schedule } from './getNextSchedule';

type RepeatingTask = Task & Schedule;

/** A reaction that creates the next occurrence of each repeating task that was just completed. */
export function createNextOccurrences(context: WriteContext): void {
  const completedTasks = context.transaction
    .listChanges('tasks')
    .flatMap(({ before, after }) =>
      before && after && isOpen(before) && !isOpen(after) && !after.archived ? [after] : [],
    )
    .filter((task): task is RepeatingTask => task.recurrence !== null);
  if (completedTasks.length === 0) return;

  // Loads in one round trip per collection what the loop reads for each task.
  context.transaction.getMany('tasks', completedTasks.flatMap(listOccurrenceKeys));
  preloadReferences(context, completedTasks);
  const today = getActorDay(context);
  for (const task of completedTasks) {
    if (!hasNextOccurrence(context, task)) insertNextOccurrence(context, task, today);
  }
}

/** Returns the keys of the occurrence to create and of the one from an earlier completion, if any. */
function listOccurrenceKeys(task: Task): DocumentKey[] {
  const { workspace_id, project_id } = task;
  const ids = compact([deriveOccurrenceId(task), task.next_task_id]);
  return ids.map(id => ({ workspace_id, project_id, id }));
}

/** Depends only on `task`, so that two devices predict the same id. */
function deriveOccurrenceId(task: Task): string {
  return deriveId(task.next_task_id ?? task.id, `occurrence-after/${task.id}`);
}

function hasNextOccurrence({ transaction }: WriteContext, task: Task): boolean {
  const [taskWithNewId, earlierOccurrence] = transaction.getMany('tasks', listOccurrenceKeys(task));
  return taskWithNewId !== undefined || earlierOccurrence?.deleted === false;
}

/** Does nothing on a board that has only done columns. */
function insertNextOccurrence(context: WriteContext, task: RepeatingTask, today: Day): void {
  const { transaction } = context;
  const column = findFirstOpenColumn(transaction.query(queryByProject('columns', task)));
  if (!column) return;

  const occurrence = insertTask(context, column, {
    ...copyTaskFields(context, task),
    ...getNextSchedule(task, today),
    id: deriveOccurrenceId(task),
    source_task_id: task.id,
  });
  transaction.update('tasks', occurrence, { is_untouched: true });
  transaction.update('tasks', task, { next_task_id: occurrence.id });
}

import { compact } from 'es-toolkit';
import type { WriteContext } from '../commands/context';
import { copyTaskContentJob } from '../copying/copySourceContent';
import type { DocumentKey } from '../data/paths';
import { TASK_CONTENT_COLLECTIONS } from '../model/collections';
import type { Task } from '../model/task';
import { deleteTask } from '../taskEdits/deleteTask';
import { isOpen } from '../tasks/progress';
import { getTaskKey } from '../tasks/taskScope';

/** A reaction that clears `is_untouched` on each task that changed or whose content was written. */
export function markTouchedOccurrences(context: WriteContext): void {
  // The copy job finishes creating an occurrence, so its writes are not a user's change.
  if (context.jobType === copyTaskContentJob.type) return;
  const { transaction } = context;
  const updatedTaskKeys = transaction
    .listChanges('tasks')
    .filter(change => change.before)
    .map(change => change.key);
  // A job only copies or purges content, so its parent tasks need not be read.
  const parentTaskKeys = context.jobType ? [] : listParentTaskKeys(context);
  for (const task of findUntouchedTasks(context, [...updatedTaskKeys, ...parentTaskKeys])) {
    transaction.update('tasks', task, { is_untouched: false });
  }
}

/** A reaction that deletes the untouched next occurrence of each task that was just reopened. */
export function deleteUntouchedOccurrences(context: WriteContext): void {
  const occurrenceKeys = context.transaction.listChanges('tasks').flatMap(({ before, after }) => {
    const isReopened = before && after && !isOpen(before) && isOpen(after) && !after.archived;
    return isReopened && after.next_task_id
      ? [getTaskKey({ ...after, task_id: after.next_task_id })]
      : [];
  });
  for (const task of findUntouchedTasks(context, occurrenceKeys)) deleteTask(context, task);
}

/** Lists the tasks whose content or time was created, updated or deleted. */
function listParentTaskKeys({ transaction }: WriteContext): DocumentKey[] {
  const collections = [...TASK_CONTENT_COLLECTIONS, 'time_entries'] as const;
  const changes = collections.flatMap(collection => transaction.listChanges(collection));
  return compact(changes.map(({ before, after }) => after ?? before)).map(getTaskKey);
}

function findUntouchedTasks({ transaction }: WriteContext, keys: DocumentKey[]): Task[] {
  return compact(transaction.getMany('tasks', keys)).filter(
    task => task.is_untouched && !task.deleted,
  );
}

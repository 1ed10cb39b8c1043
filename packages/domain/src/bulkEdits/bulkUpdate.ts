import { compact, uniq } from 'es-toolkit';
import { z } from 'zod';
import type { WriteContext } from '../commands/context';
import { defineCommand } from '../commands/definitions';
import { editTask, taskChangesSchema, type TaskChanges } from '../taskEdits/editTask';
import { taskReferenceSchema } from '../tasks/requireTask';
import { createBulkSchema } from './createBulkSchema';
import { findTasks } from './findTasks';

/** Edits tasks of any projects without a version check. Deleted tasks are skipped. */
export const bulkUpdateCommand = defineCommand({
  schema: z.strictObject({
    edits: createBulkSchema(taskReferenceSchema.extend({ changes: taskChangesSchema })),
  }),
  permission: 'edit_tasks',
  summary: 'Edit tasks',
  apply(context, { edits }): void {
    const tasksById = findTasks(context, edits);
    preloadReferences(
      context,
      edits.map(edit => edit.changes),
    );
    for (const { task_id, changes } of edits) {
      const task = tasksById.get(task_id);
      if (task) editTask(context, task, changes);
    }
  },
});

/** Reads the documents that `editTask` validates, in one round trip per collection. */
function preloadReferences(
  { transaction, workspaceId }: WriteContext,
  changesList: TaskChanges[],
): void {
  const references = [
    ['members', changesList.flatMap(changes => changes.add_assignee_ids)],
    ['labels', changesList.flatMap(changes => changes.add_label_ids)],
    ['categories', changesList.map(changes => changes.category_id)],
  ] as const;
  for (const [collection, ids] of references) {
    const keys = uniq(compact(ids)).map(id => ({ workspace_id: workspaceId, id }));
    transaction.getMany(collection, keys);
  }
}

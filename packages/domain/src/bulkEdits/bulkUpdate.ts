import { z } from 'zod';
import { defineCommand } from '../commands/definitions';
import { editTask, taskChangesSchema } from '../taskEdits/editTask';
import { taskReferenceSchema } from '../tasks/requireTask';
import { preloadReferences } from '../tasks/taskFields';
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
      edits.map(({ changes }) => ({
        assignee_ids: changes.add_assignee_ids,
        label_ids: changes.add_label_ids,
        category_id: changes.category_id,
      })),
    );
    for (const { task_id, changes } of edits) {
      const task = tasksById.get(task_id);
      if (task) editTask(context, task, changes);
    }
  },
});

import { z } from 'zod';
import { defineCommand } from '../commands/definitions';
import { idSchema } from '../schemas';
import { setTaskArchived } from '../taskEdits/setTaskArchived';
import { createBulkSchema } from './createBulkSchema';
import { findProjectTasks } from './findTasks';

/** Archives or restores tasks. Deleted tasks are skipped. */
export const bulkArchiveCommand = defineCommand({
  schema: z.strictObject({
    project_id: idSchema,
    task_ids: createBulkSchema(idSchema),
    archived: z.boolean(),
  }),
  permission: 'edit_tasks',
  summary: 'Archive or restore cards',
  apply(context, { project_id, task_ids, archived }): void {
    for (const task of findProjectTasks(context, project_id, task_ids).values()) {
      setTaskArchived(context, task, archived);
    }
  },
});

import { z } from 'zod';
import { requireColumn } from '../columns/requireColumn';
import { defineCommand } from '../commands/definitions';
import { idSchema } from '../schemas';
import { createBulkSchema } from './createBulkSchema';
import { findProjectTasks } from './findTasks';

/** Up to this magnitude a float still resolves the smallest gap between two positions. */
const MAX_POSITION = 1e9;

export const taskPositionSchema = z.strictObject({
  task_id: idSchema,
  position: z.number().min(-MAX_POSITION).max(MAX_POSITION),
});

/** Sets positions within a column. A task that has left the column is skipped. */
export const bulkReorderCommand = defineCommand({
  schema: z.strictObject({
    project_id: idSchema,
    column_id: idSchema,
    positions: createBulkSchema(taskPositionSchema),
  }),
  permission: 'edit_tasks',
  summary: 'Sort a column',
  apply(context, payload): void {
    const column = requireColumn(context, payload);
    const taskIds = payload.positions.map(({ task_id }) => task_id);
    const tasksById = findProjectTasks(context, column.project_id, taskIds);
    for (const { task_id, position } of payload.positions) {
      const task = tasksById.get(task_id);
      if (task?.column_id === column.id) context.transaction.update('tasks', task, { position });
    }
  },
});

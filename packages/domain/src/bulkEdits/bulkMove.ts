import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { requireColumn } from '../columns/requireColumn';
import { defineCommand } from '../commands/definitions';
import { END_OF_LIST } from '../ordering';
import { idSchema } from '../schemas';
import { getCompletion } from '../tasks/completion';
import { allocateTaskPosition } from '../tasks/moveTask';
import { getCompletions, readCompletions, type Completions } from '../tasks/previousCompletions';
import { taskPositionSchema } from './bulkReorder';
import { createBulkSchema } from './createBulkSchema';
import { findProjectTasks } from './findTasks';

/** Appends tasks to a column in the order of `task_ids`. Those already in it keep their position. */
export const bulkMoveCommand = defineCommand({
  schema: z.strictObject({
    project_id: idSchema,
    column_id: idSchema,
    task_ids: createBulkSchema(idSchema),
  }),
  permission: 'edit_tasks',
  summary: 'Move cards',
  apply(context, payload): Completions {
    const column = requireColumn(context, payload);
    const tasksById = findProjectTasks(context, payload.project_id, payload.task_ids);
    const tasks = [...tasksById.values()].filter(
      task => !task.archived && task.column_id !== column.id,
    );
    const [firstTask] = tasks;
    if (!firstTask) return {};

    const firstPosition = allocateTaskPosition(context, firstTask.id, column, END_OF_LIST);
    tasks.forEach((task, index) =>
      context.transaction.update('tasks', task, {
        column_id: column.id,
        position: firstPosition + index,
        ...getCompletion(context, task, column),
      }),
    );
    return getCompletions(tasks);
  },
});

/**
 * Returns the tasks that command `move_id` moved to `column_id` to their `origins`, with their
 * earlier completion. A task that has left `column_id` since is skipped.
 */
export const undoBulkMoveCommand = defineCommand({
  schema: z.strictObject({
    project_id: idSchema,
    column_id: idSchema,
    move_id: idSchema,
    origins: createBulkSchema(taskPositionSchema.extend({ column_id: idSchema })),
  }),
  permission: 'edit_tasks',
  summary: 'Move cards back',
  apply(context, { project_id, column_id, move_id, origins }): void {
    requireColumn(context, { project_id, column_id });
    const taskIds = origins.map(origin => origin.task_id);
    const tasksById = findProjectTasks(context, project_id, taskIds);
    const completions = readCompletions(context, move_id);
    const columnKeys = uniq(origins.map(origin => origin.column_id)).map(id => ({
      workspace_id: context.workspaceId,
      project_id,
      id,
    }));
    context.transaction.getMany('columns', columnKeys);

    for (const origin of origins) {
      const task = tasksById.get(origin.task_id);
      if (task?.column_id !== column_id) continue;
      const column = requireColumn(context, { project_id, column_id: origin.column_id });
      context.transaction.update('tasks', task, {
        column_id: column.id,
        position: origin.position,
        ...getCompletion(context, { ...task, ...completions[task.id] }, column),
      });
    }
  },
});

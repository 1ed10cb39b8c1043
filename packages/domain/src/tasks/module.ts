import { requireColumn } from '../columns/requireColumn';
import { defineCommand, type FeatureModule } from '../commands/definitions';
import { requireUnusedId } from '../commands/guards';
import { neighborsSchema } from '../ordering';
import { idSchema, titleSchema } from '../schemas';
import { insertTask } from './insertTask';
import { moveTask } from './moveTask';
import { requireTask, taskReferenceSchema } from './requireTask';
import { assigneeIdsSchema, labelIdsSchema, taskValuesSchema } from './taskFields';

const createTaskCommand = defineCommand({
  schema: taskReferenceSchema.extend({
    ...taskValuesSchema.partial().shape,
    column_id: idSchema,
    title: titleSchema,
    assignee_ids: assigneeIdsSchema.optional(),
    label_ids: labelIdsSchema.optional(),
  }),
  permission: 'edit_tasks',
  summary: 'Add a card',
  getTypedText: payload => payload.title,
  apply(context, { project_id, column_id, task_id, ...fields }): void {
    const column = requireColumn(context, { project_id, column_id });
    requireUnusedId(context, 'tasks', {
      workspace_id: context.workspaceId,
      project_id,
      id: task_id,
    });
    insertTask(context, column, { ...fields, id: task_id });
  },
});

const moveTaskCommand = defineCommand({
  schema: taskReferenceSchema.extend({ column_id: idSchema, ...neighborsSchema.shape }),
  permission: 'edit_tasks',
  summary: 'Move a card',
  apply(context, payload): void {
    moveTask(context, requireTask(context, payload), requireColumn(context, payload), payload);
  },
});

export const tasksModule = {
  commands: { 'task.create': createTaskCommand, 'task.move': moveTaskCommand },
} satisfies FeatureModule;

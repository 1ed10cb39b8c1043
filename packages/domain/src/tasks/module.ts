import { requireColumn } from '../columns/requireColumn';
import { defineCommand, type FeatureModule } from '../commands/definitions';
import { requireUnusedId } from '../commands/guards';
import { neighborsSchema } from '../ordering';
import { idSchema, titleSchema } from '../schemas';
import { editBaseSchema, requireUnchangedTask } from '../taskEdits/editBase';
import { editTask } from '../taskEdits/editTask';
import { insertTask } from './insertTask';
import { moveTask } from './moveTask';
import type { Completions } from './previousCompletions';
import { renumberColumnJob } from './renumberColumn';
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

const destinationSchema = neighborsSchema.extend({ column_id: idSchema });

const moveTaskCommand = defineCommand({
  schema: taskReferenceSchema.extend({
    ...destinationSchema.shape,
    undone_move_id: idSchema.optional(),
  }),
  permission: 'edit_tasks',
  summary: 'Move a card',
  apply(context, payload): Completions {
    const task = requireTask(context, payload);
    const column = requireColumn(context, payload);
    return moveTask(context, task, column, payload, payload.undone_move_id);
  },
});

/** A drag between people lanes. It is one command, so that a conflict refuses both of its parts. */
const moveToLaneCommand = defineCommand({
  schema: editBaseSchema.extend({
    add_assignee_ids: assigneeIdsSchema,
    remove_assignee_ids: assigneeIdsSchema,
    destination: destinationSchema.optional(),
    undone_move_id: idSchema.optional(),
  }),
  permission: 'edit_tasks',
  summary: 'Reassign a card',
  apply(context, payload): Completions {
    const { project_id, add_assignee_ids, remove_assignee_ids, destination } = payload;
    const changes = { add_assignee_ids, remove_assignee_ids };
    const task = editTask(context, requireUnchangedTask(context, payload), changes);
    if (!destination) return {};
    const column = requireColumn(context, { project_id, ...destination });
    return moveTask(context, task, column, destination, payload.undone_move_id);
  },
});

export const tasksModule = {
  commands: {
    'task.create': createTaskCommand,
    'task.move': moveTaskCommand,
    'task.move_to_lane': moveToLaneCommand,
  },
  jobs: [renumberColumnJob],
} satisfies FeatureModule;

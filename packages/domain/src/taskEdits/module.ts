import { z } from 'zod';
import { recordActivity } from '../activity/recordActivity';
import { listRemovedFiles, type RemovedFiles } from '../attachments/removedFiles';
import { defineCommand, type FeatureModule } from '../commands/definitions';
import { queryByTask } from '../data/scopeQueries';
import { idSchema } from '../schemas';
import { requireTask, taskReferenceSchema } from '../tasks/requireTask';
import { deleteTask, purgeTaskJob } from './deleteTask';
import { duplicateTask } from './duplicateTask';
import { editBaseSchema, requireUnchangedTask } from './editBase';
import { editTask, taskChangesSchema } from './editTask';
import { setTaskArchived } from './setTaskArchived';

const updateTaskCommand = defineCommand({
  schema: editBaseSchema.extend({ changes: taskChangesSchema }),
  permission: 'edit_tasks',
  summary: 'Edit a task',
  getTypedText: ({ changes }) => changes.description ?? changes.title,
  apply(context, payload): void {
    editTask(context, requireUnchangedTask(context, payload), payload.changes);
  },
});

const setTaskArchivedCommand = defineCommand({
  schema: taskReferenceSchema.extend({ archived: z.boolean() }),
  permission: 'edit_tasks',
  summary: 'Archive or restore a task',
  apply(context, payload): void {
    setTaskArchived(context, requireTask(context, payload), payload.archived);
  },
});

const duplicateTaskCommand = defineCommand({
  schema: taskReferenceSchema.extend({ new_task_id: idSchema }),
  permission: 'edit_tasks',
  summary: 'Duplicate a task',
  apply(context, payload): void {
    duplicateTask(context, requireTask(context, payload), payload.new_task_id);
  },
});

const deleteTaskCommand = defineCommand({
  schema: taskReferenceSchema,
  permission: 'edit_tasks',
  summary: 'Delete a task',
  apply(context, payload): RemovedFiles {
    const task = requireTask(context, payload);
    deleteTask(context, task);
    return listRemovedFiles(context, queryByTask('attachments', task));
  },
});

export const taskEditsModule = {
  commands: {
    'task.update': updateTaskCommand,
    'task.set_archived': setTaskArchivedCommand,
    'task.duplicate': duplicateTaskCommand,
    'task.delete': deleteTaskCommand,
  },
  serverReactions: [recordActivity],
  jobs: [purgeTaskJob],
} satisfies FeatureModule;

import { defineCommand, type FeatureModule } from '../commands/definitions';
import { editBaseSchema, requireUnchangedTask } from './editBase';
import { editTask, taskChangesSchema } from './editTask';

const updateTask = defineCommand({
  schema: editBaseSchema.extend({ changes: taskChangesSchema }),
  permission: 'edit_tasks',
  summary: 'Edit a task',
  getTypedText: ({ changes }) => changes.description ?? changes.title,
  apply(context, payload): void {
    editTask(context, requireUnchangedTask(context, payload), payload.changes);
  },
});

export const taskEditsModule = { commands: { 'task.update': updateTask } } satisfies FeatureModule;

import { z } from 'zod';
import type { WriteContext } from '../commands/context';
import { Refusal } from '../commands/Refusal';
import type { Task } from '../model/task';
import { requireActiveProject } from '../projects/requireProject';
import { idSchema } from '../schemas';

export const taskReferenceSchema = z.strictObject({ project_id: idSchema, task_id: idSchema });

export type TaskReference = z.infer<typeof taskReferenceSchema>;

export function getTaskReference(task: Task): TaskReference {
  return { project_id: task.project_id, task_id: task.id };
}

/** Returns a task of an active project. The task itself may be archived. */
export function requireTask(context: WriteContext, { project_id, task_id }: TaskReference): Task {
  requireActiveProject(context, project_id);
  const task = context.transaction.get('tasks', {
    workspace_id: context.workspaceId,
    project_id,
    id: task_id,
  });
  if (!task || task.deleted) throw new Refusal('not_found', 'This task was deleted');
  return task;
}

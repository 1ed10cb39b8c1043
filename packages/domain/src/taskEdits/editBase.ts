import { z } from 'zod';
import type { WriteContext } from '../commands/context';
import { Refusal } from '../commands/Refusal';
import type { Task } from '../model/task';
import { idSchema } from '../schemas';
import { getTaskReference, requireTask, taskReferenceSchema } from '../tasks/requireTask';

/**
 * The state of a task that a save builds on. `edit_id` stops a save that builds on a refused one
 * from passing when another user's edit has produced the same `version`.
 */
export const editBaseSchema = taskReferenceSchema.extend({
  version: z.int().positive(),
  edit_id: idSchema,
});

export type EditBase = z.infer<typeof editBaseSchema>;

export function getEditBase(task: Task): EditBase {
  return { ...getTaskReference(task), version: task.version, edit_id: task.edit_id };
}

export function requireUnchangedTask(context: WriteContext, base: EditBase): Task {
  const task = requireTask(context, base);
  if (task.version !== base.version || task.edit_id !== base.edit_id) {
    throw new Refusal('conflict', 'Updated by someone else');
  }
  return task;
}

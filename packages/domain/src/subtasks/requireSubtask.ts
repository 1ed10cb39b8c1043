import type { z } from 'zod';
import type { WriteContext } from '../commands/context';
import { Refusal } from '../commands/Refusal';
import type { ChecklistItem, Subtask } from '../model/subtask';
import { idSchema } from '../schemas';
import { requireTask, taskReferenceSchema } from '../tasks/requireTask';
import { getTaskScope } from '../tasks/taskScope';
import { querySubtaskItems } from './subtaskQueries';

export const subtaskReferenceSchema = taskReferenceSchema.extend({ subtask_id: idSchema });

export const itemReferenceSchema = subtaskReferenceSchema.extend({ item_id: idSchema });

type SubtaskReference = z.infer<typeof subtaskReferenceSchema>;

export function getSubtaskReference({ project_id, task_id, id }: Subtask): SubtaskReference {
  return { project_id, task_id, subtask_id: id };
}

export function requireSubtask(context: WriteContext, reference: SubtaskReference): Subtask {
  const task = requireTask(context, reference);
  const key = { ...getTaskScope(task), id: reference.subtask_id };
  const subtask = context.transaction.get('subtasks', key);
  if (subtask?.task_id !== task.id) throw new Refusal('not_found', 'This subtask was deleted');
  return subtask;
}

export function requireItem(
  context: WriteContext,
  subtask: Subtask,
  itemId: string,
): ChecklistItem {
  const item = context.transaction
    .query(querySubtaskItems(subtask))
    .find(({ id }) => id === itemId);
  if (!item) throw new Refusal('not_found', 'This checklist item was deleted');
  return item;
}

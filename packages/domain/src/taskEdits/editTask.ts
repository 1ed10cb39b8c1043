import { difference, isEqual, union } from 'es-toolkit';
import type { z } from 'zod';
import type { WriteContext } from '../commands/context';
import type { Task, TaskFields } from '../model/task';
import {
  assigneeIdsSchema,
  labelIdsSchema,
  taskValuesSchema,
  validateTaskFields,
} from '../tasks/taskFields';

/** An absent field is unchanged and null clears it. Assignees and labels change by id. */
export const taskChangesSchema = taskValuesSchema
  .extend({
    add_assignee_ids: assigneeIdsSchema,
    remove_assignee_ids: assigneeIdsSchema,
    add_label_ids: labelIdsSchema,
    remove_label_ids: labelIdsSchema,
  })
  .partial();

export type TaskChanges = z.infer<typeof taskChangesSchema>;

/** Validates and writes `fields`, and raises `version` if any of them differs. */
export function setTaskFields(
  context: WriteContext,
  task: Task,
  fields: Partial<TaskFields>,
): Task {
  const edited = { ...task, ...fields };
  if (isEqual(edited, task)) return task;
  validateTaskFields(context, task, edited);
  return context.transaction.update('tasks', task, {
    ...fields,
    version: task.version + 1,
    edit_id: context.operationId,
  });
}

export function editTask(context: WriteContext, task: Task, changes: TaskChanges): Task {
  const {
    add_assignee_ids = [],
    remove_assignee_ids = [],
    add_label_ids = [],
    remove_label_ids = [],
    ...values
  } = changes;
  return setTaskFields(context, task, {
    ...values,
    assignee_ids: union(difference(task.assignee_ids, remove_assignee_ids), add_assignee_ids),
    label_ids: union(difference(task.label_ids, remove_label_ids), add_label_ids),
  });
}

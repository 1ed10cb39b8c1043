import { difference } from 'es-toolkit';
import { z } from 'zod';
import type { WriteContext } from '../commands/context';
import { requireWithinLimit } from '../commands/guards';
import { Refusal } from '../commands/Refusal';
import type { DocumentKey } from '../data/paths';
import { LIMITS } from '../limits';
import { PRIORITIES, type TaskFields } from '../model/task';
import { hasPermission } from '../permissions';
import { createTextSchema, daySchema, idSchema, titleSchema, userIdSchema } from '../schemas';

/** The single-valued fields of a task. */
export const taskValuesSchema = z.strictObject({
  title: titleSchema,
  description: createTextSchema('description', LIMITS.descriptionLength),
  priority: z.enum(PRIORITIES),
  category_id: idSchema.nullable(),
  start_date: daySchema.nullable(),
  due_date: daySchema.nullable(),
});

export const assigneeIdsSchema = z.array(userIdSchema).max(LIMITS.membersPerWorkspace);

export const labelIdsSchema = z.array(idSchema).max(LIMITS.labelsPerWorkspace);

export const DEFAULT_TASK_FIELDS: TaskFields = {
  title: '',
  description: '',
  priority: 'medium',
  category_id: null,
  start_date: null,
  due_date: null,
  assignee_ids: [],
  label_ids: [],
  recurrence: null,
};

/** Returns the message for a deadline before the start, or null when the dates are in order. */
export function findDateError({
  start_date,
  due_date,
}: Pick<TaskFields, 'start_date' | 'due_date'>): string | null {
  return start_date && due_date && due_date < start_date
    ? 'The deadline must be on or after the start date'
    : null;
}

/** Refuses dates out of order, a list over its limit, and a new reference outside the workspace. */
export function validateTaskFields(
  context: WriteContext,
  before: TaskFields,
  after: TaskFields,
): void {
  const { transaction, workspaceId } = context;
  const createKey = (id: string): DocumentKey => ({ workspace_id: workspaceId, id });

  const dateError = findDateError(after);
  if (dateError) throw new Refusal('invalid', dateError);
  requireWithinLimit(after.assignee_ids.length, LIMITS.assigneesPerTask, 'A task', 'assignees');
  requireWithinLimit(after.label_ids.length, LIMITS.labelsPerTask, 'A task', 'labels');

  const assigneeKeys = difference(after.assignee_ids, before.assignee_ids).map(createKey);
  if (
    !transaction
      .getMany('members', assigneeKeys)
      .every(member => hasPermission(member?.role, 'edit_tasks'))
  ) {
    throw new Refusal('not_found', 'Only admins and members of this workspace can be assigned');
  }
  const labelKeys = difference(after.label_ids, before.label_ids).map(createKey);
  if (transaction.getMany('labels', labelKeys).includes(undefined)) {
    throw new Refusal('not_found', 'That label was deleted');
  }
  const newCategoryId = after.category_id === before.category_id ? null : after.category_id;
  if (newCategoryId && !transaction.get('categories', createKey(newCategoryId))) {
    throw new Refusal('not_found', 'That category was deleted');
  }
}

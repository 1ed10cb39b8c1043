import { compact, difference, pick, uniq } from 'es-toolkit';
import { z } from 'zod';
import type { WriteContext } from '../commands/context';
import { requireWithinLimit } from '../commands/guards';
import { Refusal } from '../commands/Refusal';
import type { DocumentKey } from '../data/paths';
import { LIMITS } from '../limits';
import { PRIORITIES, type TaskFields } from '../model/task';
import { hasPermission } from '../permissions';
import { createTextSchema, daySchema, idSchema, titleSchema, userIdSchema } from '../schemas';

type References = Pick<TaskFields, 'assignee_ids' | 'label_ids' | 'category_id'>;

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
  const dateError = findDateError(after);
  if (dateError) throw new Refusal('invalid', dateError);
  requireWithinLimit(after.assignee_ids.length, LIMITS.assigneesPerTask, 'A task', 'assignees');
  requireWithinLimit(after.label_ids.length, LIMITS.labelsPerTask, 'A task', 'labels');

  const added: References = {
    assignee_ids: difference(after.assignee_ids, before.assignee_ids),
    label_ids: difference(after.label_ids, before.label_ids),
    category_id: after.category_id === before.category_id ? null : after.category_id,
  };
  const valid = filterValidReferences(context, added);
  if (valid.assignee_ids.length < added.assignee_ids.length) {
    throw new Refusal('not_found', 'Only admins and members of this workspace can be assigned');
  }
  if (valid.label_ids.length < added.label_ids.length) {
    throw new Refusal('not_found', 'That label was deleted');
  }
  if (added.category_id && !valid.category_id) {
    throw new Refusal('not_found', 'That category was deleted');
  }
}

/** Returns the fields of `source` for a new task, without references that are no longer valid. */
export function copyTaskFields(context: WriteContext, source: TaskFields): TaskFields {
  return {
    ...pick(source, ['title', 'description', 'priority', 'start_date', 'due_date', 'recurrence']),
    ...filterValidReferences(context, source),
  };
}

/** Reads what `tasks` refer to in one round trip per collection. Call it before writing many. */
export function preloadReferences(
  { transaction, workspaceId }: WriteContext,
  tasks: Partial<References>[],
): void {
  const idsByCollection = [
    ['members', tasks.flatMap(task => task.assignee_ids)],
    ['labels', tasks.flatMap(task => task.label_ids)],
    ['categories', tasks.map(task => task.category_id)],
  ] as const;
  for (const [collection, ids] of idsByCollection) {
    const keys = uniq(compact(ids)).map(id => ({ workspace_id: workspaceId, id }));
    transaction.getMany(collection, keys);
  }
}

/** Keeps the assignable members, and the labels and the category that exist. */
function filterValidReferences(
  { transaction, workspaceId }: WriteContext,
  { assignee_ids, label_ids, category_id }: References,
): References {
  const createKey = (id: string): DocumentKey => ({ workspace_id: workspaceId, id });
  const members = compact(transaction.getMany('members', assignee_ids.map(createKey)));
  const labels = compact(transaction.getMany('labels', label_ids.map(createKey)));
  const category = category_id ? transaction.get('categories', createKey(category_id)) : undefined;
  return {
    assignee_ids: members
      .filter(member => hasPermission(member.role, 'edit_tasks'))
      .map(member => member.id),
    label_ids: labels.map(label => label.id),
    category_id: category?.id ?? null,
  };
}

import { z } from 'zod';
import { defineCommand } from '../commands/definitions';
import { requireUnusedId, requireWithinLimit } from '../commands/guards';
import { queryByTask } from '../data/scopeQueries';
import { LIMITS } from '../limits';
import { END_OF_LIST, neighborsSchema } from '../ordering';
import { titleSchema } from '../schemas';
import { requireTask } from '../tasks/requireTask';
import { getTaskKey, getTaskScope } from '../tasks/taskScope';
import { allocateListPosition } from './allocateListPosition';
import { insertSubtask } from './insertSubtask';
import { requireSubtask, subtaskReferenceSchema } from './requireSubtask';
import { querySubtaskItems } from './subtaskQueries';

export const createSubtask = defineCommand({
  schema: subtaskReferenceSchema.extend({ title: titleSchema }),
  permission: 'edit_tasks',
  summary: 'Add a subtask',
  getTypedText: payload => payload.title,
  apply(context, payload): void {
    const { subtask_id: id, title } = payload;
    const task = requireTask(context, payload);
    requireUnusedId(context, 'subtasks', { ...getTaskScope(task), id });
    requireWithinLimit(task.subtask_count + 1, LIMITS.subtasksPerTask, 'A task', 'subtasks');
    const position = allocateListPosition(context, queryByTask('subtasks', task), id, END_OF_LIST);
    insertSubtask(context, task, { id, title, position, done: false });
  },
});

export const renameSubtask = defineCommand({
  schema: subtaskReferenceSchema.extend({ title: titleSchema }),
  permission: 'edit_tasks',
  summary: 'Rename a subtask',
  getTypedText: payload => payload.title,
  apply(context, { title, ...reference }): void {
    context.transaction.update('subtasks', requireSubtask(context, reference), { title });
  },
});

export const moveSubtask = defineCommand({
  schema: subtaskReferenceSchema.extend(neighborsSchema.shape),
  permission: 'edit_tasks',
  summary: 'Reorder subtasks',
  apply(context, payload): void {
    const subtask = requireSubtask(context, payload);
    const query = queryByTask('subtasks', getTaskKey(subtask));
    const position = allocateListPosition(context, query, subtask.id, payload);
    context.transaction.update('subtasks', subtask, { position });
  },
});

/** The subtask's checklist items take the same `done`. */
export const setSubtaskDone = defineCommand({
  schema: subtaskReferenceSchema.extend({ done: z.boolean() }),
  permission: 'edit_tasks',
  summary: 'Check or uncheck a subtask',
  apply(context, { done, ...reference }): void {
    const { transaction } = context;
    const subtask = requireSubtask(context, reference);
    if (subtask.done === done) return;
    transaction.update('subtasks', subtask, { done });
    for (const item of transaction.query(querySubtaskItems(subtask))) {
      transaction.update('checklist_items', item, { done });
    }
  },
});

export const deleteSubtask = defineCommand({
  schema: subtaskReferenceSchema,
  permission: 'edit_tasks',
  summary: 'Delete a subtask',
  apply(context, reference): void {
    const { transaction } = context;
    const subtask = requireSubtask(context, reference);
    transaction.delete('subtasks', subtask);
    for (const item of transaction.query(querySubtaskItems(subtask))) {
      transaction.delete('checklist_items', item);
    }
  },
});

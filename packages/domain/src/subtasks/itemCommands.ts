import { z } from 'zod';
import type { WriteContext } from '../commands/context';
import { defineCommand } from '../commands/definitions';
import { requireUnusedId, requireWithinLimit } from '../commands/guards';
import { LIMITS } from '../limits';
import type { Subtask } from '../model/subtask';
import { END_OF_LIST, neighborsSchema } from '../ordering';
import { titleSchema } from '../schemas';
import { allocateListPosition } from './allocateListPosition';
import { itemReferenceSchema, requireItem, requireSubtask } from './requireSubtask';
import { querySubtaskItems } from './subtaskQueries';

/** Sets `subtask.done` to whether all of its items are done. Without items it stays as it is. */
function syncSubtaskDone({ transaction }: WriteContext, subtask: Subtask): void {
  const items = transaction.query(querySubtaskItems(subtask));
  if (items.length === 0) return;
  transaction.update('subtasks', subtask, { done: items.every(item => item.done) });
}

export const createItem = defineCommand({
  schema: itemReferenceSchema.extend({ text: titleSchema }),
  permission: 'edit_tasks',
  summary: 'Add a checklist item',
  getTypedText: payload => payload.text,
  apply(context, { item_id: id, text, ...reference }): void {
    const { transaction, workspaceId } = context;
    const subtask = requireSubtask(context, reference);
    const key = { ...reference, workspace_id: workspaceId, id };
    requireUnusedId(context, 'checklist_items', key);
    const query = querySubtaskItems(subtask);
    const itemCount = transaction.query(query).length;
    requireWithinLimit(itemCount + 1, LIMITS.itemsPerSubtask, 'A subtask', 'checklist items');

    const position = allocateListPosition(context, query, id, END_OF_LIST);
    transaction.create('checklist_items', { ...key, text, position, done: false });
    syncSubtaskDone(context, subtask);
  },
});

export const renameItem = defineCommand({
  schema: itemReferenceSchema.extend({ text: titleSchema }),
  permission: 'edit_tasks',
  summary: 'Rename a checklist item',
  getTypedText: payload => payload.text,
  apply(context, { item_id, text, ...reference }): void {
    const item = requireItem(context, requireSubtask(context, reference), item_id);
    context.transaction.update('checklist_items', item, { text });
  },
});

export const moveItem = defineCommand({
  schema: itemReferenceSchema.extend(neighborsSchema.shape),
  permission: 'edit_tasks',
  summary: 'Reorder a checklist',
  apply(context, payload): void {
    const subtask = requireSubtask(context, payload);
    const item = requireItem(context, subtask, payload.item_id);
    const position = allocateListPosition(context, querySubtaskItems(subtask), item.id, payload);
    context.transaction.update('checklist_items', item, { position });
  },
});

export const setItemDone = defineCommand({
  schema: itemReferenceSchema.extend({ done: z.boolean() }),
  permission: 'edit_tasks',
  summary: 'Check or uncheck a checklist item',
  apply(context, { item_id, done, ...reference }): void {
    const subtask = requireSubtask(context, reference);
    context.transaction.update('checklist_items', requireItem(context, subtask, item_id), { done });
    syncSubtaskDone(context, subtask);
  },
});

export const deleteItem = defineCommand({
  schema: itemReferenceSchema,
  permission: 'edit_tasks',
  summary: 'Delete a checklist item',
  apply(context, { item_id, ...reference }): void {
    const subtask = requireSubtask(context, reference);
    context.transaction.delete('checklist_items', requireItem(context, subtask, item_id));
    syncSubtaskDone(context, subtask);
  },
});

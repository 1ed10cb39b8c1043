import type { WriteContext } from '../commands/context';
import { deriveId } from '../commands/deriveId';
import type { ChecklistItem, Subtask } from '../model/subtask';
import type { Task } from '../model/task';
import { getTaskScope } from '../tasks/taskScope';

export interface NewSubtask extends Pick<Subtask, 'id' | 'title' | 'position' | 'done'> {
  items?: Pick<ChecklistItem, 'text' | 'done'>[];
}

/**
 * Creates a subtask and its `items`, which decide `done` when there are any. The subtasks module's
 * reaction updates the counts of `task`.
 */
export function insertSubtask(
  { transaction }: WriteContext,
  task: Task,
  { id, title, position, done, items = [] }: NewSubtask,
): Subtask {
  const scope = getTaskScope(task);
  items.forEach((item, index) =>
    transaction.create('checklist_items', {
      ...scope,
      id: deriveId(id, `item/${index}`),
      subtask_id: id,
      text: item.text,
      done: item.done,
      position: index + 1,
    }),
  );
  return transaction.create('subtasks', {
    ...scope,
    id,
    title,
    position,
    done: items.length > 0 ? items.every(item => item.done) : done,
  });
}

import { difference, intersection, pick, pickBy } from 'es-toolkit';
import type { TaskFields } from '../model/task';
import type { TaskChanges } from '../taskEdits/editTask';
import { taskValuesSchema } from '../tasks/taskFields';

const VALUE_FIELDS = taskValuesSchema.keyof().options;

/** Returns the changes that undo `changes` on `task`: `{}` when `changes` have no effect on it. */
export function invertChanges(task: TaskFields, changes: TaskChanges): TaskChanges {
  const changedFields = VALUE_FIELDS.filter(
    field => changes[field] !== undefined && changes[field] !== task[field],
  );
  const listChanges = {
    add_assignee_ids: intersection(task.assignee_ids, changes.remove_assignee_ids ?? []),
    remove_assignee_ids: difference(changes.add_assignee_ids ?? [], task.assignee_ids),
    add_label_ids: intersection(task.label_ids, changes.remove_label_ids ?? []),
    remove_label_ids: difference(changes.add_label_ids ?? [], task.label_ids),
  };
  return { ...pick(task, changedFields), ...pickBy(listChanges, ids => ids.length > 0) };
}

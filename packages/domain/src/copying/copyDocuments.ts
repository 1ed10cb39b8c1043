import type { WriteContext } from '../commands/context';
import { deriveId } from '../commands/deriveId';
import type { Plan } from '../model/plan';
import type { ChecklistItem, Subtask } from '../model/subtask';
import { getTaskScope, type TaskKey, type TaskScope } from '../tasks/taskScope';

/** Maps the id of a source task to the key of its copy. */
export type TargetResolver = (sourceTaskId: string) => TaskKey;

function getCopyKey(target: TaskKey, sourceId: string): TaskScope & { id: string } {
  return { ...getTaskScope(target), id: deriveId(target.id, sourceId) };
}

/** Copies `subtasks` with `done` false. Skips those whose target task is missing or deleted. */
export function copySubtasks(
  { transaction }: WriteContext,
  subtasks: Subtask[],
  getTarget: TargetResolver,
): void {
  const targets = transaction.getMany(
    'tasks',
    subtasks.map(subtask => getTarget(subtask.task_id)),
  );
  subtasks.forEach((subtask, index) => {
    const target = targets[index];
    if (!target || target.deleted) return;
    transaction.create('subtasks', { ...subtask, ...getCopyKey(target, subtask.id), done: false });
  });
}

/** Copies `items` into the subtasks that `copySubtasks` created and that still exist. */
export function copyItems(
  { transaction }: WriteContext,
  items: ChecklistItem[],
  getTarget: TargetResolver,
): void {
  const subtasks = transaction.getMany(
    'subtasks',
    items.map(item => getCopyKey(getTarget(item.task_id), item.subtask_id)),
  );
  items.forEach((item, index) => {
    const subtask = subtasks[index];
    if (!subtask) return;
    transaction.create('checklist_items', {
      ...item,
      ...getCopyKey(getTarget(item.task_id), item.id),
      subtask_id: subtask.id,
      // True only when a user completed the subtask between two job steps.
      done: subtask.done,
    });
  });
}

/** Skips the `plans` whose target task is missing, is deleted or already has a plan. */
export function copyPlans(
  { transaction }: WriteContext,
  plans: Plan[],
  getTarget: TargetResolver,
): void {
  const targetKeys = plans.map(plan => getTarget(plan.task_id));
  const targets = transaction.getMany('tasks', targetKeys);
  const existingPlans = transaction.getMany('plans', targetKeys);
  plans.forEach((plan, index) => {
    const target = targets[index];
    if (!target || target.deleted || existingPlans[index]) return;
    transaction.create('plans', { ...plan, ...getTaskScope(target), id: target.id });
  });
}

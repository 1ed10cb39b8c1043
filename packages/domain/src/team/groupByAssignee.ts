import type { Task } from '../model/task';

/** A member's user id, or null for the tasks that have no assignee. */
export type AssigneeId = string | null;

/**
 * Lists each task under every one of its assignees in `memberIds`, or under null when there is none.
 * The keys are `memberIds` in order, then null.
 */
export function groupByAssignee(
  tasks: readonly Task[],
  memberIds: readonly string[],
): Map<AssigneeId, Task[]> {
  const tasksByAssignee = new Map<AssigneeId, Task[]>([...memberIds, null].map(id => [id, []]));
  for (const task of tasks) {
    const assigneeIds = task.assignee_ids.filter(id => tasksByAssignee.has(id));
    for (const id of assigneeIds.length > 0 ? assigneeIds : [null]) {
      tasksByAssignee.get(id)?.push(task);
    }
  }
  return tasksByAssignee;
}

import type { Task } from '@tidelane/domain/model/task';
import { isOpen } from '@tidelane/domain/tasks/progress';
import { groupByAssignee, type AssigneeId } from '@tidelane/domain/team/groupByAssignee';
import type { Tables } from '@tidelane/sync/DocumentStore';
import {
  createTableSelector,
  selectActiveTasks,
  selectAssignableMembers,
} from '../../store/selectors';

const NO_TASKS: Task[] = [];

/** The open, unarchived tasks of the unarchived projects. */
export const selectOpenTasks = createTableSelector([selectActiveTasks], tasks =>
  tasks.filter(isOpen),
);

export const selectOpenTasksByAssignee = createTableSelector(
  [selectOpenTasks, selectAssignableMembers],
  (tasks, members) =>
    groupByAssignee(
      tasks,
      members.map(member => member.id),
    ),
);

/** An assignee's open tasks, in no particular order. */
export function selectAssignedTasks(tables: Tables, assigneeId: AssigneeId): Task[] {
  return selectOpenTasksByAssignee(tables).get(assigneeId) ?? NO_TASKS;
}

export function selectIsSoloWorkspace(tables: Tables): boolean {
  return tables.members.size === 1;
}

/** The open tasks assigned to `userId`, or all open tasks if the workspace has no other member. */
export function selectOwnTasks(tables: Tables, userId: string): Task[] {
  return selectIsSoloWorkspace(tables)
    ? selectOpenTasks(tables)
    : selectAssignedTasks(tables, userId);
}

import type { Task } from '@tidelane/domain/model/task';
import { isOpen } from '@tidelane/domain/tasks/progress';
import { groupByAssignee, type AssigneeId } from '@tidelane/domain/team/groupByAssignee';
import { getSoloMemberId } from '@tidelane/domain/team/soloMember';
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

function selectSoloMemberId(tables: Tables): string | null {
  return getSoloMemberId(selectAssignableMembers(tables));
}

/** Whether one person does all of the workspace's work. Viewers do not count. */
export function selectIsSoloWorkspace(tables: Tables): boolean {
  return selectSoloMemberId(tables) !== null;
}

/** The open tasks assigned to `userId`, or all open tasks if that is the solo member. */
export function selectOwnTasks(tables: Tables, userId: string): Task[] {
  return selectSoloMemberId(tables) === userId
    ? selectOpenTasks(tables)
    : selectAssignedTasks(tables, userId);
}

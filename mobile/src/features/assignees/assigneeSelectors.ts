import { isOpen } from '@tidelane/domain/tasks/progress';
import { groupByAssignee } from '@tidelane/domain/team/groupByAssignee';
import {
  createTableSelector,
  selectActiveTasks,
  selectAssignableMembers,
} from '../../store/selectors';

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

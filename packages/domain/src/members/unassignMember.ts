import { compact, uniq } from 'es-toolkit';
import type { WriteContext } from '../commands/context';
import type { JobDefinition } from '../commands/definitions';
import { JOB_PAGE_SIZE } from '../commands/jobs';
import { hasPermission } from '../permissions';
import { editTask } from '../taskEdits/editTask';
import { isOpen } from '../tasks/progress';
import { queryOpenAssignedTasks } from './memberQueries';

/** Unassigns `user_id` from every open task. It stops early if the user becomes assignable again. */
export const unassignMemberJob: JobDefinition<{ user_id: string }> = {
  type: 'member.unassign',
  runStep(context, params) {
    const remove_assignee_ids = listUnassignableIds(context, [params.user_id]);
    if (remove_assignee_ids.length === 0) return null;
    const tasks = context.transaction.query({
      ...queryOpenAssignedTasks(context.workspaceId, params.user_id),
      limit: JOB_PAGE_SIZE,
    });
    tasks.forEach(task => editTask(context, task, { remove_assignee_ids }));
    return tasks.length === JOB_PAGE_SIZE ? params : null;
  },
};

/** A done task keeps its assignees as history, so reopening it drops former members and viewers. */
export function pruneReopenedTaskAssignees(context: WriteContext): void {
  const reopenedTasks = compact(
    context.transaction
      .listChanges('tasks')
      .filter(({ before }) => before && !isOpen(before))
      .map(({ after }) => after),
  ).filter(isOpen);
  if (reopenedTasks.length === 0) return;

  const assigneeIds = uniq(reopenedTasks.flatMap(task => task.assignee_ids));
  const remove_assignee_ids = listUnassignableIds(context, assigneeIds);
  reopenedTasks.forEach(task => editTask(context, task, { remove_assignee_ids }));
}

function listUnassignableIds(context: WriteContext, userIds: string[]): string[] {
  const keys = userIds.map(id => ({ workspace_id: context.workspaceId, id }));
  const members = context.transaction.getMany('members', keys);
  return userIds.filter((_, index) => !hasPermission(members[index]?.role, 'edit_tasks'));
}

import type { Query } from '../data/query';
import { queryByWorkspace } from '../data/scopeQueries';
import type { Day } from '../model/base';
import type { Period } from './periods';

/** Selects the tasks completed in `period`, the latest first, archived ones included. */
export function queryCompletedTasks(workspaceId: string, period: Period): Query<'tasks'> {
  const query = queryByWorkspace('tasks', workspaceId);
  return {
    ...query,
    where: [
      ...query.where,
      ['completed_at', '>=', period.starts_at],
      ['completed_at', '<', period.ends_at],
    ],
    orderBy: ['completed_at', 'desc'],
  };
}

export function queryOverdueTasks(workspaceId: string, today: Day): Query<'tasks'> {
  const query = queryByWorkspace('tasks', workspaceId);
  return {
    ...query,
    where: [
      ...query.where,
      ['archived', '==', false],
      ['completed_at', '==', null],
      ['due_date', '<', today],
    ],
  };
}

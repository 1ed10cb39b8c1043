import type { Query } from '../data/query';
import { queryByProject, type ProjectScope } from '../data/scopeQueries';

/** Selects a project's archived tasks without the tombstones, the last changed first. */
export function queryArchivedTasks(scope: ProjectScope): Query<'tasks'> {
  return {
    ...queryByProject('tasks', scope),
    where: [
      ['archived', '==', true],
      ['deleted', '==', false],
    ],
    orderBy: ['updated_at', 'desc'],
  };
}

import type { Query } from '../data/query';
import { queryByTask } from '../data/scopeQueries';
import type { TaskKey } from '../tasks/taskScope';

/** Selects a task's newest `limit` comments, newest first. */
export function queryLatestComments(task: TaskKey, limit: number): Query<'comments'> {
  return { ...queryByTask('comments', task), orderBy: ['created_at', 'desc'], limit };
}

import type { Query } from '../data/query';
import { queryByTask } from '../data/scopeQueries';
import type { Task } from '../model/task';

/** Selects a task's activity, newest first. */
export function queryTaskActivity(task: Task): Query<'activity'> {
  return { ...queryByTask('activity', task), orderBy: ['created_at', 'desc'] };
}

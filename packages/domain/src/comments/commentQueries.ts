import type { Query } from '../data/query';
import { queryByTask } from '../data/scopeQueries';
import type { TaskKey } from '../tasks/taskScope';

/** Selects a task's newest `limit` comments, newest first. */
export function queryLatestComments(task: TaskKey, limit: number): Query<'comments'> {
  return { ...queryByTask('comments', task), orderBy: ['created_at', 'desc'], limit };
}

/** Selects `limit` of a task's comments whose `author_id` sorts after `authorId`, in that order. */
export function queryCommentsAfterAuthor(
  task: TaskKey,
  authorId: string,
  limit: number,
): Query<'comments'> {
  const query = queryByTask('comments', task);
  return {
    ...query,
    where: [...query.where, ['author_id', '>', authorId]],
    orderBy: ['author_id', 'asc'],
    limit,
  };
}

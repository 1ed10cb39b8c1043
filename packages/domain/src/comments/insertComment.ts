import type { WriteContext } from '../commands/context';
import type { Comment } from '../model/comment';
import type { Task } from '../model/task';
import { getTaskScope } from '../tasks/taskScope';

export type NewComment = Pick<Comment, 'id' | 'body'> &
  Partial<Pick<Comment, 'author_id' | 'mention_ids' | 'created_at'>>;

/** Creates a comment, by default from the actor, at `context.now` and without mentions. */
export function insertComment(context: WriteContext, task: Task, comment: NewComment): Comment {
  const {
    id,
    body,
    author_id = context.actorId,
    mention_ids = [],
    created_at = context.now,
  } = comment;
  return context.transaction.create('comments', {
    ...getTaskScope(task),
    id,
    body,
    author_id,
    mention_ids,
    created_at,
    edited_at: null,
  });
}

import { uniq } from 'es-toolkit';
import type { Transaction } from '../data/Transaction';
import type { Comment } from '../model/comment';
import type { TaskKey } from '../tasks/taskScope';
import { queryCommentsAfterAuthor } from './commentQueries';

const PAGE_SIZE = 20;

/** Each page starts after the last author found, so reads grow with authors, not with comments. */
export function listCommenterIds(reader: Pick<Transaction, 'query'>, task: TaskKey): string[] {
  const authorIds: string[] = [];
  let lastAuthorId: string | undefined = '';
  while (lastAuthorId !== undefined) {
    const page: Comment[] = reader.query(queryCommentsAfterAuthor(task, lastAuthorId, PAGE_SIZE));
    authorIds.push(...page.map(comment => comment.author_id));
    lastAuthorId = page[PAGE_SIZE - 1]?.author_id;
  }
  return uniq(authorIds);
}

import type { Comment } from '../model/comment';

const MAX_EXCERPT_LENGTH = 240;
const PARTIAL_MENTION_PATTERN = /<(@[\w-]*)?$/;

type CommentContent = Pick<Comment, 'body' | 'mention_ids'>;

/** Shortens `body` without splitting a mention or a surrogate pair. */
export function getCommentExcerpt({ body, mention_ids }: CommentContent): CommentContent {
  const codePoints = [...body];
  if (codePoints.length <= MAX_EXCERPT_LENGTH) return { body, mention_ids };
  const prefix = codePoints.slice(0, MAX_EXCERPT_LENGTH).join('');
  return { body: `${prefix.replace(PARTIAL_MENTION_PATTERN, '')}…`, mention_ids };
}

import { intersection } from 'es-toolkit';
import { listMentionedIds, type CommentContent } from '../comments/mentions';

const MAX_EXCERPT_LENGTH = 240;
const PARTIAL_MENTION_PATTERN = /<(@[\w-]*)?$/;

/** Keeps the mentions in the excerpt and that of `recipientId`, which bounds a notification's size. */
export function getCommentExcerpt(comment: CommentContent, recipientId: string): CommentContent {
  const body = truncateBody(comment.body);
  const keptIds = [recipientId, ...listMentionedIds(body)];
  return { body, mention_ids: intersection(comment.mention_ids, keptIds) };
}

/** Shortens `body` without splitting a mention or a surrogate pair. */
function truncateBody(body: string): string {
  const codePoints = [...body];
  if (codePoints.length <= MAX_EXCERPT_LENGTH) return body;
  const prefix = codePoints.slice(0, MAX_EXCERPT_LENGTH).join('');
  return `${prefix.replace(PARTIAL_MENTION_PATTERN, '')}…`;
}

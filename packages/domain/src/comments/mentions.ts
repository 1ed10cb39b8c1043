import { uniq } from 'es-toolkit';
import type { Comment } from '../model/comment';

const MENTION_PATTERN = /<@([A-Za-z0-9][\w-]{0,127})>/g;

export type CommentContent = Pick<Comment, 'body' | 'mention_ids'>;

export type BodySegment = { kind: 'text'; text: string } | { kind: 'mention'; userId: string };

export function encodeMention(userId: string): string {
  return `<@${userId}>`;
}

export function listMentionedIds(body: string): string[] {
  return uniq([...body.matchAll(MENTION_PATTERN)].flatMap(match => match[1] ?? []));
}

/** Replaces each mention in `body` with a single character. */
export function collapseMentions(body: string): string {
  return body.replace(MENTION_PATTERN, '@');
}

/** A `<@id>` whose id is not in `mention_ids` is ordinary text. */
export function splitCommentBody({ body, mention_ids }: CommentContent): BodySegment[] {
  // `split` puts the captured ids at the odd indexes.
  return body.split(MENTION_PATTERN).map((part, index) => {
    if (index % 2 === 0) return { kind: 'text', text: part };
    return mention_ids.includes(part)
      ? { kind: 'mention', userId: part }
      : { kind: 'text', text: encodeMention(part) };
  });
}

/** Returns the body of `comment` as plain text, with each mention as `@Name`. */
export function formatCommentBody(
  comment: CommentContent,
  getName: (userId: string) => string,
): string {
  return splitCommentBody(comment)
    .map(segment => (segment.kind === 'text' ? segment.text : `@${getName(segment.userId)}`))
    .join('');
}

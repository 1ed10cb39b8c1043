import { escapeRegExp, orderBy } from 'es-toolkit';
import { LIMITS } from '../limits';
import { normalizeText } from '../normalizeText';
import { encodeMention } from './mentions';

/** An `@` starts a mention only after these, which excludes email and web addresses. */
const MENTION_PREFIX = String.raw`(^|[\s(])@`;
const UNFINISHED_MENTION_PATTERN = new RegExp(
  String.raw`${MENTION_PREFIX}(?!\s)([^@\n]{0,${LIMITS.nameLength}})$`,
);
const NOT_BEFORE_LETTER = String.raw`(?![\w\u00C0-\u1FFF])`;

export interface MentionableUser {
  userId: string;
  name: string;
}

/** Returns the part of a name that has been typed between an `@` and the caret. */
export function findMentionQuery(textBeforeCaret: string): string | undefined {
  return UNFINISHED_MENTION_PATTERN.exec(textBeforeCaret)?.[2];
}

/** Whether a word of `name` starts with `query`, ignoring case and accents. */
export function matchesMentionQuery(name: string, query: string): boolean {
  return ` ${normalizeText(name)}`.includes(` ${normalizeText(query)}`);
}

/** Replaces each `@Name` in `text` with its stored form. Of equal names, the first in `users` wins. */
export function encodeMentions(text: string, users: MentionableUser[]): string {
  const longestFirst = orderBy(users, [user => user.name.length], ['desc']);
  const names = longestFirst.map(user => escapeRegExp(user.name)).join('|');
  const pattern = new RegExp(`${MENTION_PREFIX}(${names})${NOT_BEFORE_LETTER}`, 'g');
  return text.replace(pattern, (match, prefix: string, name: string) => {
    const user = users.find(candidate => candidate.name === name);
    return user ? prefix + encodeMention(user.userId) : match;
  });
}

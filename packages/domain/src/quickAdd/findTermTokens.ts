import { LIMITS } from '../limits';
import type { TermToken } from './tokens';
import { findTerm, type Vocabulary } from './vocabulary';

const WORD_PREFIX_PATTERN = /(?:^|\s)[@#!]/g;
const WORD_END_PATTERN = /\S(?=[,.;:]?(?:\s|$))/g;
const MAX_ALIAS_LENGTH = 2 * LIMITS.nameLength;

/** Finds the words of `line` that name an assignee, a label or a priority. */
export function findTermTokens(line: string, vocabulary: Vocabulary): TermToken[] {
  const tokens: TermToken[] = [];
  for (const match of line.matchAll(WORD_PREFIX_PATTERN)) {
    const startIndex = match.index + match[0].length - 1;
    const isInsideToken = startIndex < (tokens.at(-1)?.endIndex ?? 0);
    const token = isInsideToken ? undefined : matchLongestAlias(line, startIndex, vocabulary);
    if (token) tokens.push(token);
  }
  return tokens;
}

/** An alias can have several words, as in "@Sam Lee". */
function matchLongestAlias(
  line: string,
  startIndex: number,
  vocabulary: Vocabulary,
): TermToken | undefined {
  const text = line.slice(startIndex, startIndex + MAX_ALIAS_LENGTH);
  for (const wordEnd of [...text.matchAll(WORD_END_PATTERN)].reverse()) {
    const endIndex = startIndex + wordEnd.index + 1;
    const term = findTerm(vocabulary, line.slice(startIndex, endIndex));
    if (term) return { ...term, key: `${term.kind}/${term.id}`, startIndex, endIndex };
  }
  return undefined;
}

import type { Day } from '../model/base';
import type { Term } from './vocabulary';

interface BaseToken {
  /** Identifies the token's value, and stays the same while the text around it changes. */
  key: string;
  /** The range of the line that the token removes from the title. `endIndex` is exclusive. */
  startIndex: number;
  endIndex: number;
}

export type TermToken = BaseToken & Term;

export interface DateToken extends BaseToken {
  kind: 'date';
  start_date: Day | null;
  due_date: Day;
}

/** A part of a line that sets a field of the new task. */
export type Token = TermToken | DateToken;

/** Overwrites the range of each token with `#`, so that every index stays valid. */
export function maskTokens(line: string, tokens: readonly Token[]): string {
  return tokens.reduce(
    (text, { startIndex, endIndex }) =>
      text.slice(0, startIndex).padEnd(endIndex, '#') + text.slice(endIndex),
    line,
  );
}

/** Removes each token with the space before it. `tokens` must be in the order of the line. */
export function removeTokens(line: string, tokens: readonly Token[]): string {
  return tokens.reduceRight(
    (text, { startIndex, endIndex }) => text.slice(0, startIndex).trimEnd() + text.slice(endIndex),
    line,
  );
}

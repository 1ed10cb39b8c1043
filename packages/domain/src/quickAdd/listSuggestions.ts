import { matchesMentionQuery } from '../comments/typedMentions';
import { findTerm, type Term, type Vocabulary } from './vocabulary';

const MAX_SUGGESTION_COUNT = 12;
const PREFIXED_WORD_PATTERN = /(?:^|\s)([@#!]\S*)$/;

export interface TextState {
  text: string;
  caretIndex: number;
}

export interface Suggestion {
  term: Term;
  /** The input once the suggestion is accepted. */
  completion: TextState;
}

/** Lists the terms that complete the `@`, `#` or `!` word before the caret. */
export function listSuggestions(
  { text, caretIndex }: TextState,
  vocabulary: Vocabulary,
): Suggestion[] {
  const textBeforeCaret = text.slice(0, caretIndex);
  const word = PREFIXED_WORD_PATTERN.exec(textBeforeCaret)?.[1];
  if (!word) return [];
  const before = textBeforeCaret.slice(0, -word.length);
  const after = text.slice(caretIndex).replace(/^\S* ?/, '');

  return vocabulary.terms
    .filter(term => matchesWord(term, word) && term !== findTerm(vocabulary, word))
    .slice(0, MAX_SUGGESTION_COUNT)
    .flatMap(term => {
      const alias = term.aliases.find(candidate => findTerm(vocabulary, candidate) === term);
      if (!alias) return [];
      const completed = `${before}${alias} `;
      return [{ term, completion: { text: completed + after, caretIndex: completed.length } }];
    });
}

/** True when `word` has the term's prefix and starts any word of its name. */
function matchesWord({ aliases: [fullName = ''] }: Term, word: string): boolean {
  return fullName[0] === word[0] && matchesMentionQuery(fullName.slice(1), word.slice(1));
}

import { compact, uniqBy } from 'es-toolkit';
import type { Day } from '../model/base';
import type { TaskFields } from '../model/task';
import { findDateToken } from './findDateToken';
import { findTermTokens } from './findTermTokens';
import { maskTokens, removeTokens, type Token } from './tokens';
import type { Vocabulary } from './vocabulary';

interface EntryOptions {
  vocabulary: Vocabulary;
  today: Day;
  /** The keys of the tokens that the user turned back into text. */
  dismissedKeys: readonly string[];
}

/** One line of the composer, split into a title and the fields that it sets. */
export interface Entry {
  title: string;
  fields: Partial<Omit<TaskFields, 'title' | 'recurrence'>>;
  /** In the order of the line, one per value. */
  tokens: Token[];
}

/** Parses a line such as "Send proposal friday @sam #design !high". */
export function parseEntry(line: string, options: EntryOptions): Entry {
  const termTokens = findTermTokens(line, options.vocabulary);
  const dateToken = findDateToken(maskTokens(line, termTokens), options.today);
  const candidates = compact([...termTokens, dateToken])
    .filter(token => !options.dismissedKeys.includes(token.key))
    .sort((a, b) => a.startIndex - b.startIndex);
  const lastPriority = candidates.filter(token => token.kind === 'priority').at(-1);
  const tokens = candidates.filter(token => token.kind !== 'priority' || token === lastPriority);
  const uniqueTokens = uniqBy(tokens, token => token.key);

  return {
    title: tokens.length > 0 ? trimSeparators(removeTokens(line, tokens)) : line.trim(),
    fields: collectFields(uniqueTokens),
    tokens: uniqueTokens,
  };
}

/** Removes the commas that separated tokens, as in "Call Pat @sam, @jo". */
function trimSeparators(title: string): string {
  return title.replace(/^[\s,;:]+|[\s,;:]+$/g, '');
}

function collectFields(tokens: Token[]): Entry['fields'] {
  const fields: Entry['fields'] = {};
  for (const token of tokens) {
    switch (token.kind) {
      case 'date':
        fields.start_date = token.start_date;
        fields.due_date = token.due_date;
        break;
      case 'priority':
        fields.priority = token.id;
        break;
      case 'assignee':
        fields.assignee_ids = [...(fields.assignee_ids ?? []), token.id];
        break;
      case 'label':
        fields.label_ids = [...(fields.label_ids ?? []), token.id];
    }
  }
  return fields;
}

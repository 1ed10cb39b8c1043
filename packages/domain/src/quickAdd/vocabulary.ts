import { countBy, uniq } from 'es-toolkit';
import type { Label } from '../model/label';
import type { Member } from '../model/member';
import { PRIORITIES, type Priority } from '../model/task';
import { normalizeText } from '../normalizeText';
import { getFirstName } from '../profile/getFirstName';

/** A value that a prefixed word sets. Each alias includes its prefix: `@`, `#` or `!`. */
export type Term = { aliases: string[] } & (
  { kind: 'assignee' | 'label'; id: string } | { kind: 'priority'; id: Priority }
);

export interface Vocabulary {
  terms: Term[];
  /** Keyed by normalized alias. An alias that two terms share is left out. */
  termsByAlias: Map<string, Term>;
}

export function createVocabulary(
  members: readonly Pick<Member, 'id' | 'display_name' | 'email'>[],
  labels: readonly Pick<Label, 'id' | 'name'>[],
): Vocabulary {
  const terms = [
    ...members.map(({ id, display_name, email }): Term => {
      const names = [display_name, getFirstName(display_name), email];
      return { kind: 'assignee', id, aliases: names.map(name => `@${name}`) };
    }),
    ...labels.map(({ id, name }): Term => ({ kind: 'label', id, aliases: [`#${name}`] })),
    ...PRIORITIES.map((id): Term => ({ kind: 'priority', id, aliases: [`!${id}`] })),
  ];
  const entries = terms.flatMap(term =>
    uniq(term.aliases.map(normalizeText)).map((alias): [string, Term] => [alias, term]),
  );
  const aliasCounts = countBy(entries, ([alias]) => alias);
  return { terms, termsByAlias: new Map(entries.filter(([alias]) => aliasCounts[alias] === 1)) };
}

export function findTerm(vocabulary: Vocabulary, alias: string): Term | undefined {
  return vocabulary.termsByAlias.get(normalizeText(alias));
}

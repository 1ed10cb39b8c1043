import { memoize } from 'es-toolkit';
import type { Member } from '../../model/member';
import { normalizeText } from '../../normalizeText';

export type KnownMember = Pick<Member, 'id' | 'display_name' | 'email' | 'role'>;

export type MemberMatcher = (person: string) => KnownMember | undefined;

function listWords(text: string): string[] {
  return normalizeText(text).match(/[^\s<>()]+/g) ?? [];
}

/**
 * Returns a function that finds the member whom `person` names: by email address, then by full
 * name, then by first name. A name that several members share matches none.
 */
export function createMemberMatcher(members: readonly KnownMember[]): MemberMatcher {
  const candidates = members.map(member => ({ member, nameWords: listWords(member.display_name) }));
  return memoize((person: string) => {
    const words = listWords(person);
    const name = words.filter(word => !word.includes('@')).join(' ');
    const matches = [
      candidates.filter(({ member }) => words.includes(normalizeText(member.email))),
      candidates.filter(({ nameWords }) => nameWords.join(' ') === name),
      candidates.filter(({ nameWords }) => nameWords[0] === name),
    ].find(group => group.length > 0);
    return matches?.length === 1 ? matches[0]?.member : undefined;
  });
}

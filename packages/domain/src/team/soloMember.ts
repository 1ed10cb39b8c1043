import type { Member } from '../model/member';

/**
 * Returns the id of the only one of a workspace's `assignableMembers`, or null if there are several.
 * Every task is that member's own, whether or not it is assigned.
 */
export function getSoloMemberId(assignableMembers: readonly Member[]): string | null {
  const [firstMember, secondMember] = assignableMembers;
  return firstMember && !secondMember ? firstMember.id : null;
}

import type { Query } from '../data/query';
import { queryByWorkspace } from '../data/scopeQueries';
import type { Member } from '../model/member';
import { queryMemberships } from '../workspaces/workspaceQueries';

export const DELETE_ACCOUNT_CALLABLE = 'deleteAccount';

/** What the deletion of a member's account means for their workspace. */
type DeletionEffect = 'leave' | 'delete' | 'block';

/** A user's memberships, by the effect that deleting the account has on each workspace. */
export type DeletionPlan = Record<DeletionEffect, Member[]>;

/** `members` are all members of the workspace of `membership`. */
function getDeletionEffect(membership: Member, members: Member[]): DeletionEffect {
  const otherMembers = members.filter(member => member.id !== membership.id);
  if (otherMembers.length === 0) return 'delete';
  return otherMembers.some(member => member.role === 'admin') ? 'leave' : 'block';
}

export async function fetchDeletionPlan(
  userId: string,
  fetchMembers: (query: Query<'members'>) => Promise<Member[]>,
): Promise<DeletionPlan> {
  const plan: DeletionPlan = { leave: [], delete: [], block: [] };
  for (const membership of await fetchMembers(queryMemberships(userId))) {
    const members = await fetchMembers(queryByWorkspace('members', membership.workspace_id));
    plan[getDeletionEffect(membership, members)].push(membership);
  }
  return plan;
}

export function formatWorkspaceNames(memberships: Member[]): string {
  return memberships
    .map(membership => membership.workspace_name)
    .sort()
    .join(', ');
}

export function getBlockedMessage(plan: DeletionPlan): string {
  return `You are the only admin of ${formatWorkspaceNames(plan.block)}. Make another member an admin, or delete the workspace.`;
}

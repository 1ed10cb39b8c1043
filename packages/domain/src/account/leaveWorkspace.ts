import { sortBy } from 'es-toolkit';
import type { WriteContext } from '../commands/context';
import { queryByWorkspace } from '../data/scopeQueries';
import { removeMember } from '../members/removeMember';
import { ROLES, type Member } from '../model/member';
import { removeWorkspace } from '../workspaces/removeWorkspace';
import { requireWorkspace } from '../workspaces/requireWorkspace';

/** Ends a membership of a deleted account. The workspace keeps an admin, or is deleted if empty. */
export function leaveWorkspace(outerContext: WriteContext, membership: Member): void {
  const context = { ...outerContext, workspaceId: membership.workspace_id };
  const members = context.transaction.query(queryByWorkspace('members', context.workspaceId));
  const successor = findSuccessor(members.filter(member => member.id !== membership.id));
  if (successor) {
    // This changes nothing when another admin exists, since that admin is the successor.
    context.transaction.update('members', successor, { role: 'admin' });
    removeMember(context, membership);
  } else {
    removeWorkspace(context, requireWorkspace(context));
  }
}

/** Returns the longest-standing of those with the highest role. */
function findSuccessor(otherMembers: Member[]): Member | undefined {
  return sortBy(otherMembers, [member => ROLES.indexOf(member.role), 'joined_at'])[0];
}

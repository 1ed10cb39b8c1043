import type { Query } from '../data/query';
import { queryByWorkspace } from '../data/scopeQueries';
import type { Instant } from '../model/base';
import { ROLES } from '../model/member';
import { hasPermission } from '../permissions';

export function queryAdmins(workspaceId: string): Query<'members'> {
  return { ...queryByWorkspace('members', workspaceId), where: [['role', '==', 'admin']] };
}

export function queryAssignableMembers(workspaceId: string): Query<'members'> {
  const roles = ROLES.filter(role => hasPermission(role, 'edit_tasks'));
  return { ...queryByWorkspace('members', workspaceId), where: [['role', 'in', roles]] };
}

/** Selects a user's open tasks, archived ones and those of archived projects included. */
export function queryOpenAssignedTasks(workspaceId: string, userId: string): Query<'tasks'> {
  const query = queryByWorkspace('tasks', workspaceId);
  return {
    ...query,
    where: [
      ...query.where,
      ['assignee_ids', 'array-contains', userId],
      ['completed_at', '==', null],
    ],
  };
}

/** Selects the pending invitations to `email`, which must be in lower case. */
export function queryReceivedInvitations(email: string): Query<'invitations'> {
  return {
    collection: 'invitations',
    parent: {},
    where: [
      ['email', '==', email],
      ['status', '==', 'pending'],
    ],
  };
}

/** Selects the invitations of a workspace that an admin can renew or revoke. */
export function queryUnansweredInvitations(workspaceId: string): Query<'invitations'> {
  const query = queryByWorkspace('invitations', workspaceId);
  return { ...query, where: [...query.where, ['status', 'in', ['pending', 'expired']]] };
}

/** Selects the `pending` invitations that expire at or before `until`. */
export function queryInvitationsToExpire(until: Instant): Query<'invitations'> {
  return {
    collection: 'invitations',
    parent: {},
    where: [
      ['status', '==', 'pending'],
      ['expires_at', '<=', until],
    ],
  };
}

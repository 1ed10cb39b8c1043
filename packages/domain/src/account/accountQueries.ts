import type { Query } from '../data/query';

/** Selects the workspaces that keep the name of `userId` as a former member. */
export function queryFormerWorkspaces(userId: string): Query<'workspaces'> {
  return {
    collection: 'workspaces',
    parent: {},
    where: [['former_member_ids', 'array-contains', userId]],
  };
}

/** Selects the notifications of all users whose payload holds the name of `userId`. */
export function queryNotificationsNaming(userId: string): Query<'notifications'> {
  return {
    collection: 'notifications',
    parent: null,
    where: [['named_user_ids', 'array-contains', userId]],
  };
}

/** Selects the invitations of any status to `email`, which must be in lower case. */
export function queryInvitationsTo(email: string): Query<'invitations'> {
  return { collection: 'invitations', parent: {}, where: [['email', '==', email]] };
}

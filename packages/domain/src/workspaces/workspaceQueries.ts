import type { Query } from '../data/query';

/** Selects a user's memberships in all workspaces. */
export function queryMemberships(userId: string): Query<'members'> {
  return { collection: 'members', parent: null, where: [['user_id', '==', userId]] };
}

import { queryMemberships } from '@tidelane/domain/workspaces/workspaceQueries';
import { runDomainTransaction } from '../firestore/runDomainTransaction';

/** Reads the current profile, so that a repeated or late trigger cannot restore an older name. */
export function copyProfileToMemberships(userId: string): Promise<void> {
  return runDomainTransaction(transaction => {
    const user = transaction.get('users', { id: userId });
    if (!user) return;
    const { display_name, avatar_url } = user;
    for (const membership of transaction.query(queryMemberships(userId))) {
      transaction.update('members', membership, { display_name, avatar_url });
    }
  });
}

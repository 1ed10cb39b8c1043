import { JOB_PAGE_SIZE } from '@tidelane/domain/commands/jobs';
import type { Transaction } from '@tidelane/domain/data/Transaction';
import { queryInvitationsToExpire } from '@tidelane/domain/members/memberQueries';
import type { Instant } from '@tidelane/domain/model/base';
import { runDomainTransaction } from '../firestore/runDomainTransaction';

/** Sets the status `expired`, which ends the invitee's read access under the security rules. */
export async function markExpiredInvitations(): Promise<void> {
  let hasMorePages = true;
  while (hasMorePages) hasMorePages = await runDomainTransaction(markPage);
}

function markPage(transaction: Transaction, now: Instant): boolean {
  const invitations = transaction.query({ ...queryInvitationsToExpire(now), limit: JOB_PAGE_SIZE });
  for (const invitation of invitations) {
    transaction.update('invitations', invitation, { status: 'expired' });
  }
  return invitations.length === JOB_PAGE_SIZE;
}

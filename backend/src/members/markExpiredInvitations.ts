import { JOB_PAGE_SIZE } from '@tidelane/domain/commands/jobs';
import type { Transaction } from '@tidelane/domain/data/Transaction';
import { queryInvitationsToExpire } from '@tidelane/domain/members/memberQueries';
import type { Instant } from '@tidelane/domain/model/base';
import { delay, uniq } from 'es-toolkit';
import { fetchDocuments } from '../firestore/fetchDocuments';
import { runDomainTransaction } from '../firestore/runDomainTransaction';

/** Waits for each invitation that expires by `until`, and marks it at that moment. */
export async function expireInvitationsUntil(until: Instant): Promise<void> {
  const invitations = await fetchDocuments(queryInvitationsToExpire(until));
  const expiryTimes = uniq(invitations.map(invitation => invitation.expires_at));
  for (const expiresAt of expiryTimes.sort((a, b) => a - b)) {
    await delay(Math.max(0, expiresAt - Date.now()));
    await markExpiredInvitations(expiresAt);
  }
}

/** Sets the status `expired`, which ends the invitee's read access under the security rules. */
export async function markExpiredInvitations(now: Instant = Date.now()): Promise<void> {
  let hasMorePages = true;
  while (hasMorePages) {
    hasMorePages = await runDomainTransaction(transaction => markPage(transaction, now));
  }
}

function markPage(transaction: Transaction, now: Instant): boolean {
  const invitations = transaction.query({ ...queryInvitationsToExpire(now), limit: JOB_PAGE_SIZE });
  for (const invitation of invitations) {
    transaction.update('invitations', invitation, { status: 'expired' });
  }
  return invitations.length === JOB_PAGE_SIZE;
}

import { deriveId } from '@tidelane/domain/commands/deriveId';
import type { Transaction } from '@tidelane/domain/data/Transaction';
import { isInvitationOpen } from '@tidelane/domain/members/invitations';
import type { Instant } from '@tidelane/domain/model/base';
import type { Invitation } from '@tidelane/domain/model/member';
import { insertNotifications } from '@tidelane/domain/notifications/insertNotifications';
import { markInvitationRead } from '@tidelane/domain/notifications/markInvitationRead';
import { getMemberNames } from '@tidelane/domain/notifications/notifyMembers';
import { auth } from '../firestore/database';
import { fetchDocument } from '../firestore/fetchDocuments';
import { runDomainTransaction } from '../firestore/runDomainTransaction';

/**
 * Notifies the invitee of an open invitation, and marks that notification read once it has closed.
 * It is not a reaction of the command because only Auth knows whose verified address it is.
 */
export async function notifyInvitee(invitationId: string): Promise<void> {
  const key = { id: invitationId };
  const email = (await fetchDocument('invitations', key))?.email;
  if (!email) return;
  const [invitee] = (await auth.getUsers([{ email }])).users;
  if (!invitee?.emailVerified) return;

  await runDomainTransaction((transaction, now) => {
    const invitation = transaction.get('invitations', key);
    if (!invitation) return;
    if (isInvitationOpen(invitation, now)) {
      insertNotification(transaction, invitation, invitee.uid, now);
    } else {
      markInvitationRead(transaction, invitation, invitee.uid);
    }
  });
}

/** Creates one notification for each time that `invitation` is sent. */
function insertNotification(
  transaction: Transaction,
  invitation: Invitation,
  inviteeId: string,
  now: Instant,
): void {
  const { workspace_id, workspace_name, invited_by, sent_at } = invitation;
  const key = { user_id: inviteeId, id: deriveId(invitation.id, `invited/${sent_at}`) };
  const isAccountDeleted = !transaction.get('users', { id: inviteeId });
  if (isAccountDeleted || transaction.get('notifications', key)) return;
  const payload = {
    workspace_id,
    workspace_name,
    project: null,
    actor_id: invited_by,
    user_names: getMemberNames(transaction, workspace_id, [invited_by]),
    task_count: 0,
  };
  insertNotifications(
    transaction,
    [{ ...key, type: 'invited', task_id: null, comment_id: null, payload }],
    now,
  );
}

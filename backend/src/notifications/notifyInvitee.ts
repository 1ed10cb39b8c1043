import { deriveId } from '@tidelane/domain/commands/deriveId';
import { isInvitationOpen } from '@tidelane/domain/members/invitations';
import { insertNotifications } from '@tidelane/domain/notifications/insertNotifications';
import { getMemberNames } from '@tidelane/domain/notifications/notifyMembers';
import { auth } from '../firestore/database';
import { fetchDocument } from '../firestore/fetchDocuments';
import { runDomainTransaction } from '../firestore/runDomainTransaction';

/**
 * Notifies the invitee once for each time that the invitation is sent. It is not a reaction of the
 * command because only Auth knows whether the address is verified, which seeing an invitation needs.
 */
export async function notifyInvitee(invitationId: string): Promise<void> {
  const invitation = await fetchDocument('invitations', { id: invitationId });
  if (!invitation || !isInvitationOpen(invitation, Date.now())) return;
  const [invitee] = (await auth.getUsers([{ email: invitation.email }])).users;
  if (!invitee?.emailVerified) return;

  const { workspace_id, workspace_name, invited_by, sent_at } = invitation;
  const key = { user_id: invitee.uid, id: deriveId(invitationId, `invited/${sent_at}`) };
  await runDomainTransaction((transaction, now) => {
    const isAccountDeleted = !transaction.get('users', { id: invitee.uid });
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
  });
}

import type { Transaction } from '../data/Transaction';
import type { Invitation } from '../model/member';
import { queryUnreadInvitationNotifications } from './notificationQueries';

/** Sets `read` on the notifications of `invitation`. It has one for each time that it was sent. */
export function markInvitationRead(
  transaction: Transaction,
  invitation: Invitation,
  inviteeId: string,
): void {
  transaction
    .query(queryUnreadInvitationNotifications(inviteeId))
    .filter(({ payload }) => payload.workspace_id === invitation.workspace_id)
    .forEach(notification => transaction.update('notifications', notification, { read: true }));
}

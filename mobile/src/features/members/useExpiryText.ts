import { getLocalDay } from '@tidelane/domain/days';
import { isInvitationOpen } from '@tidelane/domain/members/invitations';
import type { Invitation } from '@tidelane/domain/model/member';
import { useDayFormat } from '../../store/useDayFormat';

/** Returns "Expires 19 May" or "Expired 5 May". */
export function useExpiryText(invitation: Invitation): string {
  const day = useDayFormat().formatDay(getLocalDay(invitation.expires_at), 'dayMonth');
  return `${isInvitationOpen(invitation, Date.now()) ? 'Expires' : 'Expired'} ${day}`;
}

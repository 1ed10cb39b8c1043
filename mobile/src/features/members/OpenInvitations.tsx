import { isInvitationOpen } from '@tidelane/domain/members/invitations';
import { queryReceivedInvitations } from '@tidelane/domain/members/memberQueries';
import type { ReactElement } from 'react';
import { useLiveQuery } from '../../store/useLiveQuery';
import { ReceivedInvitationCard } from './ReceivedInvitationCard';

interface OpenInvitationsProps {
  /** Verified and in lower case, or the rules refuse the query. */
  email: string;
}

/** A card for each invitation that the user can still answer. */
export function OpenInvitations({ email }: OpenInvitationsProps): ReactElement[] {
  return useLiveQuery(queryReceivedInvitations(email))
    .documents.filter(invitation => isInvitationOpen(invitation, Date.now()))
    .map(invitation => <ReceivedInvitationCard key={invitation.id} invitation={invitation} />);
}

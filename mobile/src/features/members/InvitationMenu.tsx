import { INVITATION_LIFETIME_DAYS, isInvitationOpen } from '@tidelane/domain/members/invitations';
import type { Invitation } from '@tidelane/domain/model/member';
import MailX from 'lucide-react-native/icons/mail-x';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { showErrorToast, useCommands } from '../../store/useCommands';
import { MenuSheet } from '../../ui/MenuSheet';
import { showToast } from '../../ui/showToast';
import { useExpiryText } from './useExpiryText';
import { useShareInvitation } from './useShareInvitation';

interface InvitationMenuProps {
  invitation: Invitation;
  onClose(): void;
}

/** Shares, renews or revokes an invitation. Mount it to open it. */
export function InvitationMenu({ invitation, onClose }: InvitationMenuProps): ReactElement {
  const { execute } = useCommands();
  const shareInvitation = useShareInvitation();
  const expiryText = useExpiryText(invitation);

  function changeInvitation(type: 'invitation.renew' | 'invitation.revoke', message: string): void {
    execute(type, { invitation_id: invitation.id }).then(
      () => showToast({ message }),
      showErrorToast,
    );
  }

  return (
    <MenuSheet
      visible
      title={invitation.email}
      subtitle={expiryText}
      onClose={onClose}
      items={[
        {
          label: 'Share a message',
          description: 'Tell them how to join',
          icon: Share,
          disabled: !isInvitationOpen(invitation, Date.now()),
          onPress: () => shareInvitation([invitation.email]),
        },
        {
          label: 'Renew invitation',
          description: `Keep it open for ${INVITATION_LIFETIME_DAYS} days from now`,
          icon: RefreshCw,
          onPress: () => changeInvitation('invitation.renew', 'Invitation renewed'),
        },
        {
          label: 'Revoke invitation',
          icon: MailX,
          isDestructive: true,
          onPress: () => changeInvitation('invitation.revoke', 'Invitation revoked'),
        },
      ]}
    />
  );
}

import { isInvitationOpen } from '@tidelane/domain/members/invitations';
import type { Invitation } from '@tidelane/domain/model/member';
import Mail from 'lucide-react-native/icons/mail';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactElement } from 'react';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { RolePill } from './RolePill';
import { useExpiryText } from './useExpiryText';

interface SentInvitationRowProps {
  invitation: Invitation;
  onPress?(): void;
}

/** An unanswered invitation, as admins see it in the member list. */
export function SentInvitationRow({ invitation, onPress }: SentInvitationRowProps): ReactElement {
  const expiryText = useExpiryText(invitation);
  const isOpen = isInvitationOpen(invitation, Date.now());
  return (
    <ListRow
      title={invitation.email}
      subtitle={expiryText}
      leading={
        <IconTile icon={isOpen ? Mail : MailWarning} tone={isOpen ? 'neutral' : 'warning'} />
      }
      trailing={<RolePill role={invitation.role} />}
      hasChevron={false}
      onPress={onPress}
    />
  );
}

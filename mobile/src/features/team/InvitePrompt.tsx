import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useDocuments } from '../../store/useDocuments';
import { EmptyState } from '../../ui/EmptyState';
import { InviteSheet } from '../members/InviteSheet';

/** Lets the only member of a workspace, who is its admin, invite others. */
export function InvitePrompt(): ReactElement | null {
  const [isInviting, setIsInviting] = useState(false);
  if (useDocuments(tables => tables.members.size) !== 1) return null;
  return (
    <>
      <EmptyState
        icon={Users}
        title="It is just you so far"
        message="Invite your team to see who is doing what."
        action={{ label: 'Invite people', onPress: () => setIsInviting(true) }}
      />
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </>
  );
}

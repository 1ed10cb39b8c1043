import { useMutation } from '@tanstack/react-query';
import { formatCount } from '@tidelane/domain/formatCount';
import { LAST_ADMIN_MESSAGE } from '@tidelane/domain/members/releaseAdminRole';
import type { Member } from '@tidelane/domain/model/member';
import LogOut from 'lucide-react-native/icons/log-out';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { selectMembers } from '../../store/selectors';
import { showErrorToast, useCommands } from '../../store/useCommands';
import { useDocuments } from '../../store/useDocuments';
import { useUserId } from '../../store/useSession';
import { confirmAction } from '../../ui/confirmAction';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { showToast } from '../../ui/showToast';
import { selectAssignedTasks } from '../assignees/assigneeSelectors';

interface RemoveMemberButtonProps {
  member: Member;
}

/** Ends a membership after a confirmation. For the user's own, it leaves the workspace. */
export function RemoveMemberButton({ member }: RemoveMemberButtonProps): ReactElement {
  const { execute } = useCommands();
  const isSelf = useUserId() === member.id;
  const openCount = useDocuments(tables => selectAssignedTasks(tables, member.id).length);
  const hasOtherAdmin = useDocuments(tables =>
    selectMembers(tables).some(({ id, role }) => id !== member.id && role === 'admin'),
  );
  const removal = useMutation({ mutationFn: endMembership, onError: showErrorToast });

  async function endMembership(): Promise<void> {
    if (isSelf) return execute('member.leave', {});
    await execute('member.remove', { user_id: member.id });
    showToast({ message: `${member.display_name} was removed` });
  }

  async function confirmRemoval(): Promise<void> {
    if (!hasOtherAdmin) {
      return showToast({ message: `${LAST_ADMIN_MESSAGE}. Make someone else an admin first.` });
    }
    const taskLoss =
      openCount > 0 ? ` and be taken off ${formatCount(openCount, 'open task')}` : '';
    const isConfirmed = await confirmAction({
      title: isSelf ? `Leave ${member.workspace_name}?` : `Remove ${member.display_name}?`,
      message: `${isSelf ? 'You' : 'They'} will lose access at once${taskLoss}. Comments and logged time stay.`,
      confirmLabel: isSelf ? 'Leave' : 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate();
  }

  return (
    <ListRow
      title={isSelf ? 'Leave workspace' : 'Remove from workspace'}
      leading={<IconTile icon={isSelf ? LogOut : UserMinus} tone="danger" />}
      isDestructive
      hasChevron={false}
      disabled={removal.isPending}
      onPress={() => void confirmRemoval()}
    />
  );
}

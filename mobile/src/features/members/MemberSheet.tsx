import { useMutation } from '@tanstack/react-query';
import { formatCount } from '@tidelane/domain/formatCount';
import type { Member, Role } from '@tidelane/domain/model/member';
import { hasPermission } from '@tidelane/domain/permissions';
import { compact } from 'es-toolkit';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../store/routes';
import { getErrorMessage, useCommands } from '../../store/useCommands';
import { useDocuments } from '../../store/useDocuments';
import { useUserId } from '../../store/useSession';
import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/IconTile';
import { InlineNotice } from '../../ui/InlineNotice';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { showToast } from '../../ui/showToast';
import { selectAssignedTasks } from '../assignees/assigneeSelectors';
import { RemoveMemberButton } from './RemoveMemberButton';
import { RoleOptions } from './RoleOptions';

interface MemberSheetProps {
  member: Member;
  onClose(): void;
}

/** Lets an admin change a member's role or remove them. Mount it to open it. */
export function MemberSheet({ member, onClose }: MemberSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const { execute } = useCommands();
  const isSelf = useUserId() === member.id;
  const openCount = useDocuments(tables => selectAssignedTasks(tables, member.id).length);
  const [chosenRole, setChosenRole] = useState<Role>();
  const role = chosenRole ?? member.role;
  const warning = describeConsequences(role, isSelf, openCount);

  const roleChange = useMutation({
    mutationFn: () => execute('member.set_role', { user_id: member.id, role }),
    onSuccess() {
      onClose();
      showToast({ message: 'Role changed' });
    },
  });

  function chooseRole(nextRole: Role): void {
    roleChange.reset();
    setChosenRole(nextRole);
  }

  return (
    <Sheet
      visible
      title={member.display_name}
      subtitle={member.email}
      onClose={onClose}
      footer={
        <>
          {roleChange.isError && (
            <InlineNotice tone="danger" message={getErrorMessage(roleChange.error)} />
          )}
          {!roleChange.isError && warning !== '' && (
            <InlineNotice tone="warning" message={warning} />
          )}
          <Button
            label="Save role"
            disabled={role === member.role}
            isLoading={roleChange.isPending}
            onPress={roleChange.mutate}
          />
        </>
      }
    >
      <RoleOptions value={role} onChange={chooseRole} />
      <View>
        {openCount > 0 && (
          <ListRow
            title={formatCount(openCount, 'open task')}
            subtitle="See them or hand them over"
            leading={<IconTile icon={ListChecks} />}
            onPress={() => navigation.navigate('Person', { userId: member.id })}
          />
        )}
        <RemoveMemberButton member={member} />
      </View>
    </Sheet>
  );
}

/** Returns what a member with `openCount` open tasks loses under `role`, or an empty string. */
function describeConsequences(role: Role, isSelf: boolean, openCount: number): string {
  const losesOwnAdminRole = isSelf && !hasPermission(role, 'manage_members');
  const losesTasks = openCount > 0 && !hasPermission(role, 'edit_tasks');
  return compact([
    losesOwnAdminRole && 'Only another admin can make you an admin again.',
    losesTasks &&
      `${isSelf ? 'You' : 'They'} will be taken off ${formatCount(openCount, 'open task')}.`,
  ]).join(' ');
}

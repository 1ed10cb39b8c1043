import type { Member } from '@tidelane/domain/model/member';
import type { ReactElement } from 'react';
import { useDocuments } from '../../store/useDocuments';
import { useUserId } from '../../store/useSession';
import { Avatar } from '../../ui/Avatar';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { getAvatarUser } from '../tasks/getAvatarUser';
import { RolePill } from './RolePill';

interface MemberRowProps {
  member: Member;
  onPress?(): void;
}

/** One person in the member list, with their email and role. */
export function MemberRow({ member, onPress }: MemberRowProps): ReactElement {
  const isSelf = useUserId() === member.id;
  const isOwner = useDocuments(
    tables => tables.workspaces.get(member.workspace_id)?.owner_id === member.id,
  );
  return (
    <ListRow
      title={isSelf ? `${member.display_name} (you)` : member.display_name}
      leading={<Avatar {...getAvatarUser(member)} />}
      trailing={<RolePill role={member.role} />}
      onPress={onPress}
    >
      <Text variant="caption" color="muted" numberOfLines={1}>
        {isOwner ? `Owner · ${member.email}` : member.email}
      </Text>
    </ListRow>
  );
}

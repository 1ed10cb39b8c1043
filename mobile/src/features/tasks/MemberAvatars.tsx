import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useDocuments } from '../../store/useDocuments';
import { AvatarStack } from '../../ui/AvatarStack';
import { getAvatarUser } from './getAvatarUser';

interface MemberAvatarsProps {
  userIds: readonly string[];
  size?: number;
}

/** The avatars of those of `userIds` who are members of the workspace. */
export function MemberAvatars({ userIds, size }: MemberAvatarsProps): ReactElement | null {
  const membersById = useDocuments(tables => tables.members);
  const users = compact(userIds.map(id => membersById.get(id))).map(getAvatarUser);
  return users.length > 0 ? <AvatarStack users={users} size={size} /> : null;
}

import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { Avatar } from '../../ui/Avatar';
import { IconTile } from '../../ui/IconTile';
import { getAvatarUser } from '../tasks/getAvatarUser';
import type { Assignee } from './useTeam';

const AVATAR_SIZES = { small: 28, regular: 40 };

interface AssigneeAvatarProps {
  assignee: Assignee;
  size?: keyof typeof AVATAR_SIZES;
}

/** A member's avatar, or the icon of Unassigned. */
export function AssigneeAvatar({ assignee, size = 'regular' }: AssigneeAvatarProps): ReactElement {
  if (!assignee.member) return <IconTile icon={UserPlus} tone="neutral" size={size} />;
  return <Avatar {...getAvatarUser(assignee.member)} size={AVATAR_SIZES[size]} />;
}

import type { Member } from '@tidelane/domain/model/member';
import type { AvatarUser } from '../../ui/Avatar';

export function getAvatarUser(member: Member): AvatarUser {
  return { userId: member.user_id, name: member.display_name, photoUrl: member.avatar_url };
}

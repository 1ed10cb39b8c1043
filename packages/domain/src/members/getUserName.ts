import type { Member } from '../model/member';
import type { Workspace } from '../model/workspace';

export const DELETED_USER_NAME = 'Deleted user';

/** Names a member, a former member or a deleted account. Other documents store only user ids. */
export function getUserName(
  userId: string,
  membersById: ReadonlyMap<string, Member>,
  workspace: Workspace | undefined,
): string {
  return (
    membersById.get(userId)?.display_name ??
    workspace?.former_member_names[userId] ??
    DELETED_USER_NAME
  );
}

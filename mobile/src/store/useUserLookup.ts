import { getUserName } from '@tidelane/domain/members/getUserName';
import { useCallback } from 'react';
import type { AvatarUser } from '../ui/Avatar';
import { useDocuments } from './useDocuments';
import { useWorkspace } from './useWorkspace';

/** Returns the function that gives the name and photo of any user id found in the workspace. */
export function useUserLookup(): (userId: string) => AvatarUser {
  const workspaceId = useWorkspace().id;
  const workspace = useDocuments(tables => tables.workspaces.get(workspaceId));
  const membersById = useDocuments(tables => tables.members);
  return useCallback(
    userId => ({
      userId,
      name: getUserName(userId, membersById, workspace),
      photoUrl: membersById.get(userId)?.avatar_url,
    }),
    [membersById, workspace],
  );
}

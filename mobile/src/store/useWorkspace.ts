import type { Member } from '@tidelane/domain/model/member';
import { hasPermission, type Permission } from '@tidelane/domain/permissions';
import type { WorkspaceStatus, WorkspaceSync } from '@tidelane/sync/workspace/WorkspaceSync';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useDocuments } from './useDocuments';
import { useMemberships, useSession } from './useSession';

/** Returns the workspace in which the component mounted. Screens remount when it changes. */
export function useWorkspace(): WorkspaceSync {
  const session = useSession();
  const [workspace] = useState(() => session.state.getState().workspace);
  if (!workspace) throw new Error('useWorkspace requires an open workspace');
  return workspace;
}

export function useWorkspaceStatus(): WorkspaceStatus {
  return useStore(useWorkspace().status);
}

/** For components that also render while no workspace is open. */
export function useOpenWorkspaceId(): string | null {
  return useStore(useSession().state, state => state.workspace?.id ?? null);
}

/** Returns the user's own membership of the open workspace. */
export function useMembership(): Member | undefined {
  const workspaceId = useOpenWorkspaceId();
  return useMemberships()?.find(membership => membership.workspace_id === workspaceId);
}

/** With `projectId`, it is also false while that project is archived and so read-only. */
export function usePermission(permission: Permission, projectId?: string): boolean {
  const role = useMembership()?.role;
  const isArchived = useDocuments(
    tables => tables.projects.get(projectId ?? '')?.archived === true,
  );
  return hasPermission(role, permission) && !isArchived;
}

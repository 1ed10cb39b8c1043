import type { LinkTarget } from '@tidelane/domain/links';
import { pick } from 'es-toolkit';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAppNavigation } from '../../store/routes';
import { useMemberships, useSession } from '../../store/useSession';
import { showToast } from '../../ui/showToast';
import { clearPendingLink, useLinkStore } from './linkStore';

const NO_ACCESS_MESSAGE = 'That workspace was deleted, or you are not a member of it.';
const OFFLINE_MESSAGE = 'That workspace is not on this device. Try again when you are online.';

/** Opens the pending link. Opening its workspace remounts this component, which then navigates. */
export function LinkHandler(): null {
  const navigation = useAppNavigation();
  const session = useSession();
  const memberships = useMemberships();
  const { workspace, isOnline, isLinkUp } = useStore(session.state);
  const target = useLinkStore(state => state.pendingTarget);

  useEffect(() => {
    if (!target) return;
    if (target.kind === 'workspaces' || target.workspaceId === workspace?.id) {
      clearPendingLink();
      navigateToTarget(navigation, target);
    } else if (memberships?.some(({ workspace_id }) => workspace_id === target.workspaceId)) {
      session.openWorkspace(target.workspaceId);
    } else if (isLinkUp || !isOnline) {
      // Until the server has answered, the saved memberships may lack a new one.
      clearPendingLink();
      showToast({ message: isOnline ? NO_ACCESS_MESSAGE : OFFLINE_MESSAGE });
    }
  }, [navigation, session, memberships, workspace, isOnline, isLinkUp, target]);

  return null;
}

function navigateToTarget(
  navigation: ReturnType<typeof useAppNavigation>,
  target: LinkTarget,
): void {
  switch (target.kind) {
    case 'workspaces':
      return navigation.navigate('Workspaces', undefined, { pop: true });
    case 'myWork':
      return navigation.navigate('Tabs', { screen: 'MyWork' }, { pop: true });
    case 'board':
      return navigation.navigate('Board', { projectId: target.projectId });
    case 'task':
      return navigation.navigate('Task', pick(target, ['projectId', 'taskId', 'section']));
  }
}

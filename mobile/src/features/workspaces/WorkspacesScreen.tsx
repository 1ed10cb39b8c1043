import Layers from 'lucide-react-native/icons/layers';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { ScreenProps } from '../../store/routes';
import { sortByName } from '../../store/selectors';
import { useMemberships, useSession } from '../../store/useSession';
import { useOpenWorkspaceId } from '../../store/useWorkspace';
import { EmptyState } from '../../ui/EmptyState';
import { FormScrollView } from '../../ui/FormScrollView';
import { IconButton } from '../../ui/IconButton';
import { InlineNotice } from '../../ui/InlineNotice';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ReceivedInvitations } from '../members/ReceivedInvitations';
import { NotificationBell } from '../notifications/NotificationBell';
import { LoadingState } from '../shell/LoadingState';
import { NewWorkspaceCard } from './NewWorkspaceCard';
import { WorkspaceCard } from './WorkspaceCard';

/** The user's invitations and workspaces, and the field that creates another. */
export function WorkspacesScreen({ navigation }: ScreenProps<'Workspaces'>): ReactElement {
  const session = useSession();
  const memberships = useMemberships();
  const openWorkspaceId = useOpenWorkspaceId();
  const lostMembership = useStore(session.state, state => state.lostMembership);

  function openWorkspace(workspaceId: string): void {
    if (workspaceId === openWorkspaceId) navigation.popTo('Tabs', { screen: 'Projects' });
    else session.openWorkspace(workspaceId);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Workspaces"
          subtitle={session.account.email}
          onBack={openWorkspaceId ? navigation.goBack : undefined}
          actions={
            <>
              <NotificationBell />
              <IconButton
                icon={Settings}
                label="Settings"
                onPress={() => navigation.navigate('Settings')}
              />
            </>
          }
        />
      }
    >
      <FormScrollView>
        {lostMembership && (
          <InlineNotice
            tone="info"
            message={`You no longer have access to ${lostMembership.workspace_name}.`}
          />
        )}
        <ReceivedInvitations />
        {memberships === null && <LoadingState rowCount={2} />}
        {memberships?.length === 0 && (
          <View>
            <EmptyState
              icon={Layers}
              title="Create your first workspace"
              message="A workspace holds the projects of one team, or just your own."
            />
          </View>
        )}
        {sortByName(memberships ?? [], membership => membership.workspace_name).map(membership => (
          <WorkspaceCard
            key={membership.workspace_id}
            membership={membership}
            isOpen={membership.workspace_id === openWorkspaceId}
            onOpen={() => openWorkspace(membership.workspace_id)}
          />
        ))}
        {memberships !== null && <NewWorkspaceCard onCreated={openWorkspace} />}
      </FormScrollView>
    </Screen>
  );
}

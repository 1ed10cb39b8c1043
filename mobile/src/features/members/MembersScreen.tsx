import { spacing } from '@tidelane/theme';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../store/routes';
import { useMembership, usePermission, useWorkspaceStatus } from '../../store/useWorkspace';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import { LoadingState } from '../shell/LoadingState';
import { AdminMemberList } from './AdminMemberList';
import { InviteSheet } from './InviteSheet';
import { MemberList } from './MemberList';

/** The workspace's people. Admins also invite, change roles and remove. */
export function MembersScreen({ navigation }: ScreenProps<'Members'>): ReactElement {
  const { isStructureLoaded } = useWorkspaceStatus();
  const workspaceName = useMembership()?.workspace_name;
  const canManage = usePermission('manage_members');
  const [isInviting, setIsInviting] = useState(false);
  const List = canManage ? AdminMemberList : MemberList;

  const inviteButton = canManage && (
    <Button
      label="Invite"
      icon={UserPlus}
      size="small"
      onPress={() => setIsInviting(true)}
      style={styles.inviteButton}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title="Members"
          subtitle={workspaceName}
          onBack={navigation.goBack}
          actions={inviteButton}
        />
      }
    >
      {isStructureLoaded ? (
        <List />
      ) : (
        <ScreenScrollView>
          <LoadingState />
        </ScreenScrollView>
      )}
      {canManage && isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ inviteButton: { marginRight: spacing.md } });

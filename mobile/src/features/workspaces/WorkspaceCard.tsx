import type { Member } from '@tidelane/domain/model/member';
import { hasPermission } from '@tidelane/domain/permissions';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Avatar } from '../../ui/Avatar';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { MenuSheet } from '../../ui/MenuSheet';
import { RolePill } from '../members/RolePill';
import { RenameWorkspaceSheet } from './RenameWorkspaceSheet';
import { useDeleteWorkspace } from './useDeleteWorkspace';

interface WorkspaceCardProps {
  membership: Member;
  isOpen: boolean;
  onOpen(): void;
}

/** One workspace with the user's role in it. Admins get a menu. */
export function WorkspaceCard({ membership, isOpen, onOpen }: WorkspaceCardProps): ReactElement {
  const { workspace_id, workspace_name, role } = membership;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isRenaming, setIsRenaming] = useState(false);
  const deleteWorkspace = useDeleteWorkspace(workspace_id);

  return (
    <Card padding="rows">
      <ListRow
        title={workspace_name}
        subtitle={isOpen ? 'Open now' : undefined}
        leading={<Avatar userId={workspace_id} name={workspace_name} size={44} />}
        trailing={<RolePill role={role} />}
        onPress={onOpen}
        actions={
          hasPermission(role, 'manage_workspace') ? (
            <IconButton
              icon={Ellipsis}
              color="muted"
              label={`Options for ${workspace_name}`}
              onPress={() => setIsMenuOpen(true)}
            />
          ) : undefined
        }
      />
      <MenuSheet
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={workspace_name}
        items={[
          { label: 'Rename workspace', icon: Pencil, onPress: () => setIsRenaming(true) },
          { label: 'Delete workspace', icon: Trash, isDestructive: true, onPress: deleteWorkspace },
        ]}
      />
      {isRenaming && (
        <RenameWorkspaceSheet membership={membership} onClose={() => setIsRenaming(false)} />
      )}
    </Card>
  );
}

import type { Project } from '@tidelane/domain/model/project';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { usePermission } from '../../store/useWorkspace';
import { IconButton } from '../../ui/IconButton';
import { MenuSheet, type MenuItem } from '../../ui/MenuSheet';
import { EditProjectSheet } from './EditProjectSheet';
import { useProjectActions } from './useProjectActions';

interface ProjectMenuButtonProps {
  project: Project;
  /** Listed before the admin's items. */
  items?: MenuItem[];
}

/** Opens a project's menu, where admins edit, archive, restore and delete it. */
export function ProjectMenuButton({ project, items = [] }: ProjectMenuButtonProps): ReactElement {
  const canManage = usePermission('manage_projects');
  const { archiveProject, restoreProject, deleteProject } = useProjectActions(project);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isEditing, setIsEditing] = useState(false);

  const adminItems: MenuItem[] = [
    ...(project.archived
      ? [{ label: 'Restore project', icon: ArchiveRestore, onPress: restoreProject }]
      : [
          { label: 'Edit project', icon: Pencil, onPress: (): void => setIsEditing(true) },
          { label: 'Archive project', icon: Archive, onPress: archiveProject },
        ]),
    { label: 'Delete project', icon: Trash, isDestructive: true, onPress: deleteProject },
  ];

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={`Options for ${project.name}`}
        onPress={() => setIsMenuOpen(true)}
      />
      <MenuSheet
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={project.name}
        items={canManage ? [...items, ...adminItems] : items}
      />
      {isEditing && <EditProjectSheet project={project} onClose={() => setIsEditing(false)} />}
    </>
  );
}

import type { Project } from '@tidelane/domain/model/project';
import { compact } from 'es-toolkit';
import Archive from 'lucide-react-native/icons/archive';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Download from 'lucide-react-native/icons/download';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../store/routes';
import { usePermission } from '../../store/useWorkspace';
import type { MenuItem } from '../../ui/MenuSheet';
import { useProjectExport } from '../exporting/useProjectExport';
import { ProjectMenuButton } from '../projects/ProjectMenuButton';
import { startSelection } from '../selection/selectionStore';

interface BoardMenuButtonProps {
  project: Project;
}

/** The project's menu, with the items that only its board offers. */
export function BoardMenuButton({ project }: BoardMenuButtonProps): ReactElement {
  const navigation = useAppNavigation();
  const canEdit = usePermission('edit_tasks', project.id);
  const exportProject = useProjectExport(project.id);
  const params = { projectId: project.id };

  const items = compact<MenuItem | false>([
    canEdit && { label: 'Select cards', icon: ListChecks, onPress: () => startSelection() },
    {
      label: 'Archived tasks',
      icon: Archive,
      onPress: () => navigation.navigate('Archive', params),
    },
    {
      label: 'Action plan',
      icon: ClipboardList,
      onPress: () => navigation.navigate('ActionPlan', params),
    },
    { label: 'Export as CSV', icon: Download, onPress: exportProject },
  ]);
  return <ProjectMenuButton project={project} items={items} />;
}

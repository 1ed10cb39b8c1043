import { isImportUnfinished } from '@tidelane/domain/importing/importProgress';
import { partition } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { selectProjects } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';
import { usePermission, useWorkspaceStatus } from '../../store/useWorkspace';
import { Screen } from '../../ui/Screen';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import { LoadingState } from '../shell/LoadingState';
import { WorkspaceHeader } from '../shell/WorkspaceHeader';
import { NewProjectSheet } from './NewProjectSheet';
import { NoProjects } from './NoProjects';
import { ProjectList } from './ProjectList';

/** The workspace's first tab: what is due, and every project with its progress. */
export function ProjectsScreen(): ReactElement {
  const { isStructureLoaded } = useWorkspaceStatus();
  const projects = useDocuments(selectProjects);
  const [archivedProjects, activeProjects] = partition(
    projects,
    project => project.archived && !isImportUnfinished(project),
  );
  const [isCreating, setIsCreating] = useState(false);
  const createAction = usePermission('manage_projects')
    ? { label: 'New project', icon: Plus, onPress: (): void => setIsCreating(true) }
    : undefined;

  return (
    <Screen header={<WorkspaceHeader />}>
      {isStructureLoaded && projects.length > 0 ? (
        <ProjectList
          activeProjects={activeProjects}
          archivedProjects={archivedProjects}
          createAction={createAction}
        />
      ) : (
        <ScreenScrollView>
          {isStructureLoaded ? <NoProjects createAction={createAction} /> : <LoadingState />}
        </ScreenScrollView>
      )}
      {isCreating && <NewProjectSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}

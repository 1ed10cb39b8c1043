import Trash from 'lucide-react-native/icons/trash';
import { useEffect, type ReactElement } from 'react';
import type { ScreenProps } from '../../store/routes';
import { useDocuments } from '../../store/useDocuments';
import { useIsOnline } from '../../store/useSession';
import { useWorkspace, useWorkspaceStatus } from '../../store/useWorkspace';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { LoadingState } from '../shell/LoadingState';
import { ProjectBoard } from './ProjectBoard';

/** A project's board, or the reason why it cannot be shown. */
export function BoardScreen({ navigation, route }: ScreenProps<'Board'>): ReactElement {
  const { projectId } = route.params;
  const workspace = useWorkspace();
  const { isStructureLoaded } = useWorkspaceStatus();
  const isOnline = useIsOnline();
  const project = useDocuments(tables => tables.projects.get(projectId));

  useEffect(() => workspace.prioritizeProject(projectId), [workspace, projectId]);

  if (isStructureLoaded && project && !project.deleted) {
    return <ProjectBoard key={projectId} project={project} />;
  }
  return (
    <Screen header={<ScreenHeader title="Board" onBack={navigation.goBack} />}>
      {isStructureLoaded && isOnline ? (
        <EmptyState
          icon={Trash}
          tone="neutral"
          title="This project was deleted"
          message="An admin removed it, with its tasks."
          action={{ label: 'Back to projects', onPress: navigation.popToTop }}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

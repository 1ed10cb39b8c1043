import type { Project } from '@tidelane/domain/model/project';
import { useServices } from '../../services/AppServices';
import { showErrorToast, useCommands } from '../../store/useCommands';
import { confirmAction } from '../../ui/confirmAction';
import { showToast } from '../../ui/showToast';
import { describeLoggedTimeLoss } from '../time/describeLoggedTimeLoss';

interface ProjectActions {
  archiveProject(): void;
  restoreProject(): void;
  /** Asks first, and states the hours that go with the project. */
  deleteProject(): void;
}

export function useProjectActions(project: Project): ProjectActions {
  const { firebase } = useServices();
  const { dispatch, execute } = useCommands();
  const project_id = project.id;

  function restoreProject(): void {
    dispatch('project.set_archived', { project_id, archived: false });
  }

  function archiveProject(): void {
    if (!dispatch('project.set_archived', { project_id, archived: true })) return;
    showToast({ message: 'Project archived', action: { label: 'Undo', onPress: restoreProject } });
  }

  async function deleteProject(): Promise<void> {
    const timeLoss = await describeLoggedTimeLoss(firebase, {
      workspaceId: project.workspace_id,
      projectId: project_id,
    });
    const isConfirmed = await confirmAction({
      title: `Delete ${project.name}?`,
      message: `Its tasks, comments and files will be deleted for everyone. ${timeLoss} To keep them, archive the project instead.`,
      confirmLabel: 'Delete project',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await execute('project.delete', { project_id });
    showToast({ message: 'Project deleted' });
  }

  return {
    archiveProject,
    restoreProject,
    deleteProject: () => void deleteProject().catch(showErrorToast),
  };
}

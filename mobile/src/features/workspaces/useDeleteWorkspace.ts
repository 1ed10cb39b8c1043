import { requireOwner } from '@tidelane/domain/workspaces/requireWorkspace';
import { fetchDocument } from '@tidelane/sync/remote/fetchDocument';
import { useServices } from '../../services/AppServices';
import { showErrorToast, useCommands } from '../../store/useCommands';
import { useSession } from '../../store/useSession';
import { confirmAction } from '../../ui/confirmAction';
import { showToast } from '../../ui/showToast';
import { describeLoggedTimeLoss } from '../time/describeLoggedTimeLoss';

/** Returns the action that deletes a workspace after a confirmation that states its hours. */
export function useDeleteWorkspace(workspaceId: string): () => void {
  const { firebase } = useServices();
  const session = useSession();
  const { execute } = useCommands();

  async function deleteWorkspace(): Promise<void> {
    const workspace = await fetchDocument(firebase.firestore, 'workspaces', { id: workspaceId });
    if (!workspace) return;
    requireOwner(workspace, session.account.id);
    const timeLoss = await describeLoggedTimeLoss(firebase, { workspaceId });
    const isConfirmed = await confirmAction({
      title: `Delete ${workspace.name}?`,
      message: `All of its projects, tasks and files will be deleted for everyone. ${timeLoss} This cannot be undone.`,
      confirmLabel: 'Delete workspace',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await execute('workspace.delete', {}, { workspaceId });
    showToast({ message: 'Workspace deleted' });
  }

  return () => void deleteWorkspace().catch(showErrorToast);
}

import { useDocuments } from '../../store/useDocuments';
import { usePermission } from '../../store/useWorkspace';
import { selectIsSoloWorkspace } from '../assignees/assigneeSelectors';

/** Whether the user may reassign tasks, and the workspace has a second person to take them. */
export function useCanHandOver(): boolean {
  const canEdit = usePermission('edit_tasks');
  const isSolo = useDocuments(selectIsSoloWorkspace);
  return canEdit && !isSolo;
}

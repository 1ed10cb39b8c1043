import type { OwnerWrite } from '@tidelane/sync/ownerWrites/OwnerWrite';
import { useIsConnected } from '../../store/useIsConnected';
import { useSession } from '../../store/useSession';
import { useWorkspace } from '../../store/useWorkspace';
import type { ParsedView } from './useSavedViews';

interface ViewWriter {
  /** While false, the promises below stay pending. */
  isConnected: boolean;
  saveView(view: ParsedView): Promise<void>;
  deleteView(view: ParsedView): Promise<void>;
}

/** Writes the user's views of a project directly, since they belong to that user alone. */
export function useViewWriter(projectId: string): ViewWriter {
  const { account, ownerWrites } = useSession();
  const isConnected = useIsConnected();
  const scope = {
    user_id: account.id,
    workspace_id: useWorkspace().id,
    project_id: projectId,
  };

  function addWrite(
    kind: OwnerWrite['kind'],
    id: string,
    fields: OwnerWrite['fields'],
  ): Promise<void> {
    const key = { user_id: account.id, id };
    return ownerWrites.addWrites([{ kind, collection: 'views', key, fields }]);
  }

  return {
    isConnected,
    saveView: view => addWrite('set', view.id, { ...scope, ...view }),
    deleteView: view => addWrite('delete', view.id, {}),
  };
}

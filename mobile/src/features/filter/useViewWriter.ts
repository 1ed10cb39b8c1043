import { getDocumentPath } from '@tidelane/domain/data/paths';
import { deleteDoc, doc, setDoc, type DocumentReference } from 'firebase/firestore';
import { useServices } from '../../services/AppServices';
import { useIsConnected } from '../../store/useIsConnected';
import { useUserId } from '../../store/useSession';
import { useWorkspace } from '../../store/useWorkspace';
import type { ParsedView } from './useSavedViews';

interface ViewWriter {
  /** Write only while true: Firestore holds an offline write in memory and loses it on exit. */
  isConnected: boolean;
  saveView(view: ParsedView): Promise<void>;
  deleteView(view: ParsedView): Promise<void>;
}

/** Writes the user's views of a project directly, since they belong to that user alone. */
export function useViewWriter(projectId: string): ViewWriter {
  const { firestore } = useServices().firebase;
  const isConnected = useIsConnected();
  const scope = {
    user_id: useUserId(),
    workspace_id: useWorkspace().id,
    project_id: projectId,
  };

  function getReference(id: string): DocumentReference {
    return doc(firestore, getDocumentPath('views', { ...scope, id }));
  }

  return {
    isConnected,
    saveView: view => setDoc(getReference(view.id), { ...scope, ...view }),
    deleteView: view => deleteDoc(getReference(view.id)),
  };
}

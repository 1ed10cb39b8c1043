import { useMutation } from '@tanstack/react-query';
import type { ExportContext, ExportFile } from '@tidelane/domain/exporting/ExportFile';
import { getUserName } from '@tidelane/domain/members/getUserName';
import type { Tables } from '@tidelane/sync/DocumentStore';
import { fetchAllDocuments } from '@tidelane/sync/remote/QueryPager';
import { waitForState } from '@tidelane/sync/waitForState';
import { useServices } from '../../services/AppServices';
import { useIsOnline, useSession } from '../../store/useSession';
import { useWorkspace } from '../../store/useWorkspace';
import { dismissToast, showToast } from '../../ui/showToast';

const LOAD_TIMEOUT_MS = 30_000;

export interface ExportTables extends Tables {
  getUserName(userId: string): string;
}

interface Export {
  startExport(): void;
  isExporting: boolean;
}

/** Hands the file, if any, that `createFile` makes from the server's data to the share sheet. */
export function useExport(
  createFile: (context: ExportContext, tables: ExportTables) => Promise<ExportFile | null>,
): Export {
  const { firebase, device } = useServices();
  const { commands, documents } = useSession();
  const { id: workspaceId, status } = useWorkspace();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useMutation({
    mutationFn: shareFile,
    onError: () => showToast({ message: 'Could not export. Check your connection and try again.' }),
  });

  async function shareFile(): Promise<void> {
    showToast({ message: 'Preparing your export…' });
    await commands.waitUntilSent();
    // `createFile` takes the workspace and the names of members and labels from the local copy.
    await waitForState(status, state => state.isStructureLoaded, LOAD_TIMEOUT_MS);
    const context: ExportContext = {
      now: Date.now(),
      fetchAll: query => fetchAllDocuments(firebase.firestore, query),
    };
    const tables = documents.tables.getState();
    const workspace = tables.workspaces.get(workspaceId);
    const file = await createFile(context, {
      ...tables,
      getUserName: userId => getUserName(userId, tables.members, workspace),
    });
    if (!file) return;
    dismissToast();
    await device.sharing.shareTextFile(file);
  }

  function startExport(): void {
    if (!isOnline)
      showToast({ message: 'Exporting needs a connection. Try again when you are online.' });
    else if (!isPending) mutate();
  }

  return { startExport, isExporting: isPending };
}

import { useMutation } from '@tanstack/react-query';
import type { ExportContext, ExportFile } from '@tidelane/domain/exporting/ExportFile';
import type { Tables } from '@tidelane/sync/DocumentStore';
import { fetchAllDocuments } from '@tidelane/sync/remote/QueryPager';
import { useServices } from '../../services/AppServices';
import { useIsOnline, useSession } from '../../store/useSession';
import { dismissToast, showToast } from '../../ui/showToast';

interface Export {
  startExport(): void;
  isExporting: boolean;
}

/** Hands the file that `createFile` makes from the server's data to the share sheet. */
export function useExport(
  createFile: (context: ExportContext, tables: Tables) => Promise<ExportFile>,
): Export {
  const { firebase, device } = useServices();
  const { commands, documents } = useSession();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useMutation({
    mutationFn: shareFile,
    onError: () => showToast({ message: 'Could not export. Check your connection and try again.' }),
  });

  async function shareFile(): Promise<void> {
    showToast({ message: 'Preparing your export…' });
    await commands.waitUntilSent();
    const context: ExportContext = {
      now: Date.now(),
      fetchAll: query => fetchAllDocuments(firebase.firestore, query),
    };
    const file = await createFile(context, documents.tables.getState());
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

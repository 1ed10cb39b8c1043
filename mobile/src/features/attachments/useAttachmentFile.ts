import { skipToken, useQuery } from '@tanstack/react-query';
import type { Attachment } from '@tidelane/domain/model/attachment';
import { useState } from 'react';
import { useServices } from '../../services/AppServices';
import type { RemoteFile } from '../../services/Sharing';
import { useIsOnline } from '../../store/useSession';
import { showToast } from '../../ui/showToast';

/** A store may sign its URLs for a limited time. */
const URL_STALE_TIME_MS = 60_000;

export interface AttachmentFile {
  /** Undefined while it loads and while the file is unavailable. */
  url: string | undefined;
  /** Why the file is unavailable, for the user. */
  errorMessage: string | undefined;
  reportImageError(): void;
  reloadFile(): void;
  openFile(): Promise<void>;
  shareFile(): Promise<void>;
}

/** Resolves the content of `attachment` in the file store, and hands it to other apps. */
export function useAttachmentFile({ storage_key, file_name, mime }: Attachment): AttachmentFile {
  const { fileStore, device } = useServices();
  const isOnline = useIsOnline();
  const [hasImageError, setHasImageError] = useState(false);
  const request = useQuery({
    queryKey: ['fileUrl', storage_key],
    queryFn: fileStore ? () => fileStore.getUrl(storage_key) : skipToken,
    staleTime: URL_STALE_TIME_MS,
    retry: false,
  });
  const isUnavailable = request.isError || hasImageError;
  const unavailableMessage = isOnline
    ? 'Could not load this file'
    : 'Attachments need a connection';

  function reloadFile(): void {
    setHasImageError(false);
    void request.refetch();
  }

  async function exportFile(
    send: (file: RemoteFile) => Promise<void>,
    failureMessage: string,
  ): Promise<void> {
    const { data: url, isSuccess } = await request.refetch();
    if (!isSuccess) return showToast({ message: unavailableMessage });
    await send({ url, name: file_name, mime }).catch(() =>
      showToast({ message: isOnline ? failureMessage : unavailableMessage }),
    );
  }

  return {
    url: isUnavailable ? undefined : request.data,
    errorMessage: isUnavailable ? unavailableMessage : undefined,
    reportImageError: () => setHasImageError(true),
    reloadFile,
    openFile: () =>
      exportFile(device.sharing.openRemoteFile, 'Could not open this file. Try Share instead.'),
    shareFile: () =>
      exportFile(device.sharing.shareRemoteFile, 'Could not share this file. Try again.'),
  };
}

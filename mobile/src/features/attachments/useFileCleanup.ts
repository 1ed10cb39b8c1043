import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useServices } from '../../services/AppServices';
import { useIsConnected } from '../../store/useIsConnected';
import { useOnForeground } from '../../store/useOnForeground';
import { useSession } from '../../store/useSession';
import { useStableCallback } from '../../ui/useStableCallback';
import { getSessionFiles } from './getSessionFiles';

/** Removes the files that no attachment names. Mount it once per session. */
export function useFileCleanup(): void {
  const session = useSession();
  const { firebase, fileStore } = useServices();
  const isConnected = useIsConnected();
  const cleaner = fileStore && getSessionFiles(session, firebase.firestore, fileStore).cleaner;

  const sweepFiles = useStableCallback(() => {
    if (isConnected) cleaner?.sweepFiles().catch(noop);
  });
  useOnForeground(sweepFiles);
  useEffect(() => sweepFiles(), [isConnected, sweepFiles]);
}

import { useEffect } from 'react';
import { useServices } from '../../services/AppServices';
import { useSession } from '../../store/useSession';
import { subscribeToFileCleanup } from './fileCleanup';

/** Removes the files that no attachment names any more. Mount it once per session. */
export function useFileCleanup(): void {
  const session = useSession();
  const { fileStore } = useServices();
  useEffect(() => fileStore && subscribeToFileCleanup(session, fileStore), [session, fileStore]);
}

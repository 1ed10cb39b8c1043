import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useServices } from '../../services/AppServices';
import { useDocuments } from '../../store/useDocuments';
import { useIsConnected } from '../../store/useIsConnected';
import { useUserId } from '../../store/useSession';

const CHECK_INTERVAL_MS = 3_000;

/**
 * Ends the session of an account that was deleted elsewhere, whose token stays valid for an hour.
 * The profile goes first. Once the Auth user has gone too, `reload` signs it out.
 */
export function useDeletionCheck(): void {
  const { auth } = useServices().firebase;
  const userId = useUserId();
  const isConnected = useIsConnected();
  const hasProfile = useDocuments(tables => tables.users.has(userId));

  useEffect(() => {
    if (hasProfile || !isConnected) return;
    const timer = setInterval(() => auth.currentUser?.reload().catch(noop), CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [auth, hasProfile, isConnected]);
}

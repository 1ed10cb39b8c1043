import { useStore } from 'zustand';
import { useSession } from './useSession';

/** Whether a direct write reaches Firestore. It holds other writes in memory, until the app exits. */
export function useIsConnected(): boolean {
  return useStore(useSession().state, state => state.isOnline && state.isLinkUp);
}

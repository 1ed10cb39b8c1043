import { useStore } from 'zustand';
import { useSession } from './useSession';

/** Whether the device has a network and Firestore's listeners are connected. */
export function useIsConnected(): boolean {
  return useStore(useSession().state, state => state.isOnline && state.isLinkUp);
}

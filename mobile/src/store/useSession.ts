import type { Member } from '@tidelane/domain/model/member';
import type { Session } from '@tidelane/sync/Session';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useSessionStore } from './sessionStore';

/** Returns the session in which the component mounted. Screens remount when the user changes. */
export function useSession(): Session {
  const [session] = useState(() => useSessionStore.getState().session);
  if (!session) throw new Error('useSession requires a signed-in user');
  return session;
}

export function useUserId(): string {
  return useSession().account.id;
}

export function useIsOnline(): boolean {
  return useStore(useSession().state, state => state.isOnline);
}

/** Returns the user's memberships in all workspaces, or null while they load. */
export function useMemberships(): Member[] | null {
  return useStore(useSession().memberships.store, state => state.memberships);
}

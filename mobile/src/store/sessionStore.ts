import NetInfo from '@react-native-community/netinfo';
import type { FirebaseClient } from '@tidelane/sync/firebaseClient';
import { createTransport } from '@tidelane/sync/remote/CommandClient';
import { Session } from '@tidelane/sync/Session';
import { listUserIds, removeUserData } from '@tidelane/sync/storage/KeyValueStorage';
import { noop } from 'es-toolkit';
import { onAuthStateChanged, type User } from 'firebase/auth';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { deviceStorage } from './deviceStorage';
import { queryClient } from './queryClient';
import { loadSavedValues, unloadSavedValues } from './savedValues';

/** Present from a sign-in until the user signs out, so it outlasts a session that the server ends. */
const SESSION_MARKER_KEY = 'has_session';

interface SessionStoreState {
  status: 'starting' | 'signedOut' | 'signedIn' | 'storageError';
  session: Session | null;
  /** True when the server ended the last session, and not the user. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionStoreState>(() => ({
  status: 'starting',
  session: null,
  hasExpired: false,
}));

/** Runs one `Session` for each signed-in user in turn. Returns the function that stops it all. */
export function followAuthState(firebase: FirebaseClient): () => void {
  let stopSession: (() => void) | undefined;
  const unsubscribe = onAuthStateChanged(firebase.auth, user => {
    stopSession?.();
    stopSession = user ? startSession(firebase, user) : undefined;
    if (!user) void markSignedOut();
  });
  return () => {
    unsubscribe();
    stopSession?.();
  };
}

/** Erases the user's data from the device, the outbox included, then runs `endAuthSession`. */
export async function endSession(
  session: Session,
  endAuthSession: () => Promise<void>,
): Promise<void> {
  // When the server has ended the session already, no later Auth change would end `starting`.
  if (useSessionStore.getState().session) useSessionStore.setState({ status: 'starting' });
  unloadSavedValues();
  try {
    await session.eraseDeviceData();
    await deviceStorage.removeItem(SESSION_MARKER_KEY);
  } finally {
    await endAuthSession();
  }
}

/** Erases the data that was kept for a user whose session the server ended, the outbox included. */
export async function eraseEndedSession(userId: string): Promise<void> {
  await removeUserData(deviceStorage, userId);
  if ((await listUserIds(deviceStorage)).length > 0) return;
  await deviceStorage.removeItem(SESSION_MARKER_KEY);
  useSessionStore.setState({ hasExpired: false });
}

async function markSignedOut(): Promise<void> {
  useSessionStore.setState({ status: 'signedOut', session: null });
  const marker = await deviceStorage.getItem(SESSION_MARKER_KEY).catch(() => null);
  useSessionStore.setState({ hasExpired: marker !== null });
}

function startSession({ firestore, functions }: FirebaseClient, user: User): () => void {
  const session = new Session({
    account: { id: user.uid, email: user.email ?? '', isEmailVerified: user.emailVerified },
    firestore,
    transport: createTransport(functions),
    storage: deviceStorage,
    getTime: () => Date.now(),
  });
  deviceStorage.setItem(SESSION_MARKER_KEY, 'true').catch(noop);
  let isActive = true;
  let stopNetInfo: (() => void) | undefined;
  const appStateSubscription = AppState.addEventListener('change', () => void session.flushSaves());

  Promise.all([session.start(), loadSavedValues(user.uid)]).then(
    () => {
      if (!isActive) return;
      stopNetInfo = NetInfo.addEventListener(state =>
        session.setOnline(state.isConnected !== false),
      );
      useSessionStore.setState({ status: 'signedIn', session, hasExpired: false });
    },
    () => useSessionStore.setState({ status: 'storageError' }),
  );

  return () => {
    isActive = false;
    stopNetInfo?.();
    appStateSubscription.remove();
    session.stop();
    queryClient.clear();
  };
}

// Firestore's own link shows whether the server is reachable, so NetInfo needs no probe request.
NetInfo.configure({ reachabilityShouldRun: () => false });

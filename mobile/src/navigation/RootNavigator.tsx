import { useEffect, useState, type ReactElement } from 'react';
import { useDeletedAccountCleanup } from '../features/auth/useDeletedAccountCleanup';
import { useServices } from '../services/AppServices';
import { followAuthState, useSessionStore } from '../store/sessionStore';
import { ErrorState } from '../ui/ErrorState';
import { Screen } from '../ui/Screen';
import { AUTH_SCREENS } from './screens';
import { SignedInNavigator } from './SignedInNavigator';
import { StackNavigator } from './StackNavigator';

/** Chooses between the signed-out and the signed-in screens. */
export function RootNavigator(): ReactElement {
  const { firebase, device } = useServices();
  const status = useSessionStore(state => state.status);
  const userId = useSessionStore(state => state.session?.account.id);
  const [attemptCount, setAttemptCount] = useState(0);

  useDeletedAccountCleanup();
  useEffect(() => followAuthState(firebase), [firebase, attemptCount]);
  useEffect(() => {
    if (status !== 'starting') device.hideSplashScreen();
  }, [device, status]);

  switch (status) {
    case 'starting':
      return <Screen>{null}</Screen>;
    case 'signedOut':
      return <StackNavigator screens={AUTH_SCREENS} />;
    case 'signedIn':
      return <SignedInNavigator key={userId} />;
    case 'storageError':
      return (
        <Screen>
          <ErrorState
            title="Could not read this device's storage"
            message="Your unsent changes are still there. Free up some space, then try again."
            onRetry={() => setAttemptCount(count => count + 1)}
          />
        </Screen>
      );
  }
}

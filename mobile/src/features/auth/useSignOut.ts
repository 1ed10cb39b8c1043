import { formatCount } from '@tidelane/domain/formatCount';
import { signOut } from 'firebase/auth';
import { useServices } from '../../services/AppServices';
import { useSession } from '../../store/useSession';
import { confirmAction } from '../../ui/confirmAction';
import { useEndSession } from './useEndSession';

/** Returns the sign-out action, which asks first when changes have not reached the server. */
export function useSignOut(): () => Promise<void> {
  const { firebase } = useServices();
  const session = useSession();
  const endSession = useEndSession();

  return async () => {
    const { entries } = session.outbox.store.getState();
    // The user did not make `profile.create`, and the next sign-in queues it again.
    const unsentCount = entries.filter(({ command }) => command.type !== 'profile.create').length;
    if (unsentCount > 0) {
      const isConfirmed = await confirmAction({
        title: 'Sign out and lose changes?',
        message: `This device has ${formatCount(unsentCount, 'unsent change')}. Signing out discards what is not sent.`,
        confirmLabel: 'Sign out',
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    await endSession(() => signOut(firebase.auth));
  };
}

import { formatCount } from '@tidelane/domain/formatCount';
import { noop } from 'es-toolkit';
import { signOut } from 'firebase/auth';
import { useServices } from '../../services/AppServices';
import { endSession } from '../../store/sessionStore';
import { useSession } from '../../store/useSession';
import { confirmAction } from '../../ui/confirmAction';

/** Returns the sign-out action, which asks first when changes have not reached the server. */
export function useSignOut(): () => Promise<void> {
  const { firebase, device } = useServices();
  const session = useSession();

  return async () => {
    const unsentCount = session.outbox.store.getState().entries.length;
    if (unsentCount > 0) {
      const isConfirmed = await confirmAction({
        title: 'Sign out and lose changes?',
        message: `This device has ${formatCount(unsentCount, 'unsent change')}. Signing out discards what is not sent.`,
        confirmLabel: 'Sign out',
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    device.googleSignIn.signOut().catch(noop);
    await endSession(session, () => signOut(firebase.auth));
  };
}

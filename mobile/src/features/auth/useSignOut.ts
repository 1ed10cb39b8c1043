import { formatCount } from '@tidelane/domain/formatCount';
import type { Session } from '@tidelane/sync/Session';
import { signOut } from 'firebase/auth';
import { useServices } from '../../services/AppServices';
import { useSession } from '../../store/useSession';
import { confirmAction } from '../../ui/confirmAction';
import { useEndSession } from './useEndSession';

/** Read marks do not count, nor does `profile.create`, which the next sign-in queues again. */
function countUnsentChanges({ outbox, ownerWrites }: Session): number {
  const { entries } = outbox.store.getState();
  const commands = entries.filter(({ command }) => command.type !== 'profile.create');
  const writes = ownerWrites.listPending().filter(write => write.collection !== 'notifications');
  return commands.length + writes.length;
}

/** Returns the sign-out action, which asks first when changes have not reached the server. */
export function useSignOut(): () => Promise<void> {
  const { firebase } = useServices();
  const session = useSession();
  const endSession = useEndSession();

  return async () => {
    const unsentCount = countUnsentChanges(session);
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

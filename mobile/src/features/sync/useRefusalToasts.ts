import { useEffect } from 'react';
import { useSession } from '../../store/useSession';
import { showToast } from '../../ui/showToast';

/** Shows the server's reason when it refuses a queued command. */
export function useRefusalToasts(): void {
  const { commands } = useSession();
  useEffect(
    () =>
      commands.subscribeToOutcomes((_command, outcome) => {
        if (outcome.status === 'refused') showToast({ message: outcome.message });
      }),
    [commands],
  );
}

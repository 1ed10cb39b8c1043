import { isRetryable, type OutboxEntry } from '@tidelane/sync/outbox/OutboxEntry';
import { useSession } from '../../store/useSession';
import { confirmAction } from '../../ui/confirmAction';
import { describeCommand } from './describeCommand';

/** Returns the action that discards entries. It asks first when typed text or a retry is lost. */
export function useDiscardEntries(): (entries: OutboxEntry[]) => Promise<void> {
  const { outbox } = useSession();
  return async entries => {
    const needsConfirmation = entries.some(
      entry => isRetryable(entry) || describeCommand(entry.command).typedText,
    );
    const isConfirmed =
      !needsConfirmation ||
      (await confirmAction({
        title: 'Discard for good?',
        message: 'What you entered is kept nowhere else.',
        confirmLabel: 'Discard',
        isDestructive: true,
      }));
    if (isConfirmed) outbox.discardEntries(entries);
  };
}

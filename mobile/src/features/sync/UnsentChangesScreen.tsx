import { isPending, isRetryable } from '@tidelane/sync/outbox/OutboxEntry';
import { partition } from 'es-toolkit';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../store/routes';
import { useOutbox } from '../../store/useOutbox';
import { Button } from '../../ui/Button';
import { CardList } from '../../ui/CardList';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { UnsentChangeCard } from './UnsentChangeCard';
import { useDiscardEntries } from './useDiscardEntries';

/** Lists the changes that were not saved, then those that are waiting. */
export function UnsentChangesScreen({ navigation }: ScreenProps<'UnsentChanges'>): ReactElement {
  const discardEntries = useDiscardEntries();
  const entries = useOutbox(state => state.entries);
  const [pendingEntries, unsavedEntries] = partition(entries, isPending);
  const refusedEntries = unsavedEntries.filter(entry => !isRetryable(entry));

  return (
    <Screen
      header={
        <ScreenHeader
          title="Unsent changes"
          onBack={navigation.goBack}
          actions={
            refusedEntries.length > 1 && (
              <Button
                variant="ghost"
                size="small"
                label="Discard refused"
                onPress={() => discardEntries(refusedEntries)}
              />
            )
          }
        />
      }
    >
      {entries.length > 0 ? (
        <CardList
          items={[...unsavedEntries, ...pendingEntries]}
          getKey={entry => entry.command.id}
          renderCard={entry => <UnsentChangeCard entry={entry} />}
        />
      ) : (
        <EmptyState
          icon={CloudCheck}
          title="Nothing is waiting"
          message="Changes that you make offline wait here until they sync."
        />
      )}
    </Screen>
  );
}

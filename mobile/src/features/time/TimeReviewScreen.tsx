import { REVIEW_THRESHOLD_HOURS } from '@tidelane/domain/time/entryRules';
import { spacing } from '@tidelane/theme';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../store/routes';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import { Text } from '../../ui/Text';
import { LoadingState } from '../shell/LoadingState';
import { EntryCardList } from './entries/EntryCardList';
import { ReviewActions } from './entries/ReviewActions';
import { useFlaggedEntries } from './useLiveEntries';

/** The workspace's flagged entries, of any date. */
export function TimeReviewScreen({ navigation }: ScreenProps<'TimeReview'>): ReactElement {
  const subtitle = `Longer than ${REVIEW_THRESHOLD_HOURS} hours`;
  return (
    <Screen
      header={
        <ScreenHeader title="Entries to review" subtitle={subtitle} onBack={navigation.goBack} />
      }
    >
      <FlaggedEntries />
    </Screen>
  );
}

function FlaggedEntries(): ReactElement {
  const { entries, isLoading } = useFlaggedEntries();
  if (isLoading) {
    return (
      <ScreenScrollView>
        <LoadingState />
      </ScreenScrollView>
    );
  }
  if (entries.length === 0) {
    return (
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title="Nothing to review"
        message="A timer that was left running shows up here after it stops."
      />
    );
  }
  return (
    <EntryCardList
      entries={entries}
      header={
        <Text variant="caption" color="muted" style={styles.explanation}>
          These count in reports as they are. Each stays here until it is corrected or an admin
          accepts it.
        </Text>
      }
      renderActions={(entry, editEntry) => <ReviewActions entry={entry} onCorrect={editEntry} />}
    />
  );
}

const styles = StyleSheet.create({ explanation: { marginBottom: spacing.md } });

import type { TimeEntry } from '@tidelane/domain/model/timeEntry';
import { formatDuration } from '@tidelane/domain/time/durations';
import { REVIEW_THRESHOLD_HOURS } from '@tidelane/domain/time/entryRules';
import { spacing } from '@tidelane/theme';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../ui/ListRow';
import { Pill } from '../../../ui/Pill';
import { Text } from '../../../ui/Text';
import { TimerPill } from '../TimerPill';
import { useCanChangeEntry } from './useCanChangeEntry';

interface EntryRowProps {
  entry: TimeEntry;
  title: string;
  subtitle: string | undefined;
  leading?: ReactNode;
  actions?: ReactNode;
  /** Called on a tap by a user who may change the entry. */
  onEdit(entry: TimeEntry): void;
}

/** One time entry with its note and flags. A user who cannot open it sees the whole note. */
export function EntryRow({ entry, onEdit, ...rowProps }: EntryRowProps): ReactElement {
  const canChange = useCanChangeEntry(entry);
  const duration =
    entry.ended_at === null ? (
      <TimerPill startedAt={entry.started_at} />
    ) : (
      <Text variant="bodyStrong">{formatDuration(entry.duration_sec)}</Text>
    );
  return (
    <ListRow
      {...rowProps}
      trailing={duration}
      hasChevron={false}
      onPress={canChange ? () => onEdit(entry) : undefined}
    >
      {entry.note !== '' && (
        <Text variant="caption" numberOfLines={canChange ? 2 : undefined}>
          {entry.note}
        </Text>
      )}
      {(entry.needs_review || !entry.billable) && (
        <View style={styles.flags}>
          {entry.needs_review && (
            <Pill
              label={`Over ${REVIEW_THRESHOLD_HOURS} hours`}
              tone="warning"
              icon={TriangleAlert}
            />
          )}
          {!entry.billable && <Pill label="Not billable" />}
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  flags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});

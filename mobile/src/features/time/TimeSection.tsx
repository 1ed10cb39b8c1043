import { queryByTask } from '@tidelane/domain/data/scopeQueries';
import { formatDuration } from '@tidelane/domain/time/durations';
import { sumDurations } from '@tidelane/domain/time/loggedTime';
import { spacing } from '@tidelane/theme';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { LoadingState } from '../shell/LoadingState';
import type { TaskSectionProps } from '../tasks/taskProps';
import { MemberTotals } from './entries/MemberTotals';
import { NewEntrySheet } from './entries/NewEntrySheet';
import { TaskEntries } from './entries/TaskEntries';
import { TaskTimerButton } from './TaskTimerButton';
import { useLiveEntries } from './useLiveEntries';

/** The Time panel of Task detail: totals, the timer, manual entry and past entries. */
export function TimeSection({ task, isReadOnly }: TaskSectionProps): ReactElement {
  const { entries, isLoading } = useLiveEntries(queryByTask('time_entries', task));
  const [isAdding, setIsAdding] = useState(false);
  const loggedEntries = entries.filter(entry => entry.ended_at !== null);
  const hasTotals = !isLoading && loggedEntries.length > 0;
  // A read-only card has no buttons, so a running timer alone would leave it blank.
  const isEmpty = (isReadOnly ? loggedEntries : entries).length === 0;

  return (
    <View style={styles.section}>
      <Card style={styles.summary}>
        <SectionHeader
          title="Time"
          detail={hasTotals ? `${formatDuration(sumDurations(entries))} in total` : undefined}
        />
        {hasTotals && <MemberTotals entries={loggedEntries} />}
        {!isLoading && isEmpty && (
          <Text color="muted">
            {isReadOnly
              ? 'No time has been logged.'
              : 'No time yet. Start the timer, or add time that you already worked.'}
          </Text>
        )}
        {!isReadOnly && (
          <ButtonRow>
            <TaskTimerButton task={task} variant="panel" />
            <Button
              label="Add time"
              icon={Plus}
              variant="secondary"
              onPress={() => setIsAdding(true)}
            />
          </ButtonRow>
        )}
      </Card>
      <TaskEntries entries={entries} />
      {isLoading && <LoadingState rowCount={1} />}
      {isAdding && <NewEntrySheet task={task} onClose={() => setIsAdding(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.lg }, summary: { gap: spacing.md } });

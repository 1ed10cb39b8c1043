import type { Task } from '@tidelane/domain/model/task';
import type { TimeEntry } from '@tidelane/domain/model/timeEntry';
import { formatClockSeconds } from '@tidelane/domain/time/durations';
import { spacing } from '@tidelane/theme';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDocuments } from '../../../store/useDocuments';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { selectRunningTimer } from '../timerSelectors';
import { RunningTimerCard } from './RunningTimerCard';

interface TimerCardProps {
  onPickTask(): void;
  onOpenTask(task: Task): void;
  onEditEntry(entry: TimeEntry): void;
}

/** The top card of My time: the running timer with its actions, or the button that starts one. */
export function TimerCard({ onPickTask, onOpenTask, onEditEntry }: TimerCardProps): ReactElement {
  const timer = useDocuments(selectRunningTimer);
  const task = useDocuments(tables => timer && tables.tasks.get(timer.task_id));
  const entry = useDocuments(tables => timer && tables.time_entries.get(timer.entry_id));

  if (timer) {
    return (
      <RunningTimerCard timer={timer}>
        {task && (
          <Button label="Open task" variant="ghost" size="small" onPress={() => onOpenTask(task)} />
        )}
        {entry && (
          <Button
            label={entry.note ? 'Edit note' : 'Add note'}
            variant="ghost"
            size="small"
            onPress={() => onEditEntry(entry)}
          />
        )}
        <Button label="Switch task" variant="ghost" size="small" onPress={onPickTask} />
      </RunningTimerCard>
    );
  }
  return (
    <Card>
      <Text aria-hidden variant="display" color="muted" align="center" maxFontSizeMultiplier={1.4}>
        {formatClockSeconds(0)}
      </Text>
      <Text color="muted" align="center">
        No timer is running
      </Text>
      <Button label="Start a timer" icon={Play} onPress={onPickTask} style={styles.startButton} />
    </Card>
  );
}

const styles = StyleSheet.create({ startButton: { marginTop: spacing.md } });

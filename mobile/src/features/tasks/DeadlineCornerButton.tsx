import type { Task } from '@tidelane/domain/model/task';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../ui/IconButton';

interface DeadlineCornerButtonProps {
  task: Task;
  onPress(task: Task): void;
}

/** The button that changes a deadline, laid over the top right corner of a `TaskCard`. */
export function DeadlineCornerButton({ task, onPress }: DeadlineCornerButtonProps): ReactElement {
  return (
    <IconButton
      icon={CalendarClock}
      label={`Change the deadline of ${task.title}`}
      color="muted"
      size="md"
      onPress={() => onPress(task)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { position: 'absolute', top: 0, right: 0 } });

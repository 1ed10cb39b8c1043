import type { Task } from '@tidelane/domain/model/task';
import { countByPriority } from '@tidelane/domain/team/load';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../ui/createStyles';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/useTheme';
import { PRIORITY_STYLES } from '../tasks/priorityStyles';

interface LoadBarProps {
  tasks: Task[];
  /** The task count that fills the bar, so that the bars of a team share one scale. */
  maxCount: number;
}

/** Open tasks by priority, as a bar and in words. */
export function LoadBar({ tasks, maxCount }: LoadBarProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const counts = countByPriority(tasks);
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.bar}>
        {counts.map(({ priority, count }) => (
          <View
            key={priority}
            style={{ flex: count, backgroundColor: tones[PRIORITY_STYLES[priority].tone].solid }}
          />
        ))}
        {tasks.length < maxCount && (
          <View style={[styles.track, { flex: maxCount - tasks.length }]} />
        )}
      </View>
      <Text variant="micro" color="muted">
        {counts.map(({ priority, count }) => `${count} ${priority}`).join(' · ')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  container: { gap: spacing.xs },
  bar: {
    flexDirection: 'row',
    gap: spacing.xxs,
    height: 6,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  track: { backgroundColor: colors.border },
}));

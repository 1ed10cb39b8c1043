import type { Column } from '@tidelane/domain/model/column';
import type { Task } from '@tidelane/domain/model/task';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../../ui/createStyles';
import { Text } from '../../../ui/Text';
import { TaskCard } from '../../tasks/TaskCard';
import { CARD_GAP, COLUMN_HEADER_HEIGHT } from '../layout/columnLayout';

const MAX_CARD_COUNT = 3;

interface ColumnPreviewProps {
  column: Column;
  tasks: readonly Task[];
  width: number;
}

/** The copy of a column that follows the finger: its name and its first cards. */
export function ColumnPreview({ column, tasks, width }: ColumnPreviewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.column, { width }]}>
      <View style={styles.header}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {column.name}
        </Text>
      </View>
      {tasks.slice(0, MAX_CARD_COUNT).map(task => (
        <TaskCard key={task.id} task={task} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  column: {
    position: 'absolute',
    gap: CARD_GAP,
    padding: CARD_GAP,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
    boxShadow: shadows.floating,
  },
  header: {
    minHeight: COLUMN_HEADER_HEIGHT - 2 * CARD_GAP,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
}));

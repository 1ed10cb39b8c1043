import type { DraftTask } from '@tidelane/domain/importing/draft/ImportDraft';
import type { LabelFields } from '@tidelane/domain/importing/importLabels';
import type { SourceColumn } from '@tidelane/domain/importing/SourceBoard';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Checkbox } from '../../ui/Checkbox';
import { createStyles } from '../../ui/createStyles';
import { Text } from '../../ui/Text';
import { TaskCard } from '../tasks/TaskCard';
import { createPreviewTask } from './createPreviewTask';

const MAX_CARD_COUNT = 5;
const COLUMN_WIDTH = 290;

interface PreviewColumnProps {
  column: SourceColumn;
  tasks: DraftTask[];
  labels: LabelFields[];
  onChangeDone(isDone: boolean): void;
}

/** A column to come, with its first cards. */
export function PreviewColumn({
  column,
  tasks,
  labels,
  onChangeDone,
}: PreviewColumnProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={`Preview of ${column.name}`} style={styles.column}>
      <View style={styles.header}>
        <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {column.name}
        </Text>
        <Text variant="caption" color="muted" style={styles.count}>
          {tasks.length}
        </Text>
        <Checkbox label="Means done" isChecked={column.is_done} onChange={onChangeDone} />
      </View>
      {tasks.slice(0, MAX_CARD_COUNT).map((task, index) => (
        <TaskCard
          key={index}
          task={createPreviewTask(task, column.is_done)}
          draftLabels={compact(
            task.label_names.map(name => labels.find(label => label.name === name)),
          )}
        />
      ))}
      {tasks.length > MAX_CARD_COUNT && (
        <Text variant="caption" color="muted" align="center">
          and {tasks.length - MAX_CARD_COUNT} more
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  column: {
    width: COLUMN_WIDTH,
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  name: { flexShrink: 1 },
  count: { flexGrow: 1 },
}));

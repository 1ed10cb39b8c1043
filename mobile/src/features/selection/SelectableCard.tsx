import type { Task } from '@tidelane/domain/model/task';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyles } from '../../ui/createStyles';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { TaskCard } from '../tasks/TaskCard';
import { toggleTaskSelection, useSelectionStore } from './selectionStore';

interface SelectableCardProps {
  task: Task;
}

/** Replaces a draggable card in selection mode: a `TaskCard` that a tap checks. */
export const SelectableCard = memo(function SelectableCard({
  task,
}: SelectableCardProps): ReactElement {
  const styles = useStyles();
  const isSelected = useSelectionStore(state => state.taskIds?.has(task.id) ?? false);
  return (
    <Touchable
      role="checkbox"
      aria-label={task.title}
      aria-checked={isSelected}
      haptic="selection"
      onPress={() => toggleTaskSelection(task.id)}
      style={styles.row}
    >
      <Icon
        icon={isSelected ? CircleCheckBig : Circle}
        size="lg"
        color={isSelected ? 'brand' : 'muted'}
      />
      <View style={styles.card}>
        <TaskCard task={task} />
        {isSelected && <View style={[StyleSheet.absoluteFill, styles.outline]} />}
      </View>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  card: { flex: 1 },
  outline: { borderRadius: radii.control, borderWidth: 2, borderColor: colors.brand },
}));

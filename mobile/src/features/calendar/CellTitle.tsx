import type { Task } from '@tidelane/domain/model/task';
import { isOpen } from '@tidelane/domain/tasks/progress';
import { spacing } from '@tidelane/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/useTheme';
import { Draggable } from '../drag/Draggable';
import type { LiftItem } from '../drag/useDrag';
import { GRID_MAX_FONT_SCALE } from './dayCellProps';
import { getTaskTone } from './getTaskTone';

/** Includes the gap above the title. */
export const CELL_TITLE_HEIGHT = 22;

interface CellTitleProps {
  task: Task;
  onPress(): void;
  onLift: LiftItem<Task> | undefined;
}

/** A task in a grid cell. Screen readers reach it in the day's list instead. */
export function CellTitle({ task, onPress, onLift }: CellTitleProps): ReactElement {
  const { tones } = useTheme();
  const tone = getTaskTone(task);
  return (
    <Draggable
      aria-hidden
      role="presentation"
      tabIndex={-1}
      onPress={onPress}
      onLift={onLift && (view => onLift(task, view))}
      style={[styles.title, { backgroundColor: tones[tone].background }]}
    >
      <Text
        variant="micro"
        color={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        style={!isOpen(task) && styles.done}
      >
        {task.title}
      </Text>
    </Draggable>
  );
}

const styles = StyleSheet.create({
  title: {
    justifyContent: 'center',
    minHeight: CELL_TITLE_HEIGHT - spacing.xxs,
    marginTop: spacing.xxs,
    paddingHorizontal: 6,
    borderRadius: 6,
  },
  done: { textDecorationLine: 'line-through' },
});

import { listOpenPriorities } from '@tidelane/domain/scheduling/calendarTasks';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ColorDot } from '../../ui/ColorDot';
import { createStyles } from '../../ui/createStyles';
import { Touchable } from '../../ui/Touchable';
import { useTheme } from '../../ui/useTheme';
import { PRIORITY_STYLES } from '../tasks/priorityStyles';
import { useDayButtonProps, type DayCellProps } from './dayCellProps';
import { DayNumber } from './DayNumber';

const DOT_SIZE = 5;

/** A day on a phone: a dot per priority of its open tasks, or a ring when all are done. */
export const DotsCell = memo(function DotsCell(cell: DayCellProps): ReactElement {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const buttonProps = useDayButtonProps(cell);
  const { tasks = [], isSelected, isToday } = cell;
  const priorities = listOpenPriorities(tasks);
  const selectedColor = isSelected ? colors.onBrand : undefined;

  return (
    <Touchable
      {...buttonProps}
      style={[styles.cell, isToday && styles.today, isSelected && styles.selected]}
    >
      <DayNumber {...cell} />
      <View style={styles.dots}>
        {priorities.map(priority => (
          <ColorDot
            key={priority}
            size={DOT_SIZE}
            color={selectedColor ?? tones[PRIORITY_STYLES[priority].tone].solid}
          />
        ))}
        {tasks.length > 0 && priorities.length === 0 && (
          <View style={[styles.ring, { borderColor: selectedColor ?? colors.textMuted }]} />
        )}
      </View>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  cell: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  today: { backgroundColor: colors.brandTint },
  selected: { backgroundColor: colors.brand },
  dots: { flexDirection: 'row', gap: spacing.xxs, height: DOT_SIZE, marginTop: 1 },
  ring: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill, borderWidth: 1 },
}));

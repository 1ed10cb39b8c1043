import type { Task } from '@tidelane/domain/model/task';
import { sortDayTasks } from '@tidelane/domain/scheduling/calendarTasks';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyles } from '../../ui/createStyles';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import type { LiftItem } from '../drag/useDrag';
import { CELL_TITLE_HEIGHT, CellTitle } from './CellTitle';
import { GRID_MAX_FONT_SCALE, useDayButtonProps, type DayCellProps } from './dayCellProps';
import { DayNumber } from './DayNumber';

const NUMBER_SIZE = 28;
const PADDING = 3;

interface TitlesCellProps extends DayCellProps {
  height: number;
  onLiftTask: LiftItem<Task> | undefined;
}

/** A day on a tablet: the titles that fit, and the count of the rest. A tap selects the day. */
export const TitlesCell = memo(function TitlesCell({
  height,
  onLiftTask,
  ...cell
}: TitlesCellProps): ReactElement {
  const styles = useStyles();
  const buttonProps = useDayButtonProps(cell);
  const { day, tasks = [], isSelected, isToday, onSelect } = cell;
  const capacity = Math.max(
    0,
    Math.floor((height - NUMBER_SIZE - 2 * PADDING) / CELL_TITLE_HEIGHT),
  );
  const visibleTasks = sortDayTasks(tasks).slice(0, capacity);

  return (
    <View style={styles.cell}>
      <Touchable {...buttonProps} style={[StyleSheet.absoluteFill, styles.button]}>
        <View style={[styles.number, isToday && styles.today, isSelected && styles.selected]}>
          <DayNumber {...cell} />
        </View>
        {tasks.length > capacity && (
          <Text
            variant="micro"
            color="muted"
            maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
            style={styles.overflow}
          >
            {`+${tasks.length - capacity}`}
          </Text>
        )}
      </Touchable>
      {visibleTasks.map(task => (
        <CellTitle key={task.id} task={task} onPress={() => onSelect(day)} onLift={onLiftTask} />
      ))}
    </View>
  );
});

const useStyles = createStyles(({ colors, radii }) => ({
  cell: {
    flex: 1,
    paddingTop: PADDING + NUMBER_SIZE,
    paddingHorizontal: PADDING,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    overflow: 'hidden',
  },
  button: { flexDirection: 'row', justifyContent: 'space-between', padding: PADDING },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: NUMBER_SIZE,
    height: NUMBER_SIZE,
    borderRadius: radii.sm,
  },
  today: { backgroundColor: colors.brandTint },
  selected: { backgroundColor: colors.brand },
  overflow: { padding: 6 },
}));

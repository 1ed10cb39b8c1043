import type { Day } from '@tidelane/domain/model/base';
import type { Task } from '@tidelane/domain/model/task';
import { listOpenPriorities } from '@tidelane/domain/scheduling/calendarTasks';
import { compact } from 'es-toolkit';
import { useDayFormat } from '../../store/useDayFormat';
import type { TouchableProps } from '../../ui/Touchable';

/** The grid stays on screen and has seven columns, so its text scales less than the content's. */
export const GRID_MAX_FONT_SCALE = 1.3;

export interface DayCellProps {
  day: Day;
  /** The tasks due on `day`. */
  tasks?: Task[];
  isSelected: boolean;
  isToday: boolean;
  /** False for a day of the previous or the next month. */
  isInPeriod: boolean;
  onSelect(day: Day): void;
}

/** Returns the props of the button that selects a cell's day. */
export function useDayButtonProps({
  day,
  tasks = [],
  isSelected,
  isToday,
  onSelect,
}: DayCellProps): TouchableProps {
  const { formatDay } = useDayFormat();
  const [highestPriority] = listOpenPriorities(tasks);
  const labelParts = [
    formatDay(day, 'weekdayDayMonth'),
    isToday && 'today',
    tasks.length > 0 && `${tasks.length} due`,
    highestPriority && `${highestPriority} priority`,
  ];
  return {
    testID: `day:${day}`,
    'aria-label': compact(labelParts).join(', '),
    accessibilityState: { selected: isSelected },
    haptic: 'selection',
    onPress: () => onSelect(day),
  };
}

import {
  countDaysBetween,
  getDayOfMonth,
  getWeekday,
  isDayInRange,
  listDays,
} from '@tidelane/domain/days';
import type { Day } from '@tidelane/domain/model/base';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDayFormat } from '../../store/useDayFormat';
import { useRegion } from '../../store/useRegion';
import { useToday } from '../../store/useToday';
import { createStyles } from '../../ui/createStyles';
import { Text } from '../../ui/Text';
import { GRID_MAX_FONT_SCALE } from '../calendar/dayCellProps';
import { getDayCenter, type Axis } from './barGeometry';

const LABEL_WIDTH = 30;
const LABEL_HEIGHT = 42;

interface AxisHeaderProps {
  axis: Axis;
}

/** The days above the chart. Where they are narrow, only today and the week starts have a label. */
export const AxisHeader = memo(function AxisHeader({ axis }: AxisHeaderProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { firstDayOfWeek } = useRegion();
  const { formatDay } = useDayFormat();

  function hasLabel(day: Day): boolean {
    if (day === today || axis.dayWidth >= LABEL_WIDTH) return true;
    const distanceToToday = Math.abs(countDaysBetween(day, today)) * axis.dayWidth;
    const overlapsToday = isDayInRange(today, axis.range) && distanceToToday < LABEL_WIDTH;
    return getWeekday(day) === firstDayOfWeek && !overlapsToday;
  }

  function renderLabel(day: Day): ReactElement {
    const isToday = day === today;
    const left = getDayCenter(day, axis) - LABEL_WIDTH / 2;
    return (
      <View
        key={day}
        testID={`axis-day:${day}`}
        style={[styles.label, isToday && styles.today, { left }]}
      >
        <Text
          variant="micro"
          color={isToday ? 'onBrand' : 'muted'}
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        >
          {formatDay(day, 'weekdayNarrow')}
        </Text>
        <Text
          variant="captionStrong"
          color={isToday ? 'onBrand' : 'default'}
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        >
          {getDayOfMonth(day)}
        </Text>
      </View>
    );
  }

  return (
    <View aria-hidden style={styles.header}>
      {listDays(axis.range).filter(hasLabel).map(renderLabel)}
    </View>
  );
});

const useStyles = createStyles(({ colors, spacing }) => ({
  header: {
    justifyContent: 'center',
    height: LABEL_HEIGHT + spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  label: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: LABEL_WIDTH,
    height: LABEL_HEIGHT,
    borderRadius: 10,
  },
  today: { backgroundColor: colors.brand },
}));

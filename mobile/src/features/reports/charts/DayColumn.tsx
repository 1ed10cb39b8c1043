import type { TimeGroup } from '@tidelane/domain/time/loggedTime';
import { spacing } from '@tidelane/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useDayFormat } from '../../../store/useDayFormat';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { useHoursFormat } from '../../time/useHoursFormat';
import { describeBillableTime } from './describeBillableTime';
import { useBarColors } from './useBarColors';

interface DayColumnProps {
  /** Its key is the day. */
  time: TimeGroup;
  /** The seconds that fill the column's height. */
  maxSeconds: number;
  width: number;
  onPress(): void;
}

const BAR_WIDTH = 26;
const BAR_RADIUS = 7;
const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 2;
const LABEL_PROPS = { variant: 'micro', align: 'center', maxFontSizeMultiplier: 1.15 } as const;

/** One day's vertical bar, with its hours above and its date below. */
export function DayColumn({ time, maxSeconds, width, onPress }: DayColumnProps): ReactElement {
  const colors = useBarColors();
  const formatHours = useHoursFormat();
  const { formatDay } = useDayFormat();
  const { key: day, total_sec, billable_sec } = time;
  const dateParts = [formatDay(day, 'weekdayShort'), formatDay(day, 'dayMonth')];

  function renderBar(seconds: number, fill: string): ReactElement {
    const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * seconds) / maxSeconds);
    return (
      <Rect
        y={MAX_BAR_HEIGHT - height}
        width={BAR_WIDTH}
        height={height}
        rx={Math.min(BAR_RADIUS, height / 2)}
        fill={fill}
      />
    );
  }

  const gapAboveBar = Math.min(
    MAX_BAR_HEIGHT - MIN_BAR_HEIGHT,
    MAX_BAR_HEIGHT * (1 - total_sec / maxSeconds),
  );
  return (
    <Touchable
      aria-label={`${dateParts.join(' ')}: ${formatHours(total_sec)} hours, ${describeBillableTime(time, formatHours)}`}
      onPress={() => onPress()}
      style={[styles.column, { width }]}
    >
      <Text {...LABEL_PROPS} color="muted">
        {dateParts.join('\n')}
      </Text>
      <Svg aria-hidden width={BAR_WIDTH} height={MAX_BAR_HEIGHT}>
        {total_sec === 0 && renderBar(0, colors.track)}
        {total_sec > billable_sec && renderBar(total_sec, colors.muted)}
        {billable_sec > 0 && renderBar(billable_sec, colors.emphasized)}
      </Svg>
      <Text
        {...LABEL_PROPS}
        color={total_sec > 0 ? 'default' : 'muted'}
        style={{ top: gapAboveBar }}
      >
        {formatHours(total_sec)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The date comes first in the reading order and last on the screen.
  column: { flexDirection: 'column-reverse', alignItems: 'center', gap: spacing.xs },
});

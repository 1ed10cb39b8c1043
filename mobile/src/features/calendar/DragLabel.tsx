import type { Day } from '@tidelane/domain/model/base';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import { useDayFormat } from '../../store/useDayFormat';
import { createStyles } from '../../ui/createStyles';
import { Text } from '../../ui/Text';
import { GRID_MAX_FONT_SCALE } from './dayCellProps';
import type { LiftedTask } from './useCalendarDrag';
import { useSharedValueState } from './useSharedValueState';

const WIDTH = 180;
const DISTANCE_ABOVE_FINGER = 96;
const LINE_PROPS = {
  align: 'center',
  numberOfLines: 1,
  maxFontSizeMultiplier: GRID_MAX_FONT_SCALE,
} as const;

interface DragLabelProps extends LiftedTask {
  targetDay: DerivedValue<Day | null>;
}

/** The dragged task and its target day. It floats above the finger, where a card would hide the grid. */
export function DragLabel({ task, touchOffset, targetDay }: DragLabelProps): ReactElement {
  const styles = useStyles();
  const { formatDay } = useDayFormat();
  const day = useSharedValueState(targetDay, null);
  const position = { left: touchOffset.x - WIDTH / 2, top: touchOffset.y - DISTANCE_ABOVE_FINGER };
  return (
    <View style={[styles.label, position]}>
      <Text variant="captionStrong" {...LINE_PROPS}>
        {task.title}
      </Text>
      <Text variant="caption" color={day ? 'brand' : 'muted'} {...LINE_PROPS}>
        {day ? formatDay(day, 'weekdayDayMonth') : 'Drop on a day'}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  label: {
    position: 'absolute',
    width: WIDTH,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
  },
}));

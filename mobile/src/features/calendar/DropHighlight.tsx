import type { Day } from '@tidelane/domain/model/base';
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { createStyles } from '../../ui/createStyles';
import { DAYS_PER_WEEK } from './gridGeometry';

interface DropHighlightProps {
  days: Day[];
  targetDay: DerivedValue<Day | null>;
}

/** Outlines the grid cell under a dragged task, on the UI thread. */
export function DropHighlight({ days, targetDay }: DropHighlightProps): ReactElement {
  const styles = useStyles();
  const rowCount = days.length / DAYS_PER_WEEK;
  const positionStyle = useAnimatedStyle(() => {
    const day = targetDay.get();
    const index = day ? days.indexOf(day) : 0;
    return {
      opacity: day ? 1 : 0,
      transform: [
        { translateX: `${100 * (index % DAYS_PER_WEEK)}%` },
        { translateY: `${100 * Math.floor(index / DAYS_PER_WEEK)}%` },
      ],
    };
  });
  return (
    <Animated.View style={[styles.outline, { height: `${100 / rowCount}%` }, positionStyle]} />
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  outline: {
    position: 'absolute',
    width: `${100 / DAYS_PER_WEEK}%`,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
}));

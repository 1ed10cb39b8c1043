import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { createStyles } from '../../ui/createStyles';
import type { HoveredCell } from './useLaneTargets';

interface LaneHighlightProps {
  cell: DerivedValue<HoveredCell | null>;
}

/** Outlines the cell that would take the lifted card. */
export function LaneHighlight({ cell }: LaneHighlightProps): ReactElement {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => {
    const frame = cell.get()?.frame;
    return { left: 0, top: 0, width: 0, height: 0, ...frame, opacity: frame ? 1 : 0 };
  });
  return <Animated.View style={[styles.highlight, animatedStyle]} />;
}

const useStyles = createStyles(({ colors, radii }) => ({
  highlight: {
    position: 'absolute',
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
}));

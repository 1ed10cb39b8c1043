import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createStyles } from '../../../ui/createStyles';
import { useCardDrag } from './cardContexts';

interface ColumnHighlightProps {
  columnId: string;
}

/** Outlines its parent while a card is held over the column. */
export function ColumnHighlight({ columnId }: ColumnHighlightProps): ReactElement {
  const styles = useStyles();
  const { drag, hoveredColumnId } = useCardDrag();
  const { isLifted } = drag;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: isLifted.get() && hoveredColumnId.get() === columnId ? 1 : 0,
  }));
  return <Animated.View style={[styles.highlight, animatedStyle]} />;
}

const useStyles = createStyles(({ colors, radii }) => ({
  highlight: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
}));

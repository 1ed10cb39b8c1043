import { motion } from '@tidelane/theme';
import { useLayoutEffect, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { DRAG_SPRING } from '../../drag/dragSpring';
import { getItemShift } from '../../drag/slots';
import { CARD_GAP } from '../layout/columnLayout';
import { useCardDrag, useCardList } from './cardContexts';

const FADED_OPACITY = 0.3;
const ENTRY_TIMING = { duration: 2 * motion.durations.normal };

interface CardCellProps extends Pick<ViewProps, 'onLayout' | 'children'> {
  ref: Ref<View>;
  index: number;
  style: ViewStyle & { top: number };
}

/**
 * A row of a column's list. It stays at the `top` where it first showed its card and reaches any
 * later position by a transform. Parting for the slot, the drop and other people's moves therefore
 * share one spring, and no frame mixes a new layout with an old shift.
 */
export function CardCell({ index, style, children, ...viewProps }: CardCellProps): ReactElement {
  const { tasks, addedIds, lifted, slotIndex } = useCardList();
  const { lift } = useCardDrag().drag;
  const taskId = tasks[index]?.id ?? '';
  const isLifted = taskId === lift?.item.id;
  const anchorTop = useAnchorTop(taskId, index, style.top);
  const layoutOffset = style.top - anchorTop;
  // An idle row leaves its index out of the worklet, so recycling it does not restart the worklet.
  const dragIndex = lifted.size > 0 ? index : 0;
  const opacity = useSharedValue(1);

  useLayoutEffect(() => {
    if (!addedIds.has(taskId)) return;
    opacity.set(FADED_OPACITY);
    opacity.set(withTiming(1, ENTRY_TIMING));
  }, [addedIds, opacity, taskId]);

  const animatedStyle = useAnimatedStyle(() => {
    const offset = layoutOffset + getItemShift(dragIndex, lifted, slotIndex.get());
    return {
      opacity: opacity.get(),
      transform: [{ translateY: isLifted ? offset : withSpring(offset, DRAG_SPRING) }],
    };
  });

  return (
    <Animated.View {...viewProps} style={[style, { top: anchorTop }, animatedStyle]}>
      <View
        collapsable={false}
        style={[styles.content, isLifted && (lift.isReleased ? styles.settling : styles.hidden)]}
      >
        {children}
      </View>
    </Animated.View>
  );
}

/** Returns `top` as it was while the row showed task `taskId` at its first index. */
function useAnchorTop(taskId: string, index: number, top: number): number {
  const [anchor, setAnchor] = useState({ taskId, index, top });
  const isRemeasured = anchor.index === index && anchor.top !== top;
  if (anchor.taskId !== taskId || isRemeasured) setAnchor({ taskId, index, top });
  return anchor.top;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: CARD_GAP, paddingBottom: CARD_GAP },
  hidden: { opacity: 0 },
  settling: { opacity: FADED_OPACITY },
});

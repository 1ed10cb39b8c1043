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
import { useCardRows } from './cardContexts';

const FADED_OPACITY = 0.3;
const ENTRY_TIMING = { duration: 2 * motion.durations.normal };

interface CardCellProps extends Pick<ViewProps, 'onLayout' | 'children'> {
  ref: Ref<View>;
  index: number;
  style: ViewStyle & { top: number };
}

/**
 * A row of a column's list. Its card changes position by a transform, never by `top`. Parting for
 * the slot, the drop and other people's moves therefore share one spring, and no frame mixes a new
 * layout with an old shift.
 */
export function CardCell({ index, style, children, ...viewProps }: CardCellProps): ReactElement {
  const { tasks, addedIds, lift, liftedSpan, slotIndex } = useCardRows();
  const taskId = tasks[index]?.id ?? '';
  const isLifted = taskId === lift?.item.id;
  const moveOffset = useMoveOffset(taskId, index, style.top);
  const opacity = useSharedValue(1);

  useLayoutEffect(() => {
    if (!addedIds.has(taskId)) return;
    opacity.set(FADED_OPACITY);
    opacity.set(withTiming(1, ENTRY_TIMING));
  }, [addedIds, opacity, taskId]);

  const animatedStyle = useAnimatedStyle(() => {
    const offset = moveOffset + getItemShift(index, liftedSpan.get(), slotIndex.get());
    return {
      opacity: opacity.get(),
      transform: [{ translateY: isLifted ? offset : withSpring(offset, DRAG_SPRING) }],
    };
  });

  return (
    <Animated.View {...viewProps} style={[style, { top: style.top - moveOffset }, animatedStyle]}>
      <View
        collapsable={false}
        style={[styles.content, isLifted && (lift.isReleased ? styles.settling : styles.hidden)]}
      >
        {children}
      </View>
    </Animated.View>
  );
}

/**
 * Returns the total distance by which the row's cards have moved. The changes of `top` that come
 * from recycling or measuring the row are left out, so they do not animate.
 */
function useMoveOffset(taskId: string, index: number, top: number): number {
  const [last, setLast] = useState({ taskId, index, top, hasMoved: false, offset: 0 });
  if (last.taskId !== taskId || last.index !== index || last.top !== top) {
    const hasMoved = last.taskId === taskId && (last.hasMoved || last.index !== index);
    setLast({
      taskId,
      index,
      top,
      hasMoved,
      offset: last.offset + (hasMoved ? top - last.top : 0),
    });
  }
  return last.offset;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: CARD_GAP, paddingBottom: CARD_GAP },
  hidden: { opacity: 0 },
  settling: { opacity: FADED_OPACITY },
});

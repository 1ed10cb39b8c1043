import { radii } from '@tidelane/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useHaptics } from '../../ui/useHaptics';
import { useTheme } from '../../ui/useTheme';
import type { ReorderableList } from './useReorderableList';

export const DRAG_DELAY_MS = 350;

interface ReorderableRowProps {
  list: ReorderableList;
  id: string;
  index: number;
  isEnabled: boolean;
  onMove(index: number): void;
  /** The part that a long press lifts. */
  handle: ReactNode;
  /** Below the handle. It moves with the row. */
  children?: ReactNode;
}

/** A row that follows the finger after a long press, and makes room while another row does. */
export function ReorderableRow({
  list,
  id,
  index,
  isEnabled,
  onMove,
  handle,
  children,
}: ReorderableRowProps): ReactElement {
  const { drag, translation, dropIndex, endDrag } = list;
  const liftedColor = useTheme().colors.brandTint;
  const playHaptic = useHaptics();

  function liftRow(): void {
    playHaptic('impact');
    list.startDrag(index);
  }

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onStart(() => scheduleOnRN(liftRow))
    .onUpdate(event => translation.set(event.translationY))
    .onEnd((_event, isCompleted) => {
      const isMoved = isCompleted && drag.get() !== null && dropIndex.get() !== index;
      if (isMoved) scheduleOnRN(onMove, dropIndex.get());
      scheduleOnRN(endDrag);
    });

  const dragStyle = useAnimatedStyle(() => {
    const current = drag.get();
    const isLifted = current?.startIndex === index;
    let translateY = 0;
    if (current) {
      const liftedHeight = current.heights[current.startIndex] ?? 0;
      if (isLifted) translateY = translation.get();
      else if (index > current.startIndex && index <= dropIndex.get()) translateY = -liftedHeight;
      else if (index < current.startIndex && index >= dropIndex.get()) translateY = liftedHeight;
    }
    return {
      zIndex: isLifted ? 1 : 0,
      backgroundColor: isLifted ? liftedColor : 'transparent',
      transform: [{ translateY }],
    };
  });

  return (
    <Animated.View
      onLayout={event => list.setRowHeight(id, event.nativeEvent.layout.height)}
      style={[styles.row, dragStyle]}
    >
      <GestureDetector gesture={gesture} touchAction="manipulation">
        <View collapsable={false} style={styles.handle}>
          {handle}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radii.md },
  handle: { flexDirection: 'row', alignItems: 'flex-start' },
});

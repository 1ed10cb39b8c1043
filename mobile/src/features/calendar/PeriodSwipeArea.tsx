import { motion } from '@tidelane/theme';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 16;
const STEP_DISTANCE = 48;
/** The share of the finger's movement that the content follows. */
const FOLLOW_RATIO = 0.3;

interface PeriodSwipeAreaProps {
  /** Called with 1 after a swipe to the left, and with -1 after one to the right. */
  onStep(periodCount: number): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Content that a horizontal swipe steps to the previous or the next period. */
export function PeriodSwipeArea({ onStep, style, children }: PeriodSwipeAreaProps): ReactElement {
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onUpdate(({ translationX }) => offset.set(translationX * FOLLOW_RATIO))
        .onEnd(({ translationX }, isCompleted) => {
          offset.set(withSpring(0, motion.spring));
          if (isCompleted && Math.abs(translationX) >= STEP_DISTANCE) {
            scheduleOnRN(onStep, -Math.sign(translationX));
          }
        }),
    [offset, onStep],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[style, offsetStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

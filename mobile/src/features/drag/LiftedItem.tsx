import { useEffect, type ReactElement, type ReactNode } from 'react';
import Animated, {
  interpolate,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStyles } from '../../ui/createStyles';
import { DRAG_SPRING } from './dragSpring';
import type { Lift } from './dragTypes';
import type { Drag } from './useDrag';

const TILT_DEGREES = -2.5;
const LIFTED_SCALE = 1.03;
const FADED_SCALE = 0.6;

interface LiftedItemProps {
  drag: Drag<unknown>;
  lift: Lift<unknown>;
  children: ReactNode;
}

/** The tilted copy of an item that follows the finger on the UI thread, then settles. */
export function LiftedItem({ drag, lift, children }: LiftedItemProps): ReactElement {
  const styles = useStyles();
  const { pointer, release, markSettled } = drag;
  const { id: liftId, frame } = lift;
  const liftProgress = useSharedValue(0);
  const settleProgress = useSharedValue(0);

  useEffect(() => liftProgress.set(withSpring(1, DRAG_SPRING)), [liftProgress]);

  useAnimatedReaction(
    () => release.get() !== null,
    isReleased => {
      if (!isReleased) return;
      settleProgress.set(withSpring(1, DRAG_SPRING, () => scheduleOnRN(markSettled, liftId)));
    },
  );

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = pointer.get()?.translation ?? { x: 0, y: 0 };
    const destination = release.get()?.destination;
    const settled = destination
      ? { x: destination.x - frame.x, y: destination.y - frame.y, scale: 1, opacity: 1 }
      : { x, y, scale: FADED_SCALE, opacity: 0 };
    const scale = interpolate(liftProgress.get(), [0, 1], [1, LIFTED_SCALE]);
    const progress = settleProgress.get();
    return {
      opacity: interpolate(progress, [0, 1], [1, settled.opacity]),
      transform: [
        { translateX: interpolate(progress, [0, 1], [x, settled.x]) },
        { translateY: interpolate(progress, [0, 1], [y, settled.y]) },
        { rotate: `${(TILT_DEGREES * liftProgress.get() * (1 - progress)).toFixed(2)}deg` },
        { scale: interpolate(progress, [0, 1], [scale, settled.scale]) },
      ],
    };
  });

  return (
    <Animated.View
      aria-hidden
      testID="lifted-item"
      style={[styles.item, { left: frame.x, top: frame.y, width: frame.width }, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

const useStyles = createStyles(({ radii, shadows }) => ({
  item: {
    position: 'absolute',
    borderRadius: radii.control,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
}));

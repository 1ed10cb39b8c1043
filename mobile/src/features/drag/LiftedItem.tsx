import { useEffect, type ReactElement, type ReactNode } from 'react';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStyles } from '../../ui/createStyles';
import { DRAG_SPRING } from './dragSpring';
import type { Lift } from './dragTypes';
import { interpolatePose, LIFTED_POSE, RESTING_POSE } from './poses';
import type { Drag } from './useDrag';
import type { Strip } from './useDropStrip';

const SHRUNK_SCALE = 0.5;

interface LiftedItemProps {
  drag: Drag<unknown>;
  lift: Lift<unknown>;
  /** Over the strip, the item shrinks and stays above it, so that it hides no option. */
  strip: Strip | undefined;
  children: ReactNode;
}

/** The tilted copy of an item that follows the finger on the UI thread, then settles. */
export function LiftedItem({ drag, lift, strip, children }: LiftedItemProps): ReactElement {
  const styles = useStyles();
  const { pointer, release, markSettled } = drag;
  const { id: liftId, frame } = lift;
  const liftProgress = useSharedValue(0);
  const settleProgress = useSharedValue(0);
  const stripIndex = strip?.hoveredIndex;
  const stripTop = lift.areaSize.height - (strip?.clearance ?? 0);
  const dockProgress = useDerivedValue(() =>
    withSpring(stripIndex && stripIndex.get() !== null ? 1 : 0, DRAG_SPRING),
  );

  useEffect(() => liftProgress.set(withSpring(1, DRAG_SPRING)), [liftProgress]);

  useAnimatedReaction(
    () => release.get() !== null,
    isReleased => {
      if (!isReleased) return;
      settleProgress.set(withSpring(1, DRAG_SPRING, () => scheduleOnRN(markSettled, liftId)));
    },
  );

  const animatedStyle = useAnimatedStyle(() => {
    const touch = pointer.get();
    const followingPose = {
      ...interpolatePose(RESTING_POSE, LIFTED_POSE, liftProgress.get()),
      ...touch?.translation,
    };
    const dockedPose = {
      ...LIFTED_POSE,
      x: (touch?.x ?? 0) - frame.x - frame.width / 2,
      y: stripTop - frame.y - (frame.height * (1 + SHRUNK_SCALE)) / 2,
      scale: SHRUNK_SCALE,
    };
    const heldPose = interpolatePose(followingPose, dockedPose, dockProgress.get());
    const destination = release.get()?.destination;
    const settledPose = destination
      ? { ...RESTING_POSE, x: destination.x - frame.x, y: destination.y - frame.y }
      : { ...heldPose, scale: heldPose.scale * SHRUNK_SCALE, opacity: 0 };
    const { x, y, scale, degrees, opacity } = interpolatePose(
      heldPose,
      settledPose,
      settleProgress.get(),
    );
    return {
      opacity,
      transform: [
        { translateX: x },
        { translateY: y },
        { rotate: `${degrees.toFixed(2)}deg` },
        { scale },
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

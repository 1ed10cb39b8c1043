import { motion, radii } from '@tidelane/theme';
import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from './useTheme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

const MIN_OPACITY = 0.45;
const REPEAT_FOREVER = -1;

/** A pulsing block shown in place of loading content. */
export function Skeleton({
  width = '100%',
  height = 14,
  radius = radii.sm,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fadeOut = withTiming(MIN_OPACITY, { duration: motion.durations.slow });
    opacity.set(withRepeat(fadeOut, REPEAT_FOREVER, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.border }, pulseStyle]}
    />
  );
}

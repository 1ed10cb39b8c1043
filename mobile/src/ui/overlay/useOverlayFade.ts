import { motion } from '@tidelane/theme';
import { useContext, useEffect } from 'react';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { IsOverlayOpenContext } from './OverlayLayer';

type FadeStyle = ReturnType<typeof useAnimatedStyle<{ opacity: number }>>;

/** Returns an animated style that fades in and out with the enclosing overlay. */
export function useOverlayFade(): FadeStyle {
  const isOpen = useContext(IsOverlayOpenContext);
  const opacity = useSharedValue(0);

  useEffect(() => {
    opacity.set(withTiming(isOpen ? 1 : 0, { duration: motion.durations.normal }));
  }, [isOpen, opacity]);

  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}

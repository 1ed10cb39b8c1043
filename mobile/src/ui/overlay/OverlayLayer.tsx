import { motion } from '@tidelane/theme';
import { createContext, useEffect, useEffectEvent, type ReactElement } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { removeOverlay, type OverlayEntry } from './overlayStore';

interface OverlayLayerProps {
  entry: OverlayEntry;
  isTop: boolean;
}

/** Becomes false when the enclosing overlay must start its exit animation. */
export const IsOverlayOpenContext = createContext(false);

/** One overlay of the stack. Only the top one handles Android's back button and screen readers. */
export function OverlayLayer({ entry, isTop }: OverlayLayerProps): ReactElement | null {
  const { id, isOpen, content, onClose } = entry;
  const isMotionReduced = useReducedMotion();
  const requestClose = useEffectEvent(onClose);

  useEffect(() => {
    if (!isTop) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [isTop]);

  useEffect(() => {
    if (isOpen) return;
    const timeout = setTimeout(() => removeOverlay(id), motion.durations.normal);
    return () => clearTimeout(timeout);
  }, [id, isOpen]);

  if (!isOpen && isMotionReduced) return null;
  return (
    <View
      collapsable={false}
      aria-hidden={!isTop}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <IsOverlayOpenContext value={isOpen}>{content}</IsOverlayOpenContext>
    </View>
  );
}

const styles = StyleSheet.create({ closing: { pointerEvents: 'none' } });

import { spacing } from '@tidelane/theme';
import type { ViewStyle } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { getListFrame, type Bounds } from './getListFrame';

/** Returns the position of a dropdown list, clear of the safe areas and the keyboard. */
export function useListFrame(triggerBounds: Bounds): ViewStyle {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state => state.height);
  const viewport = {
    left: insets.left + spacing.sm,
    top: insets.top + spacing.sm,
    right: width - insets.right - spacing.sm,
    bottom: height - Math.max(insets.bottom, keyboardHeight) - spacing.sm,
  };
  return getListFrame(triggerBounds, viewport, height);
}

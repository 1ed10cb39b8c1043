import { useWindowDimensions } from 'react-native';
import { useIsLargeText } from './useIsLargeText';

const NARROW_BREAKPOINT = 340;

/** True on a small phone or with large text, where a row's details need a line of their own. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  return isLargeText || width / fontScale < NARROW_BREAKPOINT;
}

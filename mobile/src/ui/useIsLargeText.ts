import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** True from the font scale at which two texts no longer fit side by side in a card. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

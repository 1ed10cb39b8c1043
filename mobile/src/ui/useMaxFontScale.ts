import { clamp } from 'es-toolkit';
import { useWindowDimensions } from 'react-native';

const REGULAR_PHONE_WIDTH = 390;

/** Reduces `maxFontScale`, which suits a regular phone, in proportion to a narrower window. */
export function useMaxFontScale(maxFontScale: number): number {
  const { width } = useWindowDimensions();
  return clamp((maxFontScale * width) / REGULAR_PHONE_WIDTH, 1, maxFontScale);
}

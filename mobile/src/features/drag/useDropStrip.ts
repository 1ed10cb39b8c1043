import type { Tone } from '@tidelane/theme';
import { useContext, useMemo } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ContentWidthContext } from '../../ui/useContentInsets';
import { getStripLayout, getStripOptionIndex, STRIP_MARGIN, type StripLayout } from './stripLayout';
import type { Drag } from './useDrag';

/** The strip can appear under the finger, which must then move this far before it counts. */
const MIN_TRAVEL_DISTANCE = 24;

export interface StripOption {
  label: string;
  tone: Tone;
}

export interface Strip {
  title: string;
  options: readonly StripOption[];
  layout: StripLayout;
  /** The distance from the strip's top to the bottom of the `DragArea`. */
  clearance: number;
  scrollOffset: SharedValue<number>;
  /** The index of the option under the finger, or null while the finger is off the strip. */
  hoveredIndex: DerivedValue<number | null>;
}

/** Tracks the finger over a `DropStrip` of `options`. */
export function useDropStrip(
  { lift, pointer }: Drag<unknown>,
  title: string,
  options: readonly StripOption[],
): Strip {
  const areaWidth = useContext(ContentWidthContext);
  const optionCount = options.length;
  const layout = useMemo(() => getStripLayout(optionCount, areaWidth), [optionCount, areaWidth]);
  const clearance = layout.height + Math.max(useSafeAreaInsets().bottom, STRIP_MARGIN);
  const top = lift ? lift.areaSize.height - clearance : Infinity;
  const scrollOffset = useSharedValue(0);

  const hoveredIndex = useDerivedValue(() => {
    const touch = pointer.get();
    if (!touch || touch.y < top) return null;
    if (Math.hypot(touch.translation.x, touch.translation.y) < MIN_TRAVEL_DISTANCE) return null;
    const index = getStripOptionIndex(layout, {
      x: touch.x + scrollOffset.get(),
      y: touch.y - top,
    });
    return Math.min(index, optionCount - 1);
  });

  return { title, options, layout, clearance, scrollOffset, hoveredIndex };
}

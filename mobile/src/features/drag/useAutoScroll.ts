import { useCallback, useEffect } from 'react';
import {
  scrollTo,
  useFrameCallback,
  useSharedValue,
  type AnimatedRef,
  type DerivedValue,
  type FrameInfo,
} from 'react-native-reanimated';
import { getEdgeVelocity } from './getEdgeVelocity';
import type { Drag } from './useDrag';

/** The speed builds up over this time, so that crossing an edge zone barely scrolls. */
const RAMP_DURATION_MS = 350;
/** Limits the distance of one step after a dropped frame. */
const MAX_FRAME_DURATION_MS = 50;

interface AutoScrollOptions<Scrollable extends object> {
  axis: 'x' | 'y';
  /** From `useAnimatedRef`, on a ScrollView or a FlashList. */
  scrollRef: AnimatedRef<Scrollable>;
  /** From `useScrollOffset`. */
  scrollOffset: DerivedValue<number>;
  /** The distances from the `DragArea`'s edges to the viewport's, along `axis`. */
  startInset?: number;
  endInset?: number;
  isEnabled?: DerivedValue<boolean>;
}

/** Scrolls on the UI thread while the lifted item is held near an edge of the viewport. */
export function useAutoScroll<Scrollable extends object>(
  { lift, isDragging, isLifted, pointer }: Drag<unknown>,
  {
    axis,
    scrollRef,
    scrollOffset,
    startInset = 0,
    endInset = 0,
    isEnabled,
  }: AutoScrollOptions<Scrollable>,
): void {
  const end = (lift?.areaSize[axis === 'x' ? 'width' : 'height'] ?? 0) - endInset;
  // Scroll events arrive a frame late, so a run of frames accumulates its own offset.
  const activeScroll = useSharedValue<{
    offset: number;
    direction: number;
    durationMs: number;
  } | null>(null);

  const advanceScroll = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const touch = isLifted.get() && isEnabled?.get() !== false ? pointer.get() : null;
      const velocity = touch
        ? getEdgeVelocity(touch[axis], touch.translation[axis], startInset, end)
        : 0;
      const direction = Math.sign(velocity);
      const previous = activeScroll.get();
      if (direction === 0 || timeSincePreviousFrame === null) {
        activeScroll.set(null);
      } else if (previous?.direction !== direction) {
        activeScroll.set({ offset: scrollOffset.get(), direction, durationMs: 0 });
      } else {
        const frameMs = Math.min(timeSincePreviousFrame, MAX_FRAME_DURATION_MS);
        const durationMs = previous.durationMs + frameMs;
        const distance = (velocity * Math.min(1, durationMs / RAMP_DURATION_MS) * frameMs) / 1000;
        // The scroll view clamps an offset beyond its end.
        const offset = Math.max(0, previous.offset + distance);
        activeScroll.set({ offset, direction, durationMs });
        scrollTo(scrollRef, axis === 'x' ? offset : 0, axis === 'y' ? offset : 0, false);
      }
    },
    [activeScroll, axis, end, isEnabled, isLifted, pointer, scrollOffset, scrollRef, startInset],
  );

  const frameCallback = useFrameCallback(advanceScroll, false);
  useEffect(() => frameCallback.setActive(isDragging), [frameCallback, isDragging]);
}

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
/** An item that is lifted in an edge zone must leave it, or move this far toward the edge. */
const MIN_TRANSLATION = 8;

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

  const isArmed = useSharedValue(false);

  const getVelocity = useCallback(() => {
    'worklet';
    const touch = pointer.get();
    if (!touch || !isLifted.get()) return 0;
    const velocity = getEdgeVelocity(touch[axis], startInset, end);
    const translationTowardEdge = Math.sign(velocity) * touch.translation[axis];
    if (velocity === 0 || translationTowardEdge >= MIN_TRANSLATION) isArmed.set(true);
    return isArmed.get() && isEnabled?.get() !== false ? velocity : 0;
  }, [axis, end, isArmed, isEnabled, isLifted, pointer, startInset]);

  const advanceScroll = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const velocity = getVelocity();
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
    [activeScroll, axis, getVelocity, scrollOffset, scrollRef],
  );

  const frameCallback = useFrameCallback(advanceScroll, false);
  useEffect(() => {
    isArmed.set(false);
    frameCallback.setActive(isDragging);
  }, [frameCallback, isArmed, isDragging]);
}

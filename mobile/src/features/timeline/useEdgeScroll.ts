import { useEffect } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { useSharedValueState } from '../calendar/useSharedValueState';
import type { Drag } from '../drag/useDrag';

/** Narrow enough that a finger on the first or the last day does not scroll. */
const EDGE_ZONE_WIDTH = 24;
const STEP_INTERVAL_MS = 350;

/** Scrolls the axis a day at a time while a bar is held at the left or the right edge. */
export function useEdgeScroll(
  { lift, isDragging, pointer }: Drag<unknown>,
  scrollByDays: (dayCount: number) => void,
): void {
  const areaWidth = lift?.areaSize.width ?? Infinity;
  const edgeDirection = useDerivedValue((): number => {
    const x = pointer.get()?.x;
    if (x === undefined) return 0;
    if (x < EDGE_ZONE_WIDTH) return -1;
    return x > areaWidth - EDGE_ZONE_WIDTH ? 1 : 0;
  });
  const direction = useSharedValueState(edgeDirection, 0);

  useEffect(() => {
    if (!isDragging || direction === 0) return;
    const interval = setInterval(() => scrollByDays(direction), STEP_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [direction, isDragging, scrollByDays]);
}

import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { findSpanAt } from '../../drag/slots';
import { useAutoScroll } from '../../drag/useAutoScroll';
import type { Drag } from '../../drag/useDrag';
import type { Strip } from '../../drag/useDropStrip';
import type { ColumnLayout } from './columnLayout';
import type { ColumnScroll } from './useColumnScroll';

/**
 * Returns the id of the column under the finger, or null while the finger is outside the board or
 * on `strip`. Scrolls the columns while the finger is near the left or the right edge.
 */
export function useHoveredColumn(
  drag: Drag<unknown>,
  { spans, viewportWidth }: ColumnLayout,
  { scrollRef, scrollOffset }: ColumnScroll,
  { hoveredIndex: stripIndex }: Strip,
): DerivedValue<string | null> {
  const { pointer } = drag;
  const isOffStrip = useDerivedValue(() => stripIndex.get() === null);
  useAutoScroll(drag, { axis: 'x', scrollRef, scrollOffset, isEnabled: isOffStrip });

  return useDerivedValue(() => {
    const touch = pointer.get();
    if (!touch || !isOffStrip.get() || touch.y < 0 || touch.x > viewportWidth) return null;
    return findSpanAt(spans, touch.x + scrollOffset.get())?.id ?? null;
  });
}

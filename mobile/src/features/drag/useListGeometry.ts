import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { range } from 'es-toolkit';
import { useCallback } from 'react';
import {
  useAnimatedRef,
  useScrollOffset,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import type { IndexedSpan } from './slots';

/** Covers the rows that can scroll into view before the list's next layout. */
const OVERSCAN_ROW_COUNT = 10;

const STATIC_LIST_PROPS = {
  drawDistance: 160,
  showsVerticalScrollIndicator: false,
  keyboardShouldPersistTaps: 'handled' as const,
  // Otherwise a row that is inserted at the top lands above the viewport.
  maintainVisibleContentPosition: { disabled: true },
};

export interface ListGeometry<Item> {
  listRef: AnimatedRef<FlashListRef<Item>>;
  scrollOffset: SharedValue<number>;
  /** The rows in and around the viewport, so its size does not grow with the list. */
  rowSpans: SharedValue<IndexedSpan[]>;
  /** The height of all rows, or null before the first layout. */
  contentHeight: SharedValue<number | null>;
  listProps: Partial<FlashListProps<Item>> & { ref: AnimatedRef<FlashListRef<Item>> };
}

/** Mirrors a vertical FlashList's layout to the UI thread. */
export function useListGeometry<Item>(): ListGeometry<Item> {
  const listRef = useAnimatedRef<FlashListRef<Item>>();
  const scrollOffset = useScrollOffset(listRef);
  const rowSpans = useSharedValue<IndexedSpan[]>([]);
  const contentHeight = useSharedValue<number | null>(null);

  const publishLayout = useCallback(() => {
    const list = listRef.current;
    if (!list) return;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    rowSpans.set(
      range(startIndex - OVERSCAN_ROW_COUNT, endIndex + OVERSCAN_ROW_COUNT).flatMap(index => {
        const layout = list.getLayout(index);
        return layout ? { index, start: layout.y, size: layout.height } : [];
      }),
    );
    contentHeight.set(list.getChildContainerDimensions().height);
  }, [contentHeight, listRef, rowSpans]);

  const listProps = { ...STATIC_LIST_PROPS, ref: listRef, onCommitLayoutEffect: publishLayout };
  return { listRef, scrollOffset, rowSpans, contentHeight, listProps };
}

import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, type RefObject } from 'react';
import { useSavedScroll } from './useSavedScroll';

/** Returns the props that make a FlashList reopen at the row that was last at its top. */
export function useRowMemory<Item>(
  savedName: string,
  listRef: RefObject<FlashListRef<Item> | null>,
): { onLoad(): void; onScroll(): void } {
  const [savedIndex, saveIndex] = useSavedScroll(savedName);
  return useMemo(
    () => ({
      onLoad() {
        if (savedIndex > 0) void listRef.current?.scrollToIndex({ index: savedIndex });
      },
      onScroll: () => saveIndex(listRef.current?.getFirstVisibleIndex() ?? 0),
    }),
    [listRef, saveIndex, savedIndex],
  );
}

import { sizes, spacing } from '@tidelane/theme';
import { createContext, useContext, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomInsetContext } from './BottomInsetContext';

/** `narrow` suits sign-in cards, `regular` lists and forms, and `wide` grids. */
export type ContentWidth = 'narrow' | 'regular' | 'wide';

interface ContentInsets {
  paddingTop: number;
  paddingHorizontal: number;
  paddingBottom: number;
}

const MAX_WIDTHS: Record<ContentWidth, number> = {
  narrow: sizes.dialogMaxWidth,
  regular: sizes.contentMaxWidth,
  wide: sizes.wideContentMaxWidth,
};

/** The width of the enclosing `Screen`, which is less than the window's beside a rail or a pane. */
export const ContentWidthContext = createContext(0);

/**
 * Returns the `contentContainerStyle` of a scroll view or a FlashList: centered on a tablet, and
 * clear of the home indicator and the tab bar. Call it in a component rendered inside `Screen`.
 */
export function useContentInsets(width: ContentWidth = 'regular'): ContentInsets {
  const availableWidth = useContext(ContentWidthContext);
  const bottomInset = Math.max(useContext(BottomInsetContext), useSafeAreaInsets().bottom);
  const paddingHorizontal = Math.max(spacing.lg, (availableWidth - MAX_WIDTHS[width]) / 2);
  return useMemo(
    () => ({ paddingTop: spacing.lg, paddingHorizontal, paddingBottom: bottomInset + spacing.xl }),
    [paddingHorizontal, bottomInset],
  );
}

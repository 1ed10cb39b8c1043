import { startTransition, useCallback, useEffect, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import {
  scrollTo,
  useAnimatedRef,
  useReducedMotion,
  useScrollOffset,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import { useAppNavigation } from '../../../store/routes';
import { useLayout } from '../../../ui/useLayout';
import type { Span } from '../../drag/slots';
import { getRevealOffset, getSnapOffset, type ColumnLayout } from './columnLayout';
import { useSavedScroll } from './useSavedScroll';

/** React follows the scroll offset in steps of this size. */
const OFFSET_STEP = 150;
const OVERSCAN_WIDTH = 700;
/** The columns outside the viewport wait for the screen's transition to end. */
const OVERSCAN_DELAY_MS = 350;

/**
 * Less than half of a `partial` column is in the viewport. A `near` column keeps its cards mounted
 * outside it, and a `far` one does not.
 */
export type ColumnVisibility = 'visible' | 'partial' | 'near' | 'far';

export interface ColumnScroll {
  scrollRef: AnimatedRef<ScrollView>;
  scrollOffset: SharedValue<number>;
  scrollViewProps: ScrollViewProps;
  getVisibility(span: Span): ColumnVisibility;
  /** A worklet that scrolls `span` into view. Returns where in the viewport it will start. */
  revealSpan(span: Span): number;
}

/** Drives the columns' horizontal scroll view, which snaps on a phone and reopens where it was. */
export function useColumnScroll(savedName: string, layout: ColumnLayout): ColumnScroll {
  const { isTablet } = useLayout();
  const isAnimated = !useReducedMotion();
  const scrollRef = useAnimatedRef<ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const [savedOffset, saveOffset] = useSavedScroll(savedName);
  const isRestored = useRef(false);
  const [steppedOffset, setSteppedOffset] = useState(roundToStep(savedOffset));
  const { contentWidth, viewportWidth } = layout;
  const viewportStart = Math.min(steppedOffset, Math.max(0, contentWidth - viewportWidth));
  const overscanWidth = useOverscanWidth();
  useBackSwipe(viewportStart <= 0);

  function getVisibility({ start, size }: Span): ColumnVisibility {
    const viewportEnd = viewportStart + OFFSET_STEP + viewportWidth;
    const distance = Math.max(viewportStart - (start + size), start - viewportEnd);
    if (distance < 0)
      return start + size / 2 < viewportStart + viewportWidth ? 'visible' : 'partial';
    return distance < overscanWidth ? 'near' : 'far';
  }

  const revealSpan = useCallback(
    (span: Span) => {
      'worklet';
      const offset = isTablet
        ? getRevealOffset(layout, span, scrollOffset.get())
        : getSnapOffset(layout, span);
      scrollTo(scrollRef, offset, 0, isAnimated);
      return span.start - offset;
    },
    [isAnimated, isTablet, layout, scrollOffset, scrollRef],
  );

  const scrollViewProps: ScrollViewProps = {
    horizontal: true,
    showsHorizontalScrollIndicator: false,
    keyboardShouldPersistTaps: 'handled',
    snapToOffsets: isTablet ? undefined : layout.spans.map(span => getSnapOffset(layout, span)),
    decelerationRate: isTablet ? 'normal' : 'fast',
    scrollEventThrottle: 16,
    contentContainerStyle: { width: contentWidth },
    onScroll({ nativeEvent: { contentOffset } }) {
      saveOffset(contentOffset.x);
      startTransition(() => setSteppedOffset(roundToStep(contentOffset.x)));
    },
    onContentSizeChange() {
      if (!isRestored.current && savedOffset > 0)
        scrollRef.current?.scrollTo({ x: savedOffset, animated: false });
      isRestored.current = true;
    },
  };

  return { scrollRef, scrollOffset, scrollViewProps, getVisibility, revealSpan };
}

function roundToStep(offset: number): number {
  return Math.floor(offset / OFFSET_STEP) * OFFSET_STEP;
}

function useOverscanWidth(): number {
  const [overscanWidth, setOverscanWidth] = useState(0);
  useEffect(() => {
    const timeout = setTimeout(() => setOverscanWidth(OVERSCAN_WIDTH), OVERSCAN_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  return overscanWidth;
}

/** While there are columns to the left, a swipe from the edge must scroll and not leave the screen. */
function useBackSwipe(isEnabled: boolean): void {
  const navigation = useAppNavigation();
  useEffect(() => {
    if (isEnabled) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, isEnabled]);
}

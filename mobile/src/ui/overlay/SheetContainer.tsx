import BottomSheet from '@gorhom/bottom-sheet';
import { motion, sizes, spacing } from '@tidelane/theme';
import {
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../createStyles';
import { useLayout } from '../useLayout';
import { IsInSheetContext } from './IsInSheetContext';
import { IsOverlayOpenContext } from './OverlayLayer';

interface SheetContainerProps {
  /** The accessible name of the dialog. */
  label: string;
  /** The height of the content. The sheet is never taller than the window. */
  height: number;
  onClose(): void;
  children: ReactNode;
}

const ANIMATION = { duration: motion.durations.normal, easing: Easing.out(Easing.cubic) };
const CLOSED_INDEX = -1;
/** By default the pan activates in any direction, which cancels horizontal scrolling on Android. */
const PAN_ACTIVATION_OFFSETS: [number, number] = [-10, 10];

/** Slides a sheet in and out, lifts it above the keyboard and handles a downward swipe. */
export function SheetContainer({
  label,
  height,
  onClose,
  children,
}: SheetContainerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useLayout();
  const isOpen = useContext(IsOverlayOpenContext);
  const sheetRef = useRef<BottomSheet>(null);
  const [isSwipedClosed, setIsSwipedClosed] = useState(false);
  // The library does not follow a rotation that would put the sheet at the very top of its container.
  const maxHeight = useSafeAreaFrame().height - insets.top - spacing.xl;
  const snapPoints = useMemo(() => [Math.min(height, maxHeight)], [height, maxHeight]);

  useEffect(() => {
    if (!isOpen) sheetRef.current?.forceClose();
  }, [isOpen]);

  // The owner may keep the sheet open after a swipe, to confirm discarding typed text.
  useEffect(() => {
    if (!isOpen || !isSwipedClosed) return;
    const frame = requestAnimationFrame(() => sheetRef.current?.expand());
    return () => cancelAnimationFrame(frame);
  }, [isOpen, isSwipedClosed]);

  function handleIndexChange(index: number): void {
    setIsSwipedClosed(index === CLOSED_INDEX);
    if (isOpen && index === CLOSED_INDEX) onClose();
  }

  return (
    <BottomSheet
      ref={sheetRef}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      enablePanDownToClose
      activeOffsetY={PAN_ACTIVATION_OFFSETS}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      topInset={insets.top}
      animationConfigs={ANIMATION}
      onChange={handleIndexChange}
      handleComponent={null}
      backgroundComponent={null}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={{ marginHorizontal: Math.max(0, (width - sizes.sheetMaxWidth) / 2) }}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        style={[styles.sheet, !isOpen && styles.closing]}
      >
        <IsInSheetContext value>{children}</IsInSheetContext>
      </View>
    </BottomSheet>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  sheet: {
    flex: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  closing: { pointerEvents: 'none' },
}));

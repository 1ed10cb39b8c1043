import { spacing } from '@tidelane/theme';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from './createStyles';
import { useTopOverlayId } from './overlay/overlayStore';
import { dismissToast, useToastStore } from './showToast';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useBottomBarHeight } from './useToastClearance';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
/** The height above the safe area of the floating tab bar and its raised button. */
const TAB_BAR_CLEARANCE = 92;

/** Renders the toast above the tab bar and the keyboard, or at the top while an overlay is open. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state => state.height);
  const barHeight = useBottomBarHeight();
  const hasOpenOverlay = useTopOverlayId() !== undefined;
  const toast = useToastStore(state => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(dismissToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  const position = hasOpenOverlay
    ? { top: insets.top + spacing.md }
    : {
        bottom: Math.max(insets.bottom + TAB_BAR_CLEARANCE, barHeight, keyboardHeight) + spacing.sm,
      };

  function runAction(): void {
    dismissToast();
    action?.onPress();
  }

  return (
    <View style={[styles.container, position]}>
      <View role="status" style={styles.toast}>
        <Text style={styles.message}>{message}</Text>
        {action && (
          <Touchable onPress={runAction} style={styles.action}>
            <Text style={styles.actionLabel}>{action.label}</Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, fonts, radii, shadows, sizes }) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.md, color: colors.inverseText },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
  actionLabel: { fontFamily: fonts.bold, color: colors.inverseBrand },
}));

import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../createStyles';
import { Text } from '../Text';
import { Backdrop } from './Backdrop';
import { useOverlayFade } from './useOverlayFade';

export interface DialogPanelProps {
  title: string;
  message?: string;
  onClose(): void;
  /** A `Button`, or a `ButtonRow` with the main button last. */
  actions: ReactNode;
  children?: ReactNode;
}

/** A dialog's card, centered in the space between the status bar and the keyboard. */
export function DialogPanel({
  title,
  message,
  onClose,
  actions,
  children,
}: DialogPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state => state.height);
  const fadeStyle = useOverlayFade();
  return (
    <View
      style={[
        styles.container,
        { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, keyboardHeight) },
      ]}
    >
      <Backdrop onPress={onClose} />
      <Animated.View role="dialog" aria-modal aria-label={title} style={[styles.card, fadeStyle]}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="headline">
            {title}
          </Text>
          {message ? <Text color="muted">{message}</Text> : null}
          {children}
        </ScrollView>
        {actions}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  card: {
    width: '88%',
    maxWidth: sizes.dialogMaxWidth,
    maxHeight: '92%',
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.md },
}));

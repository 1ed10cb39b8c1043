import { spacing } from '@tidelane/theme';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useContentInsets, type ContentWidth } from './useContentInsets';

interface FormScrollViewProps extends ComponentProps<typeof KeyboardAwareScrollView> {
  width?: ContentWidth;
}

/** The space between the caret and the keyboard: enough for the field's error message. */
const KEYBOARD_OFFSET = 64;

/** A `ScreenScrollView` for forms: it keeps the focused field above the keyboard. */
export function FormScrollView({
  width,
  contentContainerStyle,
  ...scrollViewProps
}: FormScrollViewProps): ReactElement {
  const contentInsets = useContentInsets(width);
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[styles.content, contentInsets, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.lg } });

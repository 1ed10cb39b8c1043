import type { TextVariant } from '@tidelane/theme';
import { useContext, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createStyles } from './createStyles';
import { IsInSheetContext } from './overlay/IsInSheetContext';
import { SheetInput } from './overlay/SheetInput';
import { useTheme } from './useTheme';

export interface InputProps extends TextInputProps {
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A themed text input with no label or outline. In a `Sheet` it keeps clear of the keyboard. */
export function Input({ variant = 'body', style, ...inputProps }: InputProps): ReactElement {
  const { colors, scheme, typography } = useTheme();
  const styles = useStyles();
  const BaseInput = useContext(IsInSheetContext) ? SheetInput : TextInput;
  // The variant's line height is left out: on iOS it shifts a single line off center.
  const { fontFamily, fontSize } = typography[variant];
  return (
    <BaseInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.brand}
      keyboardAppearance={scheme}
      {...inputProps}
      style={[styles.input, { fontFamily, fontSize }, style]}
    />
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  input: {
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.text,
  },
}));

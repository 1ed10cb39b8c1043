import { spacing } from '@tidelane/theme';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Field } from './Field';
import { Icon, type IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { useFieldBoxStyles } from './useFieldBoxStyles';

export interface TextFieldProps extends Omit<InputProps, 'style'> {
  label: string;
  /** Keeps `label` only as the accessible name. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: IconComponent;
  /** Inside the outline, after the text, such as an `IconButton`. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A labeled text input with its error. With `secureTextEntry` it has a reveal button. */
export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  trailing,
  style,
  secureTextEntry = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Field label={isLabelHidden ? undefined : label} error={error} hint={hint} style={style}>
      <View
        style={[
          boxStyles.box,
          isFocused && boxStyles.focused,
          Boolean(error) && boxStyles.invalid,
          inputProps.readOnly && boxStyles.readOnly,
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon icon={icon} color="muted" />
          </View>
        )}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false })}
          {...inputProps}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide password' : 'Show password'}
            color="muted"
            size="md"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  icon: { marginLeft: spacing.md, marginRight: -spacing.sm },
  input: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  multiline: { minHeight: 96, maxHeight: 240, textAlignVertical: 'top' },
});

import { spacing } from '@tidelane/theme';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, type View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useFieldBoxStyles } from './useFieldBoxStyles';

interface FieldButtonProps {
  /** The button is named "<label>: <value or placeholder>". */
  label: string;
  value?: string;
  placeholder?: string;
  onPress(): void;
  icon?: IconComponent;
  isInvalid?: boolean;
  disabled?: boolean;
  ref?: Ref<View>;
}

/** A button that looks like a text field and opens a picker. Put it inside a `Field`. */
export function FieldButton({
  label,
  value,
  placeholder = 'Choose',
  onPress,
  icon = ChevronDown,
  isInvalid,
  disabled,
  ref,
}: FieldButtonProps): ReactElement {
  const boxStyles = useFieldBoxStyles();
  const text = value || placeholder;
  return (
    <Touchable
      ref={ref}
      aria-label={`${label}: ${text}`}
      disabled={disabled}
      onPress={() => onPress()}
      style={[boxStyles.box, isInvalid && boxStyles.invalid, styles.button]}
    >
      <Text color={value ? 'default' : 'muted'} numberOfLines={1} style={styles.value}>
        {text}
      </Text>
      <Icon icon={icon} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { gap: spacing.sm, paddingLeft: spacing.lg, paddingRight: spacing.md },
  value: { flex: 1 },
});

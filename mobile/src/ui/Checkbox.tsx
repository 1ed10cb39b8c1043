import Circle from 'lucide-react-native/icons/circle';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { createStyles } from './createStyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  /** Renders only the box; `label` remains its accessible name. */
  isLabelHidden?: boolean;
  shape?: 'square' | 'circle';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const ICONS = {
  square: { checked: SquareCheckBig, unchecked: Square },
  circle: { checked: CircleCheckBig, unchecked: Circle },
};

/** A checkbox with its label. It stays at full contrast when disabled, for read-only lists. */
export function Checkbox({
  label,
  isChecked,
  onChange,
  isLabelHidden = false,
  shape = 'square',
  disabled,
  style,
}: CheckboxProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={disabled}
      haptic="selection"
      onPress={() => onChange(!isChecked)}
      style={[styles.row, isLabelHidden && styles.centered, style]}
    >
      <Icon
        icon={isChecked ? ICONS[shape].checked : ICONS[shape].unchecked}
        size="lg"
        color={isChecked ? 'brand' : 'muted'}
      />
      {!isLabelHidden && (
        <Text color={isChecked ? 'muted' : 'default'} style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, opacity: 1 },
  centered: { justifyContent: 'center' },
  label: { flexShrink: 1, paddingVertical: spacing.xs },
}));

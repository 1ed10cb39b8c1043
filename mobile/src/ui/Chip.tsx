import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ColorDot } from './ColorDot';
import { createStyles } from './createStyles';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  /** Shows a cross and names the chip "Remove <label>"; `onPress` does the removal. */
  isRemovable?: boolean;
  /** Defaults to `checkbox` when `isSelected` is given, and to `button` otherwise. */
  role?: 'button' | 'checkbox' | 'radio' | 'tab';
  /** A `#RRGGBB` color, shown as a dot. */
  color?: string;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  /** Rendered before the label, such as an avatar. */
  leading?: ReactNode;
  disabled?: boolean;
}

/** A pill-shaped control that selects an option or removes one. */
export function Chip({
  label,
  onPress,
  isSelected,
  isRemovable = false,
  role = isSelected === undefined || isRemovable ? 'button' : 'checkbox',
  color,
  icon,
  trailingIcon = isRemovable ? X : undefined,
  leading,
  disabled,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const textColor = isSelected ? 'onBrand' : 'default';

  return (
    <Touchable
      role={role}
      aria-label={isRemovable ? `Remove ${label}` : undefined}
      aria-checked={role === 'checkbox' || role === 'radio' ? Boolean(isSelected) : undefined}
      aria-selected={role === 'tab' ? isSelected : undefined}
      disabled={disabled}
      haptic="selection"
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {leading}
        {color ? <ColorDot color={color} /> : null}
        {icon && <Icon icon={icon} size="sm" color={textColor} />}
        <Text variant="captionStrong" color={textColor} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size="sm" color={textColor} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  target: { justifyContent: 'center', maxWidth: 256 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
  label: { flexShrink: 1 },
}));

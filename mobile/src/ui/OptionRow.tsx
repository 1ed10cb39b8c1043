import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ColorDot } from './ColorDot';
import { createStyles } from './createStyles';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface OptionContent {
  /** The start of the row's accessible name. */
  label: string;
  description?: string;
  icon?: IconComponent;
  /** A `#RRGGBB` color, shown as a dot. */
  color?: string;
  /** Rendered before the label, such as an avatar. */
  leading?: ReactNode;
  isDestructive?: boolean;
  disabled?: boolean;
}

interface OptionRowProps {
  option: OptionContent;
  role: 'menuitem' | 'radio' | 'checkbox';
  isSelected?: boolean;
  onPress(): void;
  /** Replaces the row's default content. The check mark stays. */
  children?: ReactNode;
}

/** One row of a menu or a dropdown list. */
export function OptionRow({
  option,
  role,
  isSelected = false,
  onPress,
  children,
}: OptionRowProps): ReactElement {
  const styles = useStyles();
  const { label, description, icon, color, leading, isDestructive, disabled } = option;
  return (
    <Touchable
      role={role}
      aria-label={description ? `${label}, ${description}` : label}
      aria-checked={role === 'menuitem' ? undefined : isSelected}
      accessibilityState={role === 'menuitem' ? { selected: isSelected } : undefined}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
      pressedStyle={styles.pressed}
    >
      <View style={styles.content}>
        {children ?? (
          <>
            {leading}
            {color ? <ColorDot color={color} size={10} /> : null}
            {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'muted'} />}
            <View style={styles.text}>
              <Text
                color={isDestructive ? 'danger' : 'default'}
                numberOfLines={2}
                style={isSelected ? styles.selectedLabel : styles.label}
              >
                {label}
              </Text>
              {description ? (
                <Text variant="caption" color="muted">
                  {description}
                </Text>
              ) : null}
            </View>
          </>
        )}
      </View>
      {isSelected && <Icon icon={Check} color="brand" />}
    </Touchable>
  );
}

const useStyles = createStyles(({ fonts, radii, sizes, spacing, tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    marginHorizontal: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  pressed: { backgroundColor: tones.neutral.background },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  label: { fontFamily: fonts.medium },
  selectedLabel: { fontFamily: fonts.bold },
}));

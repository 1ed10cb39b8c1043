import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from './createStyles';
import type { TextColor } from './getTextColor';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type IconButtonVariant = 'plain' | 'tinted' | 'primary';

interface IconButtonProps {
  icon: IconComponent;
  /** The accessible name. The badge is hidden from screen readers, so include its count here. */
  label: string;
  onPress(): void;
  variant?: IconButtonVariant;
  color?: TextColor;
  /** The icon's size. The target is always 44 pt. */
  size?: 'sm' | 'md' | 'lg';
  badgeCount?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const MAX_BADGE_COUNT = 99;
const ICON_COLORS: Record<IconButtonVariant, TextColor> = {
  plain: 'default',
  tinted: 'brand',
  primary: 'onBrand',
};

/** A round icon-only action with an optional count badge. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = ICON_COLORS[variant],
  size = 'lg',
  badgeCount = 0,
  disabled,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}
      pressedStyle={variant === 'plain' ? styles.pressed : undefined}
    >
      <Icon icon={icon} size={size} color={color} />
      {badgeCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="micro" color="onBrand" maxFontSizeMultiplier={1.3}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing, tones }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  tinted: { backgroundColor: colors.brandTint },
  primary: { backgroundColor: colors.brand },
  pressed: { backgroundColor: tones.neutral.background },
  badge: {
    position: 'absolute',
    top: spacing.xxs,
    right: spacing.xxs,
    minWidth: 17,
    minHeight: 17,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
  },
}));

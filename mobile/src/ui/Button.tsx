import { motion } from '@tidelane/theme';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { createStyles } from './createStyles';
import { getTextColor, type TextColor } from './getTextColor';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTheme } from './useTheme';

type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'ghost' | 'danger';

/** A button that a notice, a toast, a header or an empty state renders for its caller. */
export interface ButtonAction {
  label: string;
  onPress(): void;
  icon?: IconComponent;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  /** Replaces `label` as the accessible name. */
  'aria-label'?: string;
  /** Positions the button; it fills the width of a column by default. */
  style?: StyleProp<ViewStyle>;
}

/** A small button shares its line with a title, which it must not displace. */
const SMALL_MAX_FONT_SCALE = 1.5;

const LABEL_COLORS: Record<ButtonVariant, TextColor> = {
  primary: 'onBrand',
  secondary: 'default',
  tinted: 'brand',
  ghost: 'brand',
  danger: 'onDanger',
};

/** A labeled action, with a small spring and a haptic on press. */
export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  disabled = false,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const color = LABEL_COLORS[variant];

  function animateScale(target: number): void {
    if (!isMotionReduced) scale.set(withSpring(target, motion.spring));
  }

  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      haptic="selection"
      onPress={() => onPress()}
      onPressIn={() => animateScale(motion.pressedScale)}
      onPressOut={() => animateScale(1)}
      style={[styles.target, isLoading && styles.dimmed, style]}
      pressedStyle={styles.dimmed}
    >
      <Animated.View style={[styles.body, styles[size], styles[variant], scaleStyle]}>
        {isLoading && <ActivityIndicator aria-hidden color={getTextColor(theme, color)} />}
        {!isLoading && icon && (
          <Icon icon={icon} size={size === 'small' ? 'sm' : 'md'} color={color} />
        )}
        <Text
          variant={size === 'small' ? 'captionStrong' : 'bodyStrong'}
          color={color}
          align="center"
          maxFontSizeMultiplier={size === 'small' ? SMALL_MAX_FONT_SCALE : undefined}
          style={styles.label}
        >
          {label}
        </Text>
      </Animated.View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, fonts, radii, sizes, spacing }) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  dimmed: { opacity: 0.8 },
  body: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  label: { flexShrink: 1, fontFamily: fonts.bold },
  regular: {
    minHeight: sizes.control,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  small: {
    minHeight: 36,
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  primary: { backgroundColor: colors.brand },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.borderStrong },
  tinted: { backgroundColor: colors.brandTint },
  ghost: { paddingHorizontal: spacing.sm },
  danger: { backgroundColor: colors.danger },
}));

import { getTint, type Tone } from '@tidelane/theme';
import { memo, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { ColorDot } from './ColorDot';
import { createStyles } from './createStyles';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useTheme } from './useTheme';

interface PillProps {
  label: string | number;
  tone?: Tone;
  /** A `#RRGGBB` color, shown as a dot on its tint. Takes precedence over `tone`. */
  color?: string;
  icon?: IconComponent;
  style?: StyleProp<ViewStyle>;
}

/** A small read-only tag: a priority, a label, a role or a count. Place it in a row. */
export const Pill = memo(function Pill({
  label,
  tone = 'neutral',
  color,
  icon,
  style,
}: PillProps): ReactElement {
  const { scheme, tones } = useTheme();
  const styles = useStyles();
  const backgroundColor = color ? getTint(color, scheme) : tones[tone].background;
  const textColor = color ? 'default' : tone;
  return (
    <View style={[styles.pill, { backgroundColor }, style]}>
      {color ? <ColorDot color={color} size={7} /> : null}
      {icon && <Icon icon={icon} size="xs" color={textColor} />}
      <Text variant="micro" color={textColor} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
});

const useStyles = createStyles(({ radii, spacing }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
}));

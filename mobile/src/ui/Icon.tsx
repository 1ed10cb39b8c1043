import { iconSizes } from '@tidelane/theme';
import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getTextColor, type TextColor } from './getTextColor';
import { useTheme } from './useTheme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: keyof typeof iconSizes;
  color?: TextColor;
}

/** A decorative Lucide icon in a theme color, hidden from screen readers. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 'md',
  color = 'default',
}: IconProps): ReactElement {
  const theme = useTheme();
  return (
    <Glyph
      aria-hidden
      size={iconSizes[size]}
      color={getTextColor(theme, color)}
      style={styles.icon}
    />
  );
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });

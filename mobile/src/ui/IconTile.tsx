import { getTint, iconSizes, radii, type Tone } from '@tidelane/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconComponent } from './Icon';
import { useTheme } from './useTheme';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  /** A `#RRGGBB` color, such as a project's. Takes precedence over `tone`. */
  color?: string;
  size?: 'small' | 'regular' | 'large';
}

const ICON_SIZES = { small: iconSizes.sm, regular: iconSizes.md, large: iconSizes.xl };

/** A decorative icon on a tinted rounded square. */
export function IconTile({
  icon: Glyph,
  tone = 'brand',
  color,
  size = 'regular',
}: IconTileProps): ReactElement {
  const { scheme, tones } = useTheme();
  const backgroundColor = color ? getTint(color, scheme) : tones[tone].background;
  return (
    <View aria-hidden style={[styles.tile, styles[size], { backgroundColor }]}>
      <Glyph size={ICON_SIZES[size]} color={color ?? tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 28, height: 28, borderRadius: radii.sm },
  regular: { width: 40, height: 40, borderRadius: radii.md },
  large: { width: 64, height: 64, borderRadius: radii.card },
});

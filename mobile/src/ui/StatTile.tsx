import { spacing, type Tone } from '@tidelane/theme';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from './Card';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useMaxFontScale } from './useMaxFontScale';
import { useTheme } from './useTheme';

interface StatTileProps {
  label: string;
  value: string | number;
  caption?: string;
  icon: IconComponent;
  tone?: Tone;
  onPress?(): void;
}

const LABEL_MAX_FONT_SCALE = 1.4;

/** One key figure. Put tiles in a row, where they share the width equally. */
export function StatTile({
  label,
  value,
  caption,
  icon,
  tone,
  onPress,
}: StatTileProps): ReactElement {
  const { typography } = useTheme();
  const maxFontScale = useMaxFontScale(LABEL_MAX_FONT_SCALE);
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScale);
  // Room for two lines keeps the values of a row of tiles level when one label wraps.
  const minHeight = 2 * typography.overline.lineHeight * fontScale;
  return (
    <Card
      role={onPress ? 'button' : 'group'}
      aria-label={onPress ? undefined : label}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.header, { minHeight }]}>
        <Text
          variant="overline"
          color="muted"
          maxFontSizeMultiplier={maxFontScale}
          style={styles.label}
        >
          {label}
        </Text>
        <IconTile icon={icon} tone={tone} size="small" />
      </View>
      <Text variant="title">{value}</Text>
      {caption ? (
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, width: '100%', paddingVertical: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1 },
});

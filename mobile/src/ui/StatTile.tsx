import { spacing, type Tone } from '@tidelane/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface StatTileProps {
  label: string;
  value: string | number;
  caption?: string;
  icon: IconComponent;
  tone?: Tone;
  onPress?(): void;
}

/** One key figure. Put tiles in a row, where they share the width equally. */
export function StatTile({
  label,
  value,
  caption,
  icon,
  tone,
  onPress,
}: StatTileProps): ReactElement {
  return (
    <Card
      role={onPress ? 'button' : 'group'}
      aria-label={onPress ? undefined : label}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.header}>
        <Text variant="overline" color="muted" maxFontSizeMultiplier={1.4} style={styles.label}>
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

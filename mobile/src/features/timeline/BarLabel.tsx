import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextColor } from '../../ui/getTextColor';
import { Text } from '../../ui/Text';
import { GRID_MAX_FONT_SCALE } from '../calendar/dayCellProps';

interface BarLabelProps {
  text: string;
  color: TextColor;
  /** The bar's left edge, in points from the start of the axis. */
  left: number;
}

/** The line above a bar. It starts at the bar, or further left when it would not fit. */
export function BarLabel({ text, color, left }: BarLabelProps): ReactElement {
  return (
    <View style={styles.line}>
      <View style={[styles.indent, { width: Math.max(0, left) }]} />
      <Text
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  indent: { flexShrink: 1 },
  text: { flexShrink: 0, maxWidth: '100%' },
});

import { spacing } from '@tidelane/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Graphic } from '../../../ui/Graphic';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { useBarColors } from './useBarColors';

export interface BarRowContent {
  id: string;
  label: string;
  leading: ReactElement;
  value: number;
  /** The part of `value` that is drawn in the accent color. */
  emphasizedValue: number;
  valueText: string;
  /** Follows `label` and `valueText` in the accessible name. */
  description: string;
  onPress(): void;
}

interface BarRowProps {
  row: BarRowContent;
  /** The value that fills the track. */
  maxValue: number;
}

const BAR_HEIGHT = 6;

/** One horizontal bar with its label and value. */
export function BarRow({ row, maxValue }: BarRowProps): ReactElement {
  const colors = useBarColors();
  const renderBar = (value: number, fill: string): ReactElement => (
    <Rect
      width={`${(100 * value) / maxValue}%`}
      height={BAR_HEIGHT}
      rx={BAR_HEIGHT / 2}
      fill={fill}
    />
  );
  return (
    <Touchable onPress={() => row.onPress()} style={styles.row}>
      {row.leading}
      <View style={styles.content}>
        <View style={styles.row}>
          <Text numberOfLines={2} style={styles.label}>
            {row.label}
          </Text>
          <Text variant="bodyStrong">{row.valueText}</Text>
        </View>
        <Graphic label={row.description}>
          <Svg aria-hidden width="100%" height={BAR_HEIGHT}>
            {renderBar(maxValue, colors.track)}
            {row.value > row.emphasizedValue && renderBar(row.value, colors.muted)}
            {renderBar(row.emphasizedValue, colors.emphasized)}
          </Svg>
        </Graphic>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1, gap: spacing.xs },
  label: { flex: 1 },
});

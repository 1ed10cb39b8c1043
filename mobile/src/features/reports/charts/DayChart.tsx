import type { Day } from '@tidelane/domain/model/base';
import type { TimeGroup } from '@tidelane/domain/time/loggedTime';
import { sizes, spacing } from '@tidelane/theme';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Card } from '../../../ui/Card';
import { ColorDot } from '../../../ui/ColorDot';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Text } from '../../../ui/Text';
import { DayColumn } from './DayColumn';
import { useBarColors } from './useBarColors';

interface DayChartProps {
  days: TimeGroup[];
  onOpenDay(day: Day): void;
}

/** Hours per day. It scrolls sideways when the days would be narrower than a touch target. */
export function DayChart({ days, onOpenDay }: DayChartProps): ReactElement {
  const colors = useBarColors();
  const [chartWidth, setChartWidth] = useState(0);
  const columnWidth = Math.max(sizes.touchTarget, Math.floor(chartWidth / days.length));
  const isScrollable = chartWidth > 0 && columnWidth * days.length > chartWidth;
  const maxSeconds = Math.max(...days.map(day => day.total_sec));
  return (
    <Card role="group" aria-label="Hours per day" style={styles.card}>
      <SectionHeader
        title="Hours per day"
        detail={isScrollable ? `Swipe for all ${days.length} days` : undefined}
      />
      <FlatList
        horizontal
        data={days}
        renderItem={({ item }) => (
          <DayColumn
            time={item}
            maxSeconds={maxSeconds}
            width={columnWidth}
            onPress={() => onOpenDay(item.key)}
          />
        )}
        getItemLayout={(_, index) => ({ index, length: columnWidth, offset: index * columnWidth })}
        windowSize={9}
        showsHorizontalScrollIndicator={false}
        onLayout={event => setChartWidth(event.nativeEvent.layout.width)}
      />
      <View aria-hidden style={styles.legend}>
        <ColorDot color={colors.emphasized} />
        <Text variant="caption" color="muted" style={styles.legendLabel}>
          Billable
        </Text>
        <ColorDot color={colors.muted} />
        <Text variant="caption" color="muted">
          Not billable
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  legend: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  legendLabel: { marginRight: spacing.sm },
});

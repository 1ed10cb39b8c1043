import { isDayInRange } from '@tidelane/domain/days';
import { formatPeriod } from '@tidelane/domain/scheduling/periods';
import { spacing } from '@tidelane/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRegion } from '../../store/useRegion';
import { useToday } from '../../store/useToday';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { GRID_MAX_FONT_SCALE } from '../calendar/dayCellProps';
import { PeriodButtons } from '../calendar/PeriodButtons';
import type { TimelineOptions } from './timelineOptions';
import type { TimelinePeriod } from './useTimelinePeriod';

const SCALE_OPTIONS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

const GROUPING_OPTIONS = [
  { value: 'column', label: 'Column' },
  { value: 'person', label: 'Person' },
] as const;

interface TimelineToolbarProps {
  period: TimelinePeriod;
  options: TimelineOptions;
  onChangeOptions(changes: Partial<TimelineOptions>): void;
}

/** The period with its buttons, then the grouping and the scale: one line on a tablet, two on a phone. */
export function TimelineToolbar({
  period,
  options,
  onChangeOptions,
}: TimelineToolbarProps): ReactElement {
  const { locale } = useRegion();
  const today = useToday();
  return (
    <View style={styles.toolbar}>
      <View style={[styles.group, styles.period]}>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
          style={styles.title}
        >
          {formatPeriod(period.range, locale)}
        </Text>
        <PeriodButtons
          scale={options.scale}
          isAtToday={isDayInRange(today, period.range)}
          onShowToday={period.showToday}
          onStep={period.stepPeriod}
        />
      </View>
      <View style={styles.group}>
        <SegmentedControl
          label="Grouping"
          options={GROUPING_OPTIONS}
          value={options.grouping}
          onChange={grouping => onChangeOptions({ grouping })}
          style={styles.control}
        />
        <SegmentedControl
          label="Scale"
          options={SCALE_OPTIONS}
          value={options.scale}
          onChange={scale => onChangeOptions({ scale })}
          style={styles.control}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  group: {
    flexGrow: 1,
    // Without a basis, Yoga measures a group with flexible children as a whole line.
    flexBasis: 340,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
  },
  period: { flexGrow: 10 },
  title: { flexShrink: 1 },
  control: { flexGrow: 1, flexShrink: 1 },
});

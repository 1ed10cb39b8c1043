import { spacing } from '@tidelane/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDayFormat } from '../../store/useDayFormat';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useContentInsets } from '../../ui/useContentInsets';
import { GRID_MAX_FONT_SCALE } from './dayCellProps';
import { DayGrid, type DayGridProps } from './DayGrid';
import { DAYS_PER_WEEK } from './gridGeometry';
import { MonthHeader } from './MonthHeader';
import { PeriodSwipeArea } from './PeriodSwipeArea';
import { useCalendarLayout } from './useCalendarLayout';

/** The month or week. It does not scroll with the list, so its days are always drop targets. */
export function MonthCard(gridProps: DayGridProps): ReactElement {
  const { formatDay } = useDayFormat();
  const { hasTitles, isSideBySide, isFullWidth } = useCalendarLayout();
  const { paddingBottom } = useContentInsets();
  const { page } = gridProps;
  return (
    <Card
      padding="none"
      style={[
        styles.card,
        hasTitles && styles.large,
        isFullWidth && styles.fullWidth,
        isSideBySide && { marginBottom: paddingBottom, marginRight: 0 },
      ]}
    >
      <MonthHeader page={page} />
      <PeriodSwipeArea onStep={page.stepPeriod} style={hasTitles && styles.fill}>
        <View aria-hidden style={styles.weekdays}>
          {page.days.slice(0, DAYS_PER_WEEK).map((day, index) => (
            <Text
              key={index}
              variant="overline"
              color="muted"
              align={hasTitles ? undefined : 'center'}
              maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
              style={styles.weekday}
            >
              {formatDay(day, hasTitles ? 'weekdayShort' : 'weekdayNarrow')}
            </Text>
          ))}
        </View>
        <DayGrid {...gridProps} />
      </PeriodSwipeArea>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginTop: spacing.lg,
    marginHorizontal: spacing.lg,
    padding: spacing.sm,
    paddingTop: spacing.xs,
    overflow: 'hidden',
  },
  fullWidth: {
    marginTop: 0,
    marginHorizontal: 0,
    paddingHorizontal: spacing.xs,
    borderWidth: 0,
    borderBottomWidth: 1,
    borderRadius: 0,
  },
  // The day's list has a flex of 1.
  large: { flex: 2 },
  fill: { flex: 1 },
  weekdays: { flexDirection: 'row', paddingBottom: spacing.xs },
  weekday: { flex: 1, paddingHorizontal: spacing.sm },
});

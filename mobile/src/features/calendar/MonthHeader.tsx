import { isDayInRange } from '@tidelane/domain/days';
import { formatPeriod } from '@tidelane/domain/scheduling/periods';
import { spacing } from '@tidelane/theme';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRegion } from '../../store/useRegion';
import { useToday } from '../../store/useToday';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { GRID_MAX_FONT_SCALE } from './dayCellProps';
import { PeriodButtons } from './PeriodButtons';
import type { CalendarPage } from './useCalendarPage';

interface MonthHeaderProps {
  page: CalendarPage;
}

/** The month's name, which switches between a month and a week, and the period buttons. */
export function MonthHeader({ page }: MonthHeaderProps): ReactElement {
  const today = useToday();
  const title = formatPeriod(page.period, useRegion().locale);
  const isMonth = page.scale === 'month';
  return (
    <View style={styles.header}>
      <Touchable
        aria-label={`${title}, show ${isMonth ? 'one week' : 'the month'}`}
        onPress={page.toggleScale}
        style={styles.toggle}
      >
        <Text
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        <Icon icon={isMonth ? ChevronUp : ChevronDown} size="sm" color="muted" />
      </Touchable>
      <PeriodButtons
        scale={page.scale}
        isAtToday={page.selectedDay === today && isDayInRange(today, page.period)}
        onShowToday={page.showToday}
        onStep={page.stepPeriod}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingLeft: spacing.sm },
  toggle: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
});

import { isDayInRange, listDays, type DayRange } from '@tidelane/domain/days';
import type { Day } from '@tidelane/domain/model/base';
import {
  addPeriods,
  expandToWholeWeeks,
  getPeriodRange,
  type Scale,
} from '@tidelane/domain/scheduling/periods';
import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useRegion } from '../../store/useRegion';
import { useToday } from '../../store/useToday';

/** In a lower window, a month leaves no room for the day's tasks. */
const MIN_HEIGHT_FOR_MONTH = 620;

export interface CalendarPage {
  scale: Scale;
  period: DayRange;
  /** The days of the grid: `period`, extended to whole weeks. */
  days: Day[];
  /** Stays when the period changes, so that its tasks can be dragged to another month. */
  selectedDay: Day;
  /** True while the list shows the tasks without a deadline instead of `selectedDay`. */
  isUnscheduledShown: boolean;
  selectDay(day: Day): void;
  showUnscheduled(): void;
  showToday(): void;
  stepPeriod(periodCount: number): void;
  toggleScale(): void;
}

/** The period that a calendar shows, and what is selected in it. */
export function useCalendarPage(): CalendarPage {
  const today = useToday();
  const { firstDayOfWeek } = useRegion();
  const { height } = useWindowDimensions();
  const [chosenScale, setChosenScale] = useState<Scale>();
  const [anchorDay, setAnchorDay] = useState(today);
  const [selectedDay, setSelectedDay] = useState(today);
  const [isUnscheduledShown, setIsUnscheduledShown] = useState(false);

  const scale = chosenScale ?? (height < MIN_HEIGHT_FOR_MONTH ? 'week' : 'month');
  const period = useMemo(
    () => getPeriodRange(anchorDay, scale, firstDayOfWeek),
    [anchorDay, scale, firstDayOfWeek],
  );
  const days = useMemo(
    () => listDays(expandToWholeWeeks(period, firstDayOfWeek)),
    [period, firstDayOfWeek],
  );
  const selectDay = useCallback((day: Day) => {
    setSelectedDay(day);
    setIsUnscheduledShown(false);
  }, []);

  return {
    scale,
    period,
    days,
    selectedDay,
    isUnscheduledShown,
    selectDay,
    showUnscheduled: () => setIsUnscheduledShown(true),
    stepPeriod: periodCount => setAnchorDay(addPeriods(anchorDay, scale, periodCount)),
    showToday() {
      setAnchorDay(today);
      selectDay(today);
    },
    toggleScale() {
      if (isDayInRange(selectedDay, period)) setAnchorDay(selectedDay);
      setChosenScale(scale === 'month' ? 'week' : 'month');
    },
  };
}

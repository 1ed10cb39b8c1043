import {
  formatDay,
  formatDayHeading,
  formatRelativeDay,
  type DayStyle,
} from '@tidelane/domain/formatDay';
import type { Day } from '@tidelane/domain/model/base';
import { useMemo } from 'react';
import { useRegion } from './useRegion';
import { useToday } from './useToday';

interface DayFormat {
  formatDay(day: Day, style: DayStyle): string;
  /** "Today", "Tomorrow", or the date, with its year when that is not the current one. */
  formatRelativeDay(day: Day): string;
  /** "Today", "Yesterday", or the weekday and the date. */
  formatDayHeading(day: Day): string;
}

/** Formats calendar days as the device's region writes them. */
export function useDayFormat(): DayFormat {
  const { locale } = useRegion();
  const today = useToday();
  return useMemo(
    () => ({
      formatDay: (day, style) => formatDay(day, style, locale),
      formatRelativeDay: day => formatRelativeDay(day, today, locale),
      formatDayHeading: day => formatDayHeading(day, today, locale),
    }),
    [locale, today],
  );
}

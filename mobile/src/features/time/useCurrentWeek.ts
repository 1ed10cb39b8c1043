import { getWeekRange, type DayRange } from '@tidelane/domain/days';
import { useMemo } from 'react';
import { useRegion } from '../../store/useRegion';
import { useToday } from '../../store/useToday';

export function useCurrentWeek(): DayRange {
  const today = useToday();
  const { firstDayOfWeek } = useRegion();
  return useMemo(() => getWeekRange(today, firstDayOfWeek), [today, firstDayOfWeek]);
}

import { addDays, type DayRange } from '@tidelane/domain/days';
import { addPeriods, getPeriodRange, type Scale } from '@tidelane/domain/scheduling/periods';
import { useCallback, useMemo, useState } from 'react';
import { useRegion } from '../../store/useRegion';
import { useToday } from '../../store/useToday';

export interface TimelinePeriod {
  range: DayRange;
  showToday(): void;
  /** Shows a whole week or month again after `scrollByDays`. */
  stepPeriod(periodCount: number): void;
  scrollByDays(dayCount: number): void;
}

/** The days that the timeline shows. */
export function useTimelinePeriod(scale: Scale): TimelinePeriod {
  const today = useToday();
  const { firstDayOfWeek } = useRegion();
  const [{ anchorDay, dayOffset }, setPosition] = useState({ anchorDay: today, dayOffset: 0 });

  const range = useMemo(() => {
    const { from, to } = getPeriodRange(anchorDay, scale, firstDayOfWeek);
    return { from: addDays(from, dayOffset), to: addDays(to, dayOffset) };
  }, [anchorDay, dayOffset, scale, firstDayOfWeek]);

  const scrollByDays = useCallback((dayCount: number) => {
    setPosition(position => ({ ...position, dayOffset: position.dayOffset + dayCount }));
  }, []);

  function stepPeriod(periodCount: number): void {
    const trailingDay = periodCount > 0 ? range.from : range.to;
    setPosition({ anchorDay: addPeriods(trailingDay, scale, periodCount), dayOffset: 0 });
  }

  return {
    range,
    scrollByDays,
    stepPeriod,
    showToday: () => setPosition({ anchorDay: today, dayOffset: 0 }),
  };
}

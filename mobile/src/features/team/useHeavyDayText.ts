import { addDays } from '@tidelane/domain/days';
import type { Task } from '@tidelane/domain/model/task';
import { UPCOMING_DAY_COUNT } from '@tidelane/domain/team/dueGroups';
import { findHeavyDay } from '@tidelane/domain/team/workload';
import { range } from 'es-toolkit';
import { useMemo } from 'react';
import { useDayFormat } from '../../store/useDayFormat';
import { useToday } from '../../store/useToday';

/** Names the first heavy day of the coming week, as "Heavy today" or "Heavy on Thu", if there is one. */
export function useHeavyDayText(openTasks: Task[]): string | null {
  const today = useToday();
  const { formatDay } = useDayFormat();
  const days = useMemo(
    () => range(UPCOMING_DAY_COUNT).map(offset => addDays(today, offset)),
    [today],
  );
  const heavyDay = findHeavyDay(openTasks, days);
  if (!heavyDay) return null;
  return heavyDay === today ? 'Heavy today' : `Heavy on ${formatDay(heavyDay, 'weekdayShort')}`;
}

import { groupTimes, listDailyTimes } from '@tidelane/domain/time/loggedTime';
import { queryTimeTotals } from '@tidelane/domain/time/timeQueries';
import { useMemo } from 'react';
import { useLiveQuery } from '../../store/useLiveQuery';
import { useWorkspace } from '../../store/useWorkspace';
import { useCurrentWeek } from './useCurrentWeek';
import { useHoursFormat } from './useHoursFormat';

/** Returns each member's hours this week as text, such as "14.5 h", by user id. */
export function useWeekHoursByMember(): ReadonlyMap<string, string> {
  const week = useCurrentWeek();
  const formatHours = useHoursFormat();
  const { documents: totals } = useLiveQuery(queryTimeTotals(useWorkspace().id, week));
  return useMemo(() => {
    const groups = groupTimes(listDailyTimes(totals, week), time => time.user_id);
    return new Map(groups.map(group => [group.key, `${formatHours(group.total_sec)} h`]));
  }, [totals, week, formatHours]);
}

import {
  getPeriod,
  type Period,
  type PeriodUnit,
  type WorkloadColumn,
} from '@tidelane/domain/team/workload';
import { range } from 'es-toolkit';
import { useMemo } from 'react';
import { useDayFormat } from '../../../store/useDayFormat';
import { useRegion } from '../../../store/useRegion';
import { useToday } from '../../../store/useToday';

export type GridColumn = WorkloadColumn & {
  key: string;
  /** In full, such as "Thursday 13 May". */
  name: string;
  /** The short form above the column, on up to two lines. */
  heading: string;
  isCurrent?: boolean;
};

const NO_BREAK_SPACE = '\u00A0';

const OVERDUE_COLUMN: GridColumn = {
  kind: 'overdue',
  key: 'overdue',
  name: 'overdue',
  heading: 'Late',
};
const UNDATED_COLUMN: GridColumn = {
  kind: 'undated',
  key: 'undated',
  name: 'no date',
  heading: 'No\ndate',
};

interface WorkloadColumns {
  columns: GridColumn[];
  /** The dates that the columns span. */
  title: string;
}

/** Returns the columns of page `pageIndex`, where a page has `periodCount` days or weeks. */
export function useWorkloadColumns(
  unit: PeriodUnit,
  pageIndex: number,
  periodCount: number,
): WorkloadColumns {
  const today = useToday();
  const { firstDayOfWeek } = useRegion();
  const { formatDay } = useDayFormat();

  return useMemo(() => {
    const getPagePeriod = (offset: number): Period =>
      getPeriod(unit, pageIndex * periodCount + offset, today, firstDayOfWeek);

    function createColumn(period: Period): GridColumn {
      const { from } = period;
      const dayOfMonth = Number(from.slice(-2));
      return {
        ...period,
        key: `${unit}/${from}`,
        name:
          unit === 'day'
            ? formatDay(from, 'weekdayDayMonth')
            : `week of ${formatDay(from, 'dayMonth')}`,
        heading: `${formatDay(from, unit === 'day' ? 'weekdayShort' : 'monthShort')}\n${dayOfMonth}`,
        isCurrent: from === today,
      };
    }

    const firstDay = getPagePeriod(0).from;
    const lastDay = getPagePeriod(periodCount - 1).to;
    return {
      columns: [
        OVERDUE_COLUMN,
        ...range(periodCount).map(getPagePeriod).map(createColumn),
        UNDATED_COLUMN,
      ],
      title: [firstDay, lastDay]
        .map(day => formatDay(day, 'dayMonth').replaceAll(' ', NO_BREAK_SPACE))
        .join(' – '),
    };
  }, [unit, pageIndex, periodCount, today, firstDayOfWeek, formatDay]);
}

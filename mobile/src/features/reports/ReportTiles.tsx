import { roundHours } from '@tidelane/domain/time/durations';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import type { ReportDetailParams } from '../../store/reportRoutes';
import { useAppNavigation } from '../../store/routes';
import { Grid } from '../../ui/Grid';
import { StatTile } from '../../ui/StatTile';
import { useHoursFormat } from '../time/useHoursFormat';
import type { ReportSectionProps } from './reportProps';

/** The report's four key figures. */
export function ReportTiles({ report, selection }: ReportSectionProps): ReactElement {
  const navigation = useAppNavigation();
  const formatHours = useHoursFormat();
  const { total_sec, billable_sec } = report.time;
  const changeSec = total_sec - report.previous_time.total_sec;
  const visibleChangeSec = roundHours(Math.abs(changeSec)) === 0 ? 0 : changeSec;

  function openDetail(kind: ReportDetailParams['kind'], title: string): void {
    navigation.navigate('ReportDetail', { kind, title, selection });
  }

  return (
    <Grid phoneColumnCount={2} tabletColumnCount={4}>
      <StatTile
        label="Hours"
        icon={Clock}
        value={formatHours(total_sec)}
        caption={describeChange(visibleChangeSec, formatHours)}
        onPress={() => openDetail('entries', 'Hours')}
      />
      <StatTile
        label="Billable"
        icon={Wallet}
        tone="info"
        value={formatHours(billable_sec)}
        caption={`${formatHours(total_sec - billable_sec)} not billable`}
        onPress={() => openDetail('billableEntries', 'Hours')}
      />
      <StatTile
        label="Completed"
        icon={CircleCheck}
        tone="success"
        value={report.completed_count}
        caption={describeChange(report.completed_count - report.previous_completed_count, String)}
        onPress={() => openDetail('completedTasks', 'Completed')}
      />
      <StatTile
        label="Overdue"
        icon={CalendarX}
        tone="danger"
        value={report.overdue_count}
        caption="As of today"
        onPress={() => openDetail('overdueTasks', 'Overdue')}
      />
    </Grid>
  );
}

function describeChange(change: number, formatAmount: (amount: number) => string): string {
  if (change === 0) return 'Same as before';
  return `${formatAmount(Math.abs(change))} ${change > 0 ? 'more' : 'fewer'} than before`;
}

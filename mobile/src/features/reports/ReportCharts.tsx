import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../store/routes';
import { useDayFormat } from '../../store/useDayFormat';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Grid } from '../../ui/Grid';
import { BarChart } from './charts/BarChart';
import { DayChart } from './charts/DayChart';
import { useBarCharts } from './charts/useBarCharts';
import type { ReportSectionProps } from './reportProps';

/** The report's chart cards. Every bar opens the entries or the tasks behind it. */
export function ReportCharts({ report, selection }: ReportSectionProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatDay } = useDayFormat();
  const barCharts = useBarCharts({ report, selection }).filter(chart => chart.rows.length > 0);

  function openDay(day: string): void {
    navigation.navigate('ReportDetail', {
      kind: 'entries',
      title: formatDay(day, 'weekday'),
      selection: { ...selection, range: { from: day, to: day } },
    });
  }

  return (
    <>
      {report.time.total_sec > 0 ? (
        <DayChart days={report.time_by_day} onOpenDay={openDay} />
      ) : (
        <Card>
          <EmptyState
            icon={ChartColumn}
            title="No time in this range"
            message="Choose another range or filter. Time that is tracked on tasks shows up here."
          />
        </Card>
      )}
      {barCharts.length > 0 && (
        <Grid>
          {barCharts.map(chart => (
            <BarChart key={chart.title} {...chart} />
          ))}
        </Grid>
      )}
    </>
  );
}

import { formatReportRange } from '@tidelane/domain/reports/periods';
import { EMPTY_REPORT_FILTER } from '@tidelane/domain/reports/reportFilter';
import { spacing } from '@tidelane/theme';
import { useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../store/routes';
import { useRegion } from '../../store/useRegion';
import { InlineNotice } from '../../ui/InlineNotice';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import { useCurrentWeek } from '../time/useCurrentWeek';
import { ClientSummaryLink } from './ClientSummaryLink';
import { ExportButton } from './ExportButton';
import { RangeChips } from './RangeChips';
import { ReportCharts } from './ReportCharts';
import { ReportFilterChips } from './ReportFilterChips';
import { ReportTiles } from './ReportTiles';
import { RequestState } from './RequestState';
import { ReviewLink } from './ReviewLink';
import { useReportInvalidation, useReportQuery } from './useReportQuery';

/** The workspace's hours and completed work over a date range. */
export function ReportsScreen({ navigation }: ScreenProps<'Reports'>): ReactElement {
  const { locale } = useRegion();
  const [range, setRange] = useState(useCurrentWeek());
  const [filter, setFilter] = useState(EMPTY_REPORT_FILTER);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const selection = { range, filter };
  const request = useReportQuery(selection);
  const report = request.data;
  useReportInvalidation();

  function refreshReport(): void {
    setIsRefreshing(true);
    void request.refetch().finally(() => setIsRefreshing(false));
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Reports"
          subtitle={formatReportRange(range, locale)}
          onBack={navigation.goBack}
          actions={<ExportButton selection={selection} />}
        />
      }
    >
      <ScreenScrollView
        width="wide"
        refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshReport} />}
      >
        <View style={styles.controls}>
          <RangeChips range={range} onChange={setRange} />
          <ReportFilterChips filter={filter} onChange={setFilter} />
        </View>
        <ReviewLink />
        {report ? (
          <>
            {request.isError && (
              <InlineNotice
                tone="warning"
                message="Could not refresh. These figures may be out of date."
                actions={[{ label: 'Try again', onPress: refreshReport }]}
              />
            )}
            <ReportTiles report={report} selection={selection} />
            <ReportCharts report={report} selection={selection} />
            <ClientSummaryLink selection={selection} />
          </>
        ) : (
          <RequestState request={request} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { marginTop: -spacing.sm, marginBottom: -spacing.xs },
});

import type { LoggedTime } from '@tidelane/domain/model/timeEntry';
import { formatReportRange } from '@tidelane/domain/reports/periods';
import { useState, type ReactElement } from 'react';
import type { ReportDetailParams } from '../../../store/reportRoutes';
import { useAppNavigation } from '../../../store/routes';
import { useRegion } from '../../../store/useRegion';
import { Screen } from '../../../ui/Screen';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { useHoursFormat } from '../../time/useHoursFormat';
import { ExportButton } from '../ExportButton';
import { useReportQuery } from '../useReportQuery';
import { ReportEntryList } from './ReportEntryList';

const SEGMENTS = [
  { value: 'all', label: 'All' },
  { value: 'billable', label: 'Billable' },
  { value: 'nonBillable', label: 'Not billable' },
] as const;

type Segment = (typeof SEGMENTS)[number]['value'];

/** A screen that lists, totals and exports the entries behind a figure. */
export function EntriesDetail({ title, kind, selection }: ReportDetailParams): ReactElement {
  const navigation = useAppNavigation();
  const formatHours = useHoursFormat();
  const rangeText = formatReportRange(selection.range, useRegion().locale);
  const time = useReportQuery(selection).data?.time;
  const [segment, setSegment] = useState<Segment>(kind === 'billableEntries' ? 'billable' : 'all');
  const entrySelection = {
    ...selection,
    billable: segment === 'all' ? undefined : segment === 'billable',
  };
  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          subtitle={
            time ? `${formatHours(getSegmentSeconds(time, segment))} h · ${rangeText}` : rangeText
          }
          onBack={navigation.goBack}
          actions={<ExportButton selection={entrySelection} />}
        >
          <SegmentedControl<Segment>
            label="Entries shown"
            options={SEGMENTS}
            value={segment}
            onChange={setSegment}
          />
        </ScreenHeader>
      }
    >
      <ReportEntryList key={segment} selection={entrySelection} />
    </Screen>
  );
}

function getSegmentSeconds({ total_sec, billable_sec }: LoggedTime, segment: Segment): number {
  if (segment === 'all') return total_sec;
  return segment === 'billable' ? billable_sec : total_sec - billable_sec;
}

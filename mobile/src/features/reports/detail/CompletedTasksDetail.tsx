import { useQuery } from '@tanstack/react-query';
import { createLocalPeriod, formatReportRange } from '@tidelane/domain/reports/periods';
import { ReportScope } from '@tidelane/domain/reports/reportFilter';
import { queryCompletedTasks } from '@tidelane/domain/reports/reportQueries';
import { fetchAllDocuments } from '@tidelane/sync/remote/QueryPager';
import type { ReactElement } from 'react';
import { useServices } from '../../../services/AppServices';
import type { ReportDetailParams } from '../../../store/reportRoutes';
import { selectProjects } from '../../../store/selectors';
import { useDocuments } from '../../../store/useDocuments';
import { useRegion } from '../../../store/useRegion';
import { useWorkspace } from '../../../store/useWorkspace';
import { RequestState } from '../RequestState';
import { REPORT_QUERY_KEY, useCanFetch } from '../useReportQuery';
import { TasksDetail } from './TasksDetail';

/** Reads from the server, because the local copy lacks the archived tasks. */
export function CompletedTasksDetail({ title, selection }: ReportDetailParams): ReactElement {
  const { firestore } = useServices().firebase;
  const { locale } = useRegion();
  const scope = new ReportScope(useDocuments(selectProjects), selection.filter);
  const period = createLocalPeriod(selection.range);
  const query = queryCompletedTasks(useWorkspace().id, period);
  const request = useQuery({
    queryKey: [REPORT_QUERY_KEY, query],
    queryFn: () => fetchAllDocuments(firestore, query),
    enabled: useCanFetch(),
  });
  return (
    <TasksDetail
      title={title}
      periodText={formatReportRange(period, locale)}
      tasks={request.data?.filter(task => scope.includesCompleted(task, period))}
      fallback={<RequestState request={request} />}
    />
  );
}

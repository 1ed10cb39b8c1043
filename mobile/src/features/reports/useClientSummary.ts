import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { DayRange } from '@tidelane/domain/days';
import { formatClientSummary } from '@tidelane/domain/reports/clientSummary';
import { createLocalPeriod } from '@tidelane/domain/reports/periods';
import { queryCompletedTasks } from '@tidelane/domain/reports/reportQueries';
import { queryTimeTotals } from '@tidelane/domain/time/timeQueries';
import { fetchAllDocuments } from '@tidelane/sync/remote/QueryPager';
import { unionBy } from 'es-toolkit';
import { useServices } from '../../services/AppServices';
import { selectActiveTasks, selectColumnsByProject, selectProjects } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';
import { useRegion } from '../../store/useRegion';
import { useIsOnline } from '../../store/useSession';
import { useWorkspace, useWorkspaceStatus } from '../../store/useWorkspace';
import { REPORT_QUERY_KEY } from './useReportQuery';

/** Builds the status summary from the server's hours and completions and the local open tasks. */
export function useClientSummary(clientName: string, range: DayRange): UseQueryResult<string> {
  const { firestore } = useServices().firebase;
  const workspaceId = useWorkspace().id;
  const region = useRegion();
  const isOnline = useIsOnline();
  const { areTasksLoaded } = useWorkspaceStatus();
  const projects = useDocuments(selectProjects);
  const columnsByProject = useDocuments(selectColumnsByProject);
  const localTasks = useDocuments(selectActiveTasks);
  const period = createLocalPeriod(range);

  return useQuery({
    queryKey: [REPORT_QUERY_KEY, 'clientSummary', workspaceId, period],
    queryFn: () =>
      Promise.all([
        fetchAllDocuments(firestore, queryTimeTotals(workspaceId, period)),
        fetchAllDocuments(firestore, queryCompletedTasks(workspaceId, period)),
      ]),
    select([totals, completedTasks]): string {
      const tasks = unionBy(completedTasks, localTasks, task => task.id);
      return formatClientSummary({
        clientName,
        period,
        projects,
        columnsByProject,
        tasks,
        totals,
        region,
      });
    },
    enabled: isOnline && areTasksLoaded,
    // Cached figures must never be sent to a client.
    gcTime: 0,
  });
}

import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  createReportRequest,
  REPORT_CALLABLE,
  type Report,
  type ReportSelection,
} from '@tidelane/domain/reports/reportProtocol';
import { callFunction } from '@tidelane/sync/remote/callFunction';
import { debounce } from 'es-toolkit';
import { useEffect } from 'react';
import { useServices } from '../../services/AppServices';
import { queryClient } from '../../store/queryClient';
import { useIsOnline, useSession } from '../../store/useSession';
import { useToday } from '../../store/useToday';
import { useWorkspace } from '../../store/useWorkspace';

/** The first part of the query key of a report and of the lists behind it. */
export const REPORT_QUERY_KEY = 'report';

/** False while offline or covered by another screen. A query fetches again when it turns true. */
export function useCanFetch(): boolean {
  const isFocused = useIsFocused();
  return useIsOnline() && isFocused;
}

export function useReportQuery(selection: ReportSelection): UseQueryResult<Report> {
  const { functions } = useServices().firebase;
  const request = createReportRequest(useWorkspace().id, selection, useToday());
  return useQuery({
    queryKey: [REPORT_QUERY_KEY, request],
    queryFn: () => callFunction<Report>(functions, REPORT_CALLABLE, request),
    enabled: useCanFetch(),
  });
}

/** Refreshes the visible report queries after the server applies commands of this device. */
export function useReportInvalidation(): void {
  const { commands } = useSession();
  useEffect(() => {
    // A batch emits all of its outcomes in one tick.
    const invalidateReports = debounce(
      () => void queryClient.invalidateQueries({ queryKey: [REPORT_QUERY_KEY] }),
      0,
    );
    return commands.subscribeToOutcomes(invalidateReports);
  }, [commands]);
}

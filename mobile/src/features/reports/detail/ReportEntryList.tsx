import { useInfiniteQuery } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import { useMemo, type ReactElement } from 'react';
import { useServices } from '../../../services/AppServices';
import { selectProjects } from '../../../store/selectors';
import { useDocuments } from '../../../store/useDocuments';
import { useWorkspace } from '../../../store/useWorkspace';
import { EmptyState } from '../../../ui/EmptyState';
import { ScreenScrollView } from '../../../ui/ScreenScrollView';
import { EntryCardList } from '../../time/entries/EntryCardList';
import { EntryPager, type EntrySelection } from '../EntryPager';
import { RequestState } from '../RequestState';
import { REPORT_QUERY_KEY, useCanFetch } from '../useReportQuery';

const PAGE_SIZE = 100;

/** More than fill a screen, so that the list can scroll and request the next page. */
const MIN_ENTRY_COUNT = 30;

interface ReportEntryListProps {
  selection: EntrySelection;
}

/** The selected entries, read from the server as the list scrolls. */
export function ReportEntryList({ selection }: ReportEntryListProps): ReactElement {
  const { firestore } = useServices().firebase;
  const workspaceId = useWorkspace().id;
  const projects = useDocuments(selectProjects);
  const request = useInfiniteQuery({
    queryKey: [REPORT_QUERY_KEY, 'entries', workspaceId, selection],
    initialPageParam: null as EntryPager | null,
    async queryFn({ pageParam }) {
      const pager = pageParam ?? new EntryPager(firestore, workspaceId, projects, selection);
      return { pager, entries: await pager.fetchEntries(MIN_ENTRY_COUNT, PAGE_SIZE) };
    },
    getNextPageParam: ({ pager }) => (pager.hasNextPage ? pager : undefined),
    enabled: useCanFetch(),
    gcTime: 0,
  });
  const { data, hasNextPage, isFetching, fetchNextPage } = request;
  const entries = useMemo(() => data?.pages.flatMap(page => page.entries), [data]);

  if (!entries) {
    return (
      <ScreenScrollView>
        <RequestState request={request} />
      </ScreenScrollView>
    );
  }
  if (entries.length === 0) {
    return (
      <EmptyState
        icon={Clock}
        title="No entries"
        message="Go back to choose another range or filter."
      />
    );
  }
  return (
    <EntryCardList
      entries={entries}
      footer={hasNextPage ? <RequestState request={request} /> : undefined}
      onEndReached={hasNextPage && !isFetching ? () => void fetchNextPage() : undefined}
    />
  );
}

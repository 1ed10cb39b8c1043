import type { Query } from '@tidelane/domain/data/query';
import { addDays } from '@tidelane/domain/days';
import type { TimeEntry } from '@tidelane/domain/model/timeEntry';
import { sortEntriesLatestFirst } from '@tidelane/domain/time/loggedTime';
import { queryFlaggedEntries, queryUserEntries } from '@tidelane/domain/time/timeQueries';
import { useMemo } from 'react';
import { useDocuments } from '../../store/useDocuments';
import { useLiveQuery } from '../../store/useLiveQuery';
import { useUserId } from '../../store/useSession';
import { useWorkspace, useWorkspaceStatus } from '../../store/useWorkspace';
import { useCurrentWeek } from './useCurrentWeek';

interface LiveEntries {
  /** The latest first. */
  entries: TimeEntry[];
  isLoading: boolean;
}

/** Listens to `query`, and omits the entries of deleted projects that await their purge. */
export function useLiveEntries(query: Query<'time_entries'>): LiveEntries {
  const { documents, status } = useLiveQuery(query);
  const { isStructureLoaded } = useWorkspaceStatus();
  const projectsById = useDocuments(tables => tables.projects);
  const entries = useMemo(
    () =>
      sortEntriesLatestFirst(
        documents.filter(entry => projectsById.get(entry.project_id)?.deleted === false),
      ),
    [documents, projectsById],
  );
  return { entries, isLoading: status === 'loading' || !isStructureLoaded };
}

/** The user's entries of this week and the previous one in the open workspace. */
export function useRecentEntries(): LiveEntries {
  const { from, to } = useCurrentWeek();
  return useLiveEntries(
    queryUserEntries(useWorkspace().id, useUserId(), { from: addDays(from, -7), to }),
  );
}

export function useFlaggedEntries(): LiveEntries {
  return useLiveEntries(queryFlaggedEntries(useWorkspace().id));
}

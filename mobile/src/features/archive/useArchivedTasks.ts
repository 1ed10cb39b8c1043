import { useInfiniteQuery } from '@tanstack/react-query';
import { evaluateQuery } from '@tidelane/domain/data/query';
import type { Task } from '@tidelane/domain/model/task';
import { queryArchivedTasks } from '@tidelane/domain/taskEdits/archiveQueries';
import type { DocumentStore } from '@tidelane/sync/DocumentStore';
import { QueryPager } from '@tidelane/sync/remote/QueryPager';
import { useMemo } from 'react';
import { useServices } from '../../services/AppServices';
import { useDocuments } from '../../store/useDocuments';
import { useIsOnline, useSession } from '../../store/useSession';
import { useWorkspace } from '../../store/useWorkspace';

const PAGE_SIZE = 50;

interface ArchivedTasks {
  tasks: Task[];
  /** `partial`: the server may hold more tasks than are loaded. */
  status: 'partial' | 'complete' | 'error';
  /** Also retries after an error. */
  loadNextPage(): void;
}

/** Continues past pages that the local copy already holds, since those do not extend the list. */
async function loadNewTasks(pager: QueryPager<'tasks'>, documents: DocumentStore): Promise<void> {
  let hasNewTask = false;
  while (pager.hasNextPage && !hasNewTask) {
    const tasks = await pager.fetchNextPage(PAGE_SIZE);
    hasNewTask = tasks.some(task => !documents.getConfirmed('tasks').has(task.id));
    documents.mergeDocuments('tasks', tasks);
  }
}

/** Reads a project's archive in pages into the local copy, where a restore can be predicted. */
export function useArchivedTasks(projectId: string): ArchivedTasks {
  const { firestore } = useServices().firebase;
  const { documents } = useSession();
  const isOnline = useIsOnline();
  const workspaceId = useWorkspace().id;
  const query = useMemo(
    () => queryArchivedTasks({ workspace_id: workspaceId, project_id: projectId }),
    [workspaceId, projectId],
  );

  const request = useInfiniteQuery({
    queryKey: ['archive', query],
    enabled: isOnline,
    gcTime: 0,
    initialPageParam: null as QueryPager<'tasks'> | null,
    async queryFn({ pageParam }): Promise<QueryPager<'tasks'>> {
      const pager = pageParam ?? new QueryPager(firestore, query);
      await loadNewTasks(pager, documents);
      return pager;
    },
    getNextPageParam: pager => (pager.hasNextPage ? pager : null),
  });

  const tasksById = useDocuments(tables => tables.tasks);
  const tasks = useMemo(() => evaluateQuery(tasksById.values(), query), [tasksById, query]);
  const loadStatus = request.isPending || request.hasNextPage ? 'partial' : 'complete';

  function loadNextPage(): void {
    if (isOnline && loadStatus === 'partial') void request.fetchNextPage({ cancelRefetch: false });
  }

  return {
    tasks,
    status: request.isError && loadStatus === 'partial' ? 'error' : loadStatus,
    loadNextPage,
  };
}

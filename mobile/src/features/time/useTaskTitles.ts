import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Task } from '@tidelane/domain/model/task';
import { queryTasksByIds } from '@tidelane/domain/time/timeQueries';
import { fetchAllDocuments } from '@tidelane/sync/remote/QueryPager';
import { chunk, uniq } from 'es-toolkit';
import type { Firestore } from 'firebase/firestore';
import { useServices } from '../../services/AppServices';
import { useDocuments } from '../../store/useDocuments';
import { useIsOnline } from '../../store/useSession';
import { useWorkspace, useWorkspaceStatus } from '../../store/useWorkspace';

const MAX_IDS_PER_QUERY = 30;

/** An absent task was deleted so long ago that its tombstone has expired. */
export function getEntryTitle(task: Task | undefined): string {
  return task && !task.deleted ? task.title : 'Deleted task';
}

/** Lists the tasks of `entries` that the local copy lacks: the archived and the deleted ones. */
export function listMissingTaskIds(
  entries: readonly { task_id: string }[],
  tasksById: ReadonlyMap<string, Task>,
): string[] {
  return uniq(entries.map(entry => entry.task_id)).filter(id => !tasksById.has(id));
}

/** The result has a key for each of `taskIds`. */
export async function fetchTasksByIds(
  firestore: Firestore,
  workspaceId: string,
  taskIds: string[],
): Promise<Map<string, Task | undefined>> {
  const pages = await Promise.all(
    chunk(taskIds, MAX_IDS_PER_QUERY).map(ids =>
      fetchAllDocuments(firestore, queryTasksByIds(workspaceId, ids)),
    ),
  );
  const tasksById = new Map(pages.flat().map(task => [task.id, task]));
  return new Map(taskIds.map(id => [id, tasksById.get(id)]));
}

/** Returns the function that names the task of any of `entries`, which outlive their tasks. */
export function useTaskTitles(entries: readonly { task_id: string }[]): (taskId: string) => string {
  const { firestore } = useServices().firebase;
  const workspaceId = useWorkspace().id;
  const { areTasksLoaded } = useWorkspaceStatus();
  const isOnline = useIsOnline();
  const localTasks = useDocuments(tables => tables.tasks);
  const missingIds = listMissingTaskIds(entries, localTasks);
  const { data: fetchedTasks } = useQuery({
    queryKey: ['entryTasks', workspaceId, missingIds],
    queryFn: () => fetchTasksByIds(firestore, workspaceId, missingIds),
    enabled: isOnline && areTasksLoaded && missingIds.length > 0,
    placeholderData: keepPreviousData,
  });

  return taskId => {
    const isKnown = localTasks.has(taskId) || fetchedTasks?.has(taskId);
    return isKnown ? getEntryTitle(localTasks.get(taskId) ?? fetchedTasks?.get(taskId)) : 'Task';
  };
}

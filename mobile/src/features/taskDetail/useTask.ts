import { useQuery } from '@tanstack/react-query';
import type { Task } from '@tidelane/domain/model/task';
import { fetchDocument } from '@tidelane/sync/remote/fetchDocument';
import { useServices } from '../../services/AppServices';
import type { TaskParams } from '../../store/routes';
import { useDocuments } from '../../store/useDocuments';
import { useIsOnline, useSession } from '../../store/useSession';
import { useWorkspace, useWorkspaceStatus } from '../../store/useWorkspace';

type TaskState =
  | { status: 'ready'; task: Task }
  | { status: 'error'; retry(): void }
  | { status: 'loading' | 'deleted' };

/** Reads a task from the local copy, and fetches one that is not there, such as an archived one. */
export function useTask({ projectId, taskId }: TaskParams): TaskState {
  const { firestore } = useServices().firebase;
  const { documents } = useSession();
  const isOnline = useIsOnline();
  const { isStructureLoaded } = useWorkspaceStatus();
  const taskKey = { workspace_id: useWorkspace().id, project_id: projectId, id: taskId };
  const task = useDocuments(tables => tables.tasks.get(taskId));
  const hasProject = useDocuments(tables => tables.projects.get(projectId)?.deleted === false);
  const request = useQuery({
    queryKey: ['task', taskKey],
    enabled: !task && isOnline,
    gcTime: 0,
    async queryFn(): Promise<Task | null> {
      const fetchedTask = await fetchDocument(firestore, 'tasks', taskKey);
      if (fetchedTask) documents.mergeDocuments('tasks', [fetchedTask]);
      return fetchedTask ?? null;
    },
  });

  if (!isStructureLoaded) return { status: 'loading' };
  if (task) return hasProject && !task.deleted ? { status: 'ready', task } : { status: 'deleted' };
  if (request.isSuccess && (!request.data || !hasProject)) return { status: 'deleted' };
  if (request.isError) return { status: 'error', retry: () => void request.refetch() };
  return { status: 'loading' };
}

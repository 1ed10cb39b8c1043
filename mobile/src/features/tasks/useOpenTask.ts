import type { Task } from '@tidelane/domain/model/task';
import { useCallback } from 'react';
import { useAppNavigation } from '../../store/routes';

/** Returns the function that opens Task detail as a screen. */
export function useOpenTask(): (task: Task) => void {
  const navigation = useAppNavigation();
  return useCallback(
    task => navigation.navigate('Task', { projectId: task.project_id, taskId: task.id }),
    [navigation],
  );
}

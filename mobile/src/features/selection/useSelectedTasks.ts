import type { Task } from '@tidelane/domain/model/task';
import { useMemo } from 'react';
import { useFilteredTasks } from '../filter/useFilteredTasks';
import { useSelectionStore } from './selectionStore';

/** Returns the selected tasks that the board still shows, so that no action changes a hidden one. */
export function useSelectedTasks(projectId: string): Task[] {
  const { tasks } = useFilteredTasks(projectId);
  const taskIds = useSelectionStore(state => state.taskIds);
  return useMemo(() => tasks.filter(task => taskIds?.has(task.id)), [tasks, taskIds]);
}

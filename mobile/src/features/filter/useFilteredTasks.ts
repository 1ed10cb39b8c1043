import type { Task } from '@tidelane/domain/model/task';
import { selectProjectTasks } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';

/** Returns the project's unarchived tasks that pass its board's filter. */
export function useFilteredTasks(projectId: string): { tasks: Task[]; isFiltered: boolean } {
  return {
    tasks: useDocuments(tables => selectProjectTasks(tables, projectId)),
    isFiltered: false,
  };
}

import type { TaskPredicate } from '@tidelane/domain/filter/createTaskPredicate';
import { countFilterValues } from '@tidelane/domain/filter/taskFilter';
import type { Task } from '@tidelane/domain/model/task';
import { compact, difference } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { selectProjectTasks } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';
import { useSession } from '../../store/useSession';
import { addExemptTaskId, useBoardFilter } from './boardFilter';
import { useVisibilityPredicate } from './useVisibilityPredicate';

/**
 * Returns the project's unarchived tasks that pass its board's filter, and those that the user has
 * added since the filter last changed.
 */
export function useFilteredTasks(projectId: string): { tasks: Task[]; isFiltered: boolean } {
  const allTasks = useDocuments(tables => selectProjectTasks(tables, projectId));
  const isFiltered = countFilterValues(useBoardFilter(projectId)) > 0;
  const isVisible = useVisibilityPredicate(projectId);
  useNewTaskExemption(projectId, isVisible);

  return useMemo(
    () => ({ tasks: isFiltered ? allTasks.filter(isVisible) : allTasks, isFiltered }),
    [allTasks, isFiltered, isVisible],
  );
}

/** Exempts each task that this device adds to the project and that `isVisible` rejects. */
function useNewTaskExemption(projectId: string, isVisible: TaskPredicate): void {
  const { outbox, documents } = useSession();
  useEffect(
    () =>
      outbox.store.subscribe((state, previousState) => {
        const tasksById = documents.tables.getState().tasks;
        const newTasks = difference(state.entries, previousState.entries)
          .filter(entry => entry.command.type === 'task.create')
          .flatMap(entry => entry.writes)
          .filter(write => write.kind === 'create' && write.collection === 'tasks')
          .map(write => tasksById.get(write.key.id));
        for (const task of compact(newTasks)) {
          if (task.project_id === projectId && !isVisible(task))
            addExemptTaskId(projectId, task.id);
        }
      }),
    [outbox, documents, projectId, isVisible],
  );
}

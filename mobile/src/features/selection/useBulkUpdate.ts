import { invertChanges } from '@tidelane/domain/bulkEdits/invertChanges';
import type { Task } from '@tidelane/domain/model/task';
import type { TaskChanges } from '@tidelane/domain/taskEdits/editTask';
import { getTaskReference } from '@tidelane/domain/tasks/requireTask';
import { useCallback } from 'react';
import { useCommands } from '../../store/useCommands';
import { dispatchInChunks } from './dispatchInChunks';

/** Returns false when the edit is refused, which shows the reason and changes no task. */
type UpdateTasks = (
  tasks: readonly Task[],
  changes: TaskChanges | ((task: Task) => TaskChanges),
  message: string,
) => boolean;

/** Returns a function that edits any number of tasks and shows `message` in a toast with Undo. */
export function useBulkUpdate(): UpdateTasks {
  const { dispatch } = useCommands();

  return useCallback<UpdateTasks>(
    (tasks, changes, message) => {
      const edits = tasks.map(task => {
        const forward = typeof changes === 'function' ? changes(task) : changes;
        return {
          reference: getTaskReference(task),
          forward,
          inverse: invertChanges(task, forward),
        };
      });

      return dispatchInChunks({
        items: edits.filter(({ inverse }) => Object.keys(inverse).length > 0),
        message,
        dispatchChunk: items =>
          dispatch('task.bulk_update', {
            edits: items.map(({ reference, forward }) => ({ ...reference, changes: forward })),
          }),
        undoChunk: items =>
          dispatch('task.bulk_update', {
            edits: items.map(({ reference, inverse }) => ({ ...reference, changes: inverse })),
          }),
      });
    },
    [dispatch],
  );
}

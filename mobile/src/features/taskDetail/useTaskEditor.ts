import type { Task } from '@tidelane/domain/model/task';
import { getEditBase } from '@tidelane/domain/taskEdits/editBase';
import type { TaskChanges } from '@tidelane/domain/taskEdits/editTask';
import { useCommands } from '../../store/useCommands';
import { useSession } from '../../store/useSession';

interface TaskEditor {
  /** Includes the saves made since the last render. */
  getCurrentTask(): Task;
  saveChanges(changes: TaskChanges): void;
}

/** Each save builds on the one before it, so a user's own saves never conflict. */
export function useTaskEditor(task: Task): TaskEditor {
  const { documents } = useSession();
  const { dispatch } = useCommands();

  function getCurrentTask(): Task {
    return documents.tables.getState().tasks.get(task.id) ?? task;
  }

  function saveChanges(changes: TaskChanges): void {
    dispatch('task.update', { ...getEditBase(getCurrentTask()), changes });
  }

  return { getCurrentTask, saveChanges };
}

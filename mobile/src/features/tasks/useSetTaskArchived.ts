import type { Task } from '@tidelane/domain/model/task';
import { getTaskReference } from '@tidelane/domain/tasks/requireTask';
import { useCommands } from '../../store/useCommands';
import { showToast } from '../../ui/showToast';

/** Returns the action that archives or restores a task, with Undo. It reports whether it applied. */
export function useSetTaskArchived(): (task: Task, archived: boolean) => boolean {
  const { dispatch } = useCommands();
  return (task, archived) => {
    const reference = getTaskReference(task);
    if (!dispatch('task.set_archived', { ...reference, archived })) return false;
    showToast({
      message: archived ? 'Task archived' : 'Task restored',
      action: {
        label: 'Undo',
        onPress: () => dispatch('task.set_archived', { ...reference, archived: !archived }),
      },
    });
    return true;
  };
}

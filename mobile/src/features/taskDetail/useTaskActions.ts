import { getTaskLink } from '@tidelane/domain/links';
import type { Task } from '@tidelane/domain/model/task';
import { getTaskReference } from '@tidelane/domain/tasks/requireTask';
import { v4 as createUuid } from 'uuid';
import { useAppNavigation } from '../../store/routes';
import { useCommands } from '../../store/useCommands';
import { confirmAction } from '../../ui/confirmAction';
import { showToast } from '../../ui/showToast';
import { useShareText } from '../../ui/useShareText';
import { useSetTaskArchived } from '../tasks/useSetTaskArchived';

interface TaskActions {
  shareLink(): void;
  duplicateTask(): void;
  archiveTask(): void;
  restoreTask(): void;
  /** Asks first. */
  deleteTask(): Promise<void>;
}

/** `onRemove` is called after the user archives or deletes `task`. */
export function useTaskActions(task: Task, onRemove: () => void): TaskActions {
  const shareText = useShareText();
  const navigation = useAppNavigation();
  const { dispatch } = useCommands();
  const setTaskArchived = useSetTaskArchived();
  const reference = getTaskReference(task);

  return {
    shareLink() {
      shareText(getTaskLink(task));
    },

    duplicateTask() {
      const copy = { projectId: task.project_id, taskId: createUuid() };
      if (!dispatch('task.duplicate', { ...reference, new_task_id: copy.taskId })) return;
      showToast({
        message: 'Task duplicated',
        action: { label: 'Open copy', onPress: () => navigation.navigate('Task', copy) },
      });
    },

    archiveTask() {
      if (setTaskArchived(task, true)) onRemove();
    },

    restoreTask() {
      setTaskArchived(task, false);
    },

    async deleteTask() {
      const isConfirmed = await confirmAction({
        title: 'Delete this task?',
        message:
          'Its subtasks, comments, plan and files will be deleted for everyone. Logged time is kept.',
        confirmLabel: 'Delete task',
        isDestructive: true,
      });
      if (!isConfirmed || !dispatch('task.delete', reference)) return;
      showToast({ message: 'Task deleted' });
      onRemove();
    },
  };
}

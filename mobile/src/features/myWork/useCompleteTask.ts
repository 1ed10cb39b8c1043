import type { Column } from '@tidelane/domain/model/column';
import type { Task } from '@tidelane/domain/model/task';
import { useCommands } from '../../store/useCommands';
import { showToast } from '../../ui/showToast';

/** Returns the function that moves a task to `doneColumn`. Undo restores its column and position. */
export function useCompleteTask(): (task: Task, doneColumn: Column) => void {
  const { dispatch } = useCommands();
  return ({ id, project_id, column_id, position }, doneColumn) => {
    const target = { project_id, column_id: doneColumn.id };
    const move_id = dispatch('task.bulk_move', { ...target, task_ids: [id] });
    if (move_id === null) return;
    const origins = [{ task_id: id, column_id, position }];
    showToast({
      message: 'Task completed',
      action: {
        label: 'Undo',
        onPress: () => dispatch('task.undo_bulk_move', { ...target, move_id, origins }),
      },
    });
  };
}

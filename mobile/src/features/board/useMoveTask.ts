import type { Task } from '@tidelane/domain/model/task';
import {
  findOrigin,
  resolveDestination,
  type MoveTarget,
} from '@tidelane/domain/tasks/destinations';
import { getTaskReference } from '@tidelane/domain/tasks/requireTask';
import type { Tables } from '@tidelane/sync/DocumentStore';
import { isEqual } from 'es-toolkit';
import { useMemo } from 'react';
import { useCommands } from '../../store/useCommands';
import { useSession } from '../../store/useSession';
import { showToast } from '../../ui/showToast';
import { selectTasksByColumn } from './boardSelectors';

type MoveTask = (task: Task, target: MoveTarget) => void;

interface DispatchedMove {
  commandId: string;
  /** The slot that the task left. */
  origin: MoveTarget;
}

/** Returns the stable function that moves a card, says where it went and offers Undo. */
export function useMoveTask(): MoveTask {
  const { dispatch } = useCommands();
  const getTables = useSession().documents.tables.getState;

  return useMemo(() => {
    /** Returns null when the task did not move. */
    function dispatchMove(
      task: Task,
      target: MoveTarget,
      undone_move_id?: string,
    ): DispatchedMove | null {
      const tasksByColumn = selectTasksByColumn(getTables(), task.project_id);
      const origin = findOrigin(tasksByColumn, task.id);
      const destination = resolveDestination(tasksByColumn, task.id, target);
      if (!origin) showToast({ message: 'This card is no longer on the board' });
      if (!origin || isEqual(destination, resolveDestination(tasksByColumn, task.id, origin)))
        return null;
      const payload = { ...getTaskReference(task), ...destination, undone_move_id };
      const commandId = dispatch('task.move', payload);
      return commandId ? { commandId, origin } : null;
    }

    return function moveTask(task, target) {
      const move = dispatchMove(task, target);
      if (!move) return;
      showToast({
        message: describeMove(getTables(), task, move.origin.columnId, target.columnId),
        action: {
          label: 'Undo',
          onPress: () => dispatchMove(task, move.origin, move.commandId),
        },
      });
    };
  }, [dispatch, getTables]);
}

function describeMove(
  tables: Tables,
  task: Task,
  fromColumnId: string,
  toColumnId: string,
): string {
  if (fromColumnId !== toColumnId) return `Moved to ${tables.columns.get(toColumnId)?.name}`;
  const tasks = selectTasksByColumn(tables, task.project_id).get(toColumnId) ?? [];
  return `Moved to position ${tasks.findIndex(({ id }) => id === task.id) + 1} of ${tasks.length}`;
}

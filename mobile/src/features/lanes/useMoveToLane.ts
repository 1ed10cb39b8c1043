import type { Task } from '@tidelane/domain/model/task';
import { getEditBase } from '@tidelane/domain/taskEdits/editBase';
import {
  findOrigin,
  resolveDestination,
  type MoveTarget,
} from '@tidelane/domain/tasks/destinations';
import { compact, difference, union, without } from 'es-toolkit';
import { useCommands } from '../../store/useCommands';
import { useSession } from '../../store/useSession';
import { useUserLookup } from '../../store/useUserLookup';
import { showToast } from '../../ui/showToast';
import { selectTasksByColumn } from '../board/boardSelectors';
import { useMoveTask } from '../board/useMoveTask';
import type { LaneCard } from './laneContext';
import type { LaneTarget } from './useLaneTargets';

/** Returns the function that swaps one assignee of a card, changes its column, or does both. */
export function useMoveToLane(): (card: LaneCard, target: LaneTarget) => void {
  const { dispatch } = useCommands();
  const getTables = useSession().documents.tables.getState;
  const getUser = useUserLookup();
  const moveTask = useMoveTask();

  /** Builds on the version of `task`, so it is refused when someone else has edited it since. */
  function dispatchLaneMove(
    task: Task,
    assigneeIds: string[],
    target?: MoveTarget,
    undone_move_id?: string,
  ): string | null {
    const tasksByColumn = selectTasksByColumn(getTables(), task.project_id);
    return dispatch('task.move_to_lane', {
      ...getEditBase(task),
      add_assignee_ids: difference(assigneeIds, task.assignee_ids),
      remove_assignee_ids: difference(task.assignee_ids, assigneeIds),
      destination: target && resolveDestination(tasksByColumn, task.id, target),
      undone_move_id,
    });
  }

  function describeLaneMove(card: LaneCard, { assigneeId, columnId }: LaneTarget): string {
    const change = assigneeId
      ? `Assigned to ${getUser(assigneeId).name}`
      : `Unassigned ${getUser(card.assigneeId ?? '').name}`;
    if (columnId === card.task.column_id) return change;
    return `${change} and moved to ${getTables().columns.get(columnId)?.name}`;
  }

  return function moveToLane(card, target) {
    const { task } = card;
    const columnTop: MoveTarget = { columnId: target.columnId, slot: 'top' };
    if (target.assigneeId === card.assigneeId) return moveTask(task, columnTop);

    const isDiagonal = target.columnId !== task.column_id;
    const origin = isDiagonal
      ? findOrigin(selectTasksByColumn(getTables(), task.project_id), task.id)
      : undefined;
    const assigneeIds = compact(
      union(without(task.assignee_ids, card.assigneeId), [target.assigneeId]),
    );
    const moveId = dispatchLaneMove(task, assigneeIds, origin && columnTop);
    const movedTask = getTables().tasks.get(task.id);
    if (!moveId || !movedTask) return;
    showToast({
      message: describeLaneMove(card, target),
      action: {
        label: 'Undo',
        onPress: () => dispatchLaneMove(movedTask, task.assignee_ids, origin, moveId),
      },
    });
  };
}

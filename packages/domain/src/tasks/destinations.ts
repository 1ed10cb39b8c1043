import type { Task } from '../model/task';
import { findSlotIndex, getNeighborsAt, type Neighbors } from '../ordering';

/** The requested slot of a move. Its neighbors may be missing, or have hidden tasks between them. */
export interface MoveTarget {
  columnId: string;
  slot: 'top' | 'bottom' | Neighbors;
}

/** A slot as `task.move` names it. */
interface Destination extends Neighbors {
  column_id: string;
}

/** A project's unarchived tasks by column id, in board order, whatever the board's filter hides. */
type TasksByColumn = ReadonlyMap<string, readonly Pick<Task, 'id'>[]>;

/** Names the tasks directly around the slot, so that its midpoint never ties with a hidden task. */
export function resolveDestination(
  tasksByColumn: TasksByColumn,
  taskId: string,
  { columnId, slot }: MoveTarget,
): Destination {
  const siblings = (tasksByColumn.get(columnId) ?? []).filter(task => task.id !== taskId);
  const index =
    typeof slot === 'string'
      ? { top: 0, bottom: siblings.length }[slot]
      : findSlotIndex(siblings, slot);
  return { column_id: columnId, ...getNeighborsAt(siblings, index) };
}

/** Returns the slot that task `taskId` occupies, or undefined when it is not on the board. */
export function findOrigin(tasksByColumn: TasksByColumn, taskId: string): MoveTarget | undefined {
  for (const [columnId, tasks] of tasksByColumn) {
    const index = tasks.findIndex(task => task.id === taskId);
    if (index < 0) continue;
    const siblings = tasks.filter(task => task.id !== taskId);
    return { columnId, slot: getNeighborsAt(siblings, index) };
  }
  return undefined;
}

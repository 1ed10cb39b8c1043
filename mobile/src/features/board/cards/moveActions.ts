import { getNeighborsAt } from '@tidelane/domain/ordering';
import type { MoveTarget } from '@tidelane/domain/tasks/destinations';

/** A card's screen-reader action. */
export interface MoveAction {
  name: string;
  label: string;
}

export const CHOOSE_TARGET_ACTION: MoveAction = { name: 'chooseTarget', label: 'Move to…' };

export const COLUMN_MOVE_ACTIONS: MoveAction[] = [
  CHOOSE_TARGET_ACTION,
  { name: 'nextColumn', label: 'Move to the next column' },
  { name: 'previousColumn', label: 'Move to the previous column' },
];

export const ALL_MOVE_ACTIONS: MoveAction[] = [
  ...COLUMN_MOVE_ACTIONS,
  { name: 'up', label: 'Move up' },
  { name: 'down', label: 'Move down' },
  { name: 'top', label: 'Move to the top' },
  { name: 'bottom', label: 'Move to the bottom' },
];

/** The columns and their cards as the user sees them. */
export interface VisibleBoard {
  columns: readonly { id: string }[];
  tasksByColumn: ReadonlyMap<string, readonly { id: string }[]>;
}

/** Returns where the action `actionName` sends a task, or null when it cannot move that way. */
export function getActionTarget(
  { columns, tasksByColumn }: VisibleBoard,
  taskId: string,
  actionName: string,
): MoveTarget | null {
  const columnIndex = columns.findIndex(({ id }) =>
    tasksByColumn.get(id)?.some(task => task.id === taskId),
  );
  const columnId = columns[columnIndex]?.id;
  if (!columnId) return null;

  if (actionName === 'nextColumn' || actionName === 'previousColumn') {
    const column = columns[columnIndex + (actionName === 'nextColumn' ? 1 : -1)];
    return column ? { columnId: column.id, slot: 'top' } : null;
  }

  const tasks = tasksByColumn.get(columnId) ?? [];
  const index = tasks.findIndex(task => task.id === taskId);
  const adjacentIndex = actionName === 'up' || actionName === 'top' ? index - 1 : index + 1;
  if (!tasks[adjacentIndex]) return null;
  if (actionName === 'top' || actionName === 'bottom') return { columnId, slot: actionName };
  const siblings = tasks.filter(task => task.id !== taskId);
  return { columnId, slot: getNeighborsAt(siblings, adjacentIndex) };
}

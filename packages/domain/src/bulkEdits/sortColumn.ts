import { sortBy } from 'es-toolkit';
import { PRIORITIES, type Task } from '../model/task';
import { comparePositions } from '../ordering';

/** Sorts after every valid deadline. */
const NO_DEADLINE_KEY = '9999-12-31';

const SORT_KEYS = {
  deadline: (task: Task): string => task.due_date ?? NO_DEADLINE_KEY,
  priority: (task: Task): number => PRIORITIES.indexOf(task.priority),
};

export type SortField = keyof typeof SORT_KEYS;

interface PositionChange {
  task: Task;
  position: number;
}

/**
 * Returns the position changes that sort all of a column's `tasks` by `field`. Ties keep their order.
 * The last position stays the same, so that a card added concurrently is still last.
 */
export function sortColumn(tasks: readonly Task[], field: SortField): PositionChange[] {
  const currentOrder = [...tasks].sort(comparePositions);
  const sortedOrder = sortBy(currentOrder, [SORT_KEYS[field]]);
  const lastTask = currentOrder[currentOrder.length - 1];
  if (!lastTask || sortedOrder.every((task, index) => task === currentOrder[index])) return [];

  const firstPosition = lastTask.position - (tasks.length - 1);
  return sortedOrder
    .map((task, index) => ({ task, position: firstPosition + index }))
    .filter(({ task, position }) => position !== task.position);
}

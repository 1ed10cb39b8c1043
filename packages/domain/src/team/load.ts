import { countBy } from 'es-toolkit';
import type { Day } from '../model/base';
import type { Column } from '../model/column';
import { PRIORITIES, type Priority, type Task } from '../model/task';
import { isOpen, isOverdue } from '../tasks/progress';

export interface PriorityCount {
  priority: Priority;
  count: number;
}

/** From urgent to low, without the priorities that no task has. */
export function countByPriority(tasks: readonly Task[]): PriorityCount[] {
  const counts = countBy(tasks, task => task.priority);
  return PRIORITIES.filter(priority => priority in counts).map(priority => ({
    priority,
    count: counts[priority],
  }));
}

export function countOverdue(tasks: readonly Task[], today: Day): number {
  return tasks.filter(task => isOverdue(task, today)).length;
}

/** Whether `task` is open and has left the first of its board's `columns`. */
export function isUnderWay(task: Task, columns: readonly Column[]): boolean {
  return isOpen(task) && task.column_id !== columns[0]?.id;
}

import type { Day } from '../model/base';
import type { Task } from '../model/task';

export interface Progress {
  doneCount: number;
  totalCount: number;
  /** From 0 to 1, and 0 when there are no tasks. */
  fraction: number;
}

export function isOpen(task: Pick<Task, 'completed_at'>): boolean {
  return task.completed_at === null;
}

export function isOverdue(task: Pick<Task, 'completed_at' | 'due_date'>, today: Day): boolean {
  return isOpen(task) && task.due_date !== null && task.due_date < today;
}

/** `tasks` must not include archived tasks. */
export function computeProgress(tasks: readonly Task[]): Progress {
  const totalCount = tasks.length;
  const doneCount = totalCount - tasks.filter(isOpen).length;
  return { doneCount, totalCount, fraction: totalCount === 0 ? 0 : doneCount / totalCount };
}

/** Rounds to a whole percent, but reaches 100 only when every task is done. */
export function getPercentDone({ fraction }: Progress): number {
  return fraction === 1 ? 100 : Math.min(99, Math.round(fraction * 100));
}

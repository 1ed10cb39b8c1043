import { PRIORITIES, type Task } from '../model/task';
import { comparePositions } from '../ordering';

/** Orders by deadline with undated tasks last, then by priority, then by board position. */
export function compareUrgency(a: Task, b: Task): number {
  return (
    compareDeadlines(a, b) ||
    PRIORITIES.indexOf(a.priority) - PRIORITIES.indexOf(b.priority) ||
    comparePositions(a, b)
  );
}

function compareDeadlines(a: Task, b: Task): number {
  if (a.due_date === b.due_date) return 0;
  if (a.due_date === null) return 1;
  if (b.due_date === null) return -1;
  return a.due_date < b.due_date ? -1 : 1;
}

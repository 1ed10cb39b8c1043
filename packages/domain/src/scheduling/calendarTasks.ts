import { groupBy, sortBy } from 'es-toolkit';
import type { Day } from '../model/base';
import { PRIORITIES, type Priority, type Task } from '../model/task';
import { isOpen } from '../tasks/progress';

export type TasksByDay = Partial<Record<Day, Task[]>>;

export interface CalendarTasks {
  tasksByDay: TasksByDay;
  /** The open tasks without a deadline. */
  unscheduledTasks: Task[];
}

export function groupByDeadline(tasks: readonly Task[]): CalendarTasks {
  const { none = [], ...tasksByDay } = groupBy(tasks, task => task.due_date ?? 'none');
  return { tasksByDay, unscheduledTasks: none.filter(isOpen) };
}

/** Open tasks first, then by priority and title. */
export function sortDayTasks(tasks: readonly Task[]): Task[] {
  return sortBy(tasks, [task => !isOpen(task), task => PRIORITIES.indexOf(task.priority), 'title']);
}

/** From the most to the least pressing, without repeats. */
export function listOpenPriorities(tasks: readonly Task[]): Priority[] {
  return PRIORITIES.filter(priority =>
    tasks.some(task => task.priority === priority && isOpen(task)),
  );
}

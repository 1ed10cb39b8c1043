import { compact } from 'es-toolkit';
import { getWeekRange, isDayInRange } from '../days';
import type { Day } from '../model/base';
import type { Task } from '../model/task';
import { isOverdue } from '../tasks/progress';
import {
  hasDueRange,
  NONE_ID,
  type DueFilter,
  type DueKind,
  type DueRange,
  type TaskFilter,
} from './taskFilter';

export type TaskPredicate = (task: Task) => boolean;

interface CalendarContext {
  today: Day;
  firstDayOfWeek: number;
}

/** Returns the predicate of `filter`: any value within a field, and all fields that have values. */
export function createTaskPredicate(filter: TaskFilter, calendar: CalendarContext): TaskPredicate {
  const predicates = compact([
    createListPredicate(filter.assignee_ids, task => task.assignee_ids),
    createListPredicate(filter.label_ids, task => task.label_ids),
    createListPredicate(filter.category_ids, task => compact([task.category_id])),
    createListPredicate(filter.priorities, task => [task.priority]),
    createDuePredicate(filter.due, calendar),
  ]);
  return task => predicates.every(predicate => predicate(task));
}

function createListPredicate(
  filterValues: string[],
  listTaskValues: (task: Task) => string[],
): TaskPredicate | null {
  if (filterValues.length === 0) return null;
  const acceptedValues = new Set(filterValues);
  return task => {
    const taskValues = listTaskValues(task);
    return taskValues.length === 0
      ? acceptedValues.has(NONE_ID)
      : taskValues.some(value => acceptedValues.has(value));
  };
}

function createDuePredicate(
  due: DueFilter,
  { today, firstDayOfWeek }: CalendarContext,
): TaskPredicate | null {
  const week = getWeekRange(today, firstDayOfWeek);
  const predicatesByKind: Record<DueKind, TaskPredicate> = {
    overdue: task => isOverdue(task, today),
    today: task => task.due_date === today,
    this_week: task => isDayInRange(task.due_date, week),
    none: task => task.due_date === null,
  };
  const predicates = due.kind.map(kind => predicatesByKind[kind]);
  if (hasDueRange(due)) predicates.push(task => isDueInRange(task, due));
  return predicates.length === 0 ? null : task => predicates.some(predicate => predicate(task));
}

function isDueInRange({ due_date }: Task, { from, to }: DueRange): boolean {
  return (
    due_date !== null && (from === null || due_date >= from) && (to === null || due_date <= to)
  );
}

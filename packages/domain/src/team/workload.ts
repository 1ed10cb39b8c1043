import { addDays, getWeekRange, listDays, type DayRange } from '../days';
import type { Day } from '../model/base';
import type { Task } from '../model/task';
import { overlapsRange } from '../scheduling/timelineItems';
import { isOverdue } from '../tasks/progress';

/** A day that this many of one person's tasks cover is heavy. */
export const HEAVY_TASK_COUNT = 5;

export type PeriodUnit = 'day' | 'week';

export interface Period extends DayRange {
  kind: PeriodUnit;
  days: Day[];
}

export type WorkloadColumn = Period | { kind: 'overdue' } | { kind: 'undated' };

export interface WorkloadCell {
  tasks: Task[];
  isHeavy: boolean;
}

/** Returns the day or week at `index`, where 0 is the current one. The current week starts today. */
export function getPeriod(
  unit: PeriodUnit,
  index: number,
  today: Day,
  firstDayOfWeek: number,
): Period {
  if (unit === 'day') {
    const day = addDays(today, index);
    return { kind: unit, from: day, to: day, days: [day] };
  }
  const week = getWeekRange(addDays(today, index * 7), firstDayOfWeek);
  const range = index === 0 ? { ...week, from: today } : week;
  return { kind: unit, ...range, days: listDays(range) };
}

/** `openTasks` are those of one person. */
export function getWorkloadCell(
  openTasks: readonly Task[],
  column: WorkloadColumn,
  today: Day,
): WorkloadCell {
  switch (column.kind) {
    case 'overdue':
      return { tasks: openTasks.filter(task => isOverdue(task, today)), isHeavy: false };
    case 'undated':
      return { tasks: openTasks.filter(task => isUndated(task, today)), isHeavy: false };
    default: {
      const tasks = openTasks.filter(task => overlapsRange(task, column));
      return { tasks, isHeavy: findHeavyDay(tasks, column.days) !== undefined };
    }
  }
}

/** Returns the first of `days` that at least `HEAVY_TASK_COUNT` of `openTasks` cover. */
export function findHeavyDay(openTasks: readonly Task[], days: readonly Day[]): Day | undefined {
  return days.find(day => {
    const dayRange = { from: day, to: day };
    return openTasks.filter(task => overlapsRange(task, dayRange)).length >= HEAVY_TASK_COUNT;
  });
}

/** Includes a task whose only date is a past start, which no other column would count. */
function isUndated({ start_date, due_date }: Task, today: Day): boolean {
  return due_date === null && (start_date === null || start_date < today);
}

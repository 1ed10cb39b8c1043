import { compact, sortBy } from 'es-toolkit';
import type { Plan } from '../model/plan';
import type { Task } from '../model/task';
import { sumByCurrency, type CurrencyTotal } from './money';
import { getPlanAnswers, type PlanAnswers } from './planAnswers';

/** Sorts after every valid day. */
const UNDATED_SORT_KEY = '9999';

export interface ActionPlanRow {
  task: Task;
  answers: PlanAnswers;
}

export interface ActionPlan {
  /** Ordered by When, with the undated plans last. */
  rows: ActionPlanRow[];
  totals: CurrencyTotal[];
}

/** Joins `plans` with their tasks. A plan whose task is not in `tasks` is omitted. */
export function buildActionPlan(plans: Plan[], tasks: Task[]): ActionPlan {
  const tasksById = new Map(tasks.map(task => [task.id, task]));
  const rows = plans.flatMap(plan => {
    const task = tasksById.get(plan.task_id);
    return task ? { task, answers: getPlanAnswers(plan) } : [];
  });
  return {
    rows: sortBy(rows, [row => row.answers.when ?? UNDATED_SORT_KEY, row => row.task.title]),
    totals: sumByCurrency(compact(rows.map(row => row.answers.how_much))),
  };
}

import type { WriteContext } from '../commands/context';
import type { TaskDocument } from '../model/base';
import type { Plan } from '../model/plan';
import type { Task } from '../model/task';
import { getTaskScope } from '../tasks/taskScope';
import { EMPTY_ANSWERS, type PlanAnswers } from './planAnswers';

export function getPlanFields({
  how_much,
  ...answers
}: PlanAnswers): Omit<Plan, keyof TaskDocument> {
  return {
    ...answers,
    how_much_amount: how_much?.amount ?? null,
    how_much_currency: how_much?.currency ?? null,
  };
}

/** Creates the plan of `task`, which must have none. */
export function insertPlan(context: WriteContext, task: Task, answers: Partial<PlanAnswers>): Plan {
  return context.transaction.create('plans', {
    ...getTaskScope(task),
    ...getPlanFields({ ...EMPTY_ANSWERS, ...answers }),
    id: task.id,
  });
}

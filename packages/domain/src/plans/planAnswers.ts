import { z } from 'zod';
import { LIMITS } from '../limits';
import type { Plan } from '../model/plan';
import { createTextSchema, daySchema, userIdSchema } from '../schemas';
import { parseAmount } from './parseAmount';

const answerSchema = createTextSchema('answer', LIMITS.textLength);

/** Takes a plain decimal such as `1500` or `1500.5`, and pads it to the currency's fraction digits. */
const moneySchema = z
  .strictObject({ amount: z.string().regex(/^\d+(\.\d+)?$/), currency: z.string() })
  .transform(({ amount: text, currency }, context) => {
    const { amount, error } = parseAmount(text, currency, '.');
    if (error === undefined) return { amount, currency };
    context.addIssue(error);
    return z.NEVER;
  });

export type Money = z.output<typeof moneySchema>;

/** The seven answers, in the order in which they are asked. */
export const planAnswersSchema = z.strictObject({
  what: answerSchema,
  why: answerSchema,
  where: answerSchema,
  when: daySchema.nullable(),
  who_id: userIdSchema.nullable(),
  how: answerSchema,
  how_much: moneySchema.nullable(),
});

export type PlanAnswers = z.output<typeof planAnswersSchema>;

export const EMPTY_ANSWERS: PlanAnswers = {
  what: '',
  why: '',
  where: '',
  when: null,
  who_id: null,
  how: '',
  how_much: null,
};

/** `plan` is undefined for a task without a plan. */
export function getPlanAnswers(plan: Plan | undefined): PlanAnswers {
  if (!plan) return EMPTY_ANSWERS;
  const { what, why, where, when, who_id, how } = plan;
  const { how_much_amount: amount, how_much_currency: currency } = plan;
  const how_much = amount && currency ? { amount, currency } : null;
  return { what, why, where, when, who_id, how, how_much };
}

export function countAnswers(answers: PlanAnswers): number {
  return Object.values(answers).filter(answer => answer !== '' && answer !== null).length;
}

import { isEqual, pickBy } from 'es-toolkit';
import { z } from 'zod';
import { parseAmount } from './parseAmount';
import { planAnswersSchema, type PlanAnswers } from './planAnswers';

const formValuesSchema = planAnswersSchema
  .omit({ how_much: true })
  .extend({ amount: z.string().trim(), currency: z.string() });

/** The editor's values: How much is the typed text and a currency. */
export type PlanFormValues = z.input<typeof formValuesSchema>;

export function createPlanFormSchema(
  decimalSeparator: string,
): z.ZodType<PlanAnswers, PlanFormValues> {
  return formValuesSchema.transform(({ amount: text, currency, ...answers }, context) => {
    if (text === '') return { ...answers, how_much: null };
    const { amount, error } = parseAmount(text, currency, decimalSeparator);
    if (error === undefined) return { ...answers, how_much: { amount, currency } };
    context.addIssue({ code: 'custom', path: ['amount'], message: error });
    return z.NEVER;
  });
}

export function getPlanFormValues(
  { how_much, ...answers }: PlanAnswers,
  region: { currency: string; decimalSeparator: string },
): PlanFormValues {
  return {
    ...answers,
    amount: how_much?.amount.replace('.', region.decimalSeparator) ?? '',
    currency: how_much?.currency ?? region.currency,
  };
}

export function getChangedAnswers(before: PlanAnswers, after: PlanAnswers): Partial<PlanAnswers> {
  return pickBy(after, (answer, question) => !isEqual(answer, before[question]));
}

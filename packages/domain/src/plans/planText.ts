import { formatDay } from '../formatDay';
import { formatMoney, type NumberFormatSettings } from './money';
import { planAnswersSchema, type PlanAnswers } from './planAnswers';

export type Question = keyof PlanAnswers;

export const QUESTIONS: Question[] = planAnswersSchema.keyof().options;

export const QUESTION_LABELS: Record<Question, string> = {
  what: 'What',
  why: 'Why',
  where: 'Where',
  when: 'When',
  who_id: 'Who',
  how: 'How',
  how_much: 'How much',
};

/** Each answer as it is displayed. An unanswered question has an empty string. */
export type AnswerTexts = Record<Question, string>;

export function formatAnswers(
  { when, who_id, how_much, ...textAnswers }: PlanAnswers,
  settings: NumberFormatSettings,
  getName: (userId: string) => string,
): AnswerTexts {
  return {
    ...textAnswers,
    when: when ? formatDay(when, 'dayMonthYear', settings.locale) : '',
    who_id: who_id ? getName(who_id) : '',
    how_much: how_much ? formatMoney(how_much, settings) : '',
  };
}

/** Returns the text that is shared: `heading`, then a line for each answered question. */
export function formatPlanText(heading: string, texts: AnswerTexts): string {
  const lines = QUESTIONS.filter(question => texts[question] !== '').map(
    question => `${QUESTION_LABELS[question]}: ${texts[question]}`,
  );
  return [heading, ...lines].join('\n');
}

import type { PlanAnswers } from '@tidelane/domain/plans/planAnswers';
import { formatAnswers, type AnswerTexts } from '@tidelane/domain/plans/planText';
import { useRegion } from '../../store/useRegion';
import { useUserLookup } from '../../store/useUserLookup';

/** Returns the function that writes a plan's answers in the formats of the device's region. */
export function useAnswerFormat(): (answers: PlanAnswers) => AnswerTexts {
  const region = useRegion();
  const getUser = useUserLookup();
  return answers => formatAnswers(answers, region, userId => getUser(userId).name);
}

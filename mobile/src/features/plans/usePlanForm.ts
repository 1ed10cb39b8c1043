import type { PlanAnswers } from '@tidelane/domain/plans/planAnswers';
import {
  createPlanFormSchema,
  getPlanFormValues,
  type PlanFormValues,
} from '@tidelane/domain/plans/planForm';
import { useMemo } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useRegion } from '../../store/useRegion';
import { useSchemaForm } from '../../ui/useSchemaForm';

export type PlanForm = UseFormReturn<PlanFormValues, unknown, PlanAnswers>;

/** The editor's form. Fields that the user has not changed follow `savedAnswers`. */
export function usePlanForm(savedAnswers: PlanAnswers): PlanForm {
  const region = useRegion();
  const schema = useMemo(() => createPlanFormSchema(region.decimalSeparator), [region]);
  const values = useMemo(() => getPlanFormValues(savedAnswers, region), [savedAnswers, region]);
  return useSchemaForm({ schema, values, resetOptions: { keepDirtyValues: true } });
}

import { queryByTask } from '@tidelane/domain/data/scopeQueries';
import { getPlanAnswers, type PlanAnswers } from '@tidelane/domain/plans/planAnswers';
import { useMemo } from 'react';
import type { TaskParams } from '../../store/routes';
import { useLiveQuery } from '../../store/useLiveQuery';
import { useWorkspace } from '../../store/useWorkspace';

export interface PlanState {
  answers: PlanAnswers;
  /** False until the device knows whether the task has a plan. */
  isLoaded: boolean;
}

/** Listens to a task's plan. */
export function usePlan({ projectId, taskId }: TaskParams): PlanState {
  const taskKey = { workspace_id: useWorkspace().id, project_id: projectId, id: taskId };
  const { documents, status } = useLiveQuery(queryByTask('plans', taskKey));
  const [plan] = documents;
  const answers = useMemo(() => getPlanAnswers(plan), [plan]);
  return { answers, isLoaded: plan !== undefined || status !== 'loading' };
}

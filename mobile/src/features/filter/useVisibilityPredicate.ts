import {
  createTaskPredicate,
  type TaskPredicate,
} from '@tidelane/domain/filter/createTaskPredicate';
import { useMemo } from 'react';
import { useRegion } from '../../store/useRegion';
import { useToday } from '../../store/useToday';
import { useBoardFilter, useExemptTaskIds } from './boardFilter';

/** Returns the predicate of the tasks that a board shows: those that pass its filter or are exempt. */
export function useVisibilityPredicate(projectId: string): TaskPredicate {
  const filter = useBoardFilter(projectId);
  const exemptTaskIds = useExemptTaskIds(projectId);
  const today = useToday();
  const { firstDayOfWeek } = useRegion();

  return useMemo(() => {
    const matchesFilter = createTaskPredicate(filter, { today, firstDayOfWeek });
    const exemptIds = new Set(exemptTaskIds);
    return task => matchesFilter(task) || exemptIds.has(task.id);
  }, [filter, exemptTaskIds, today, firstDayOfWeek]);
}

import {
  EMPTY_FILTER,
  removeUnknownIds,
  taskFilterSchema,
  type TaskFilter,
} from '@tidelane/domain/filter/taskFilter';
import { union } from 'es-toolkit';
import { useMemo } from 'react';
import { z } from 'zod';
import { getSavedValue, setSavedValue, useSavedValue } from '../../store/savedValues';
import { createTableSelector } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';

const taskIdsSchema = z.array(z.string());

export const selectFilterReferences = createTableSelector(
  [tables => tables.members, tables => tables.labels, tables => tables.categories],
  (members, labels, categories) => ({ members, labels, categories }),
);

function getFilterKey(projectId: string): string {
  return `filter/${projectId}`;
}

function getExemptIdsKey(projectId: string): string {
  return `filter/${projectId}/exempt_task_ids`;
}

/** Returns the filter that this device remembers for a board, without deleted references. */
export function useBoardFilter(projectId: string): TaskFilter {
  const savedFilter = useSavedValue(getFilterKey(projectId), taskFilterSchema);
  const references = useDocuments(selectFilterReferences);
  return useMemo(
    () => (savedFilter ? removeUnknownIds(savedFilter, references) : EMPTY_FILTER),
    [savedFilter, references],
  );
}

/** Also ends the exemptions from the previous filter. */
export function setBoardFilter(projectId: string, filter: TaskFilter): void {
  setSavedValue(getFilterKey(projectId), filter);
  setSavedValue(getExemptIdsKey(projectId), undefined);
}

/** Returns the ids of the tasks that stay visible until the board's filter changes. */
export function useExemptTaskIds(projectId: string): string[] | undefined {
  return useSavedValue(getExemptIdsKey(projectId), taskIdsSchema);
}

export function addExemptTaskId(projectId: string, taskId: string): void {
  const key = getExemptIdsKey(projectId);
  setSavedValue(key, union(getSavedValue(key, taskIdsSchema) ?? [], [taskId]));
}

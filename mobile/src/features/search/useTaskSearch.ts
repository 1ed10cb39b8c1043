import type { Task } from '@tidelane/domain/model/task';
import {
  buildSearchIndex,
  parseSearchTerms,
  searchTasks,
} from '@tidelane/domain/search/searchTasks';
import { useMemo } from 'react';
import { selectActiveTasks, selectLabels } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';

export interface TaskSearch {
  terms: string[];
  tasks: Task[];
}

/** Searches the local copy of the workspace's active projects for `query`. */
export function useTaskSearch(query: string): TaskSearch {
  const tasks = useDocuments(selectActiveTasks);
  const labels = useDocuments(selectLabels);
  const index = useMemo(() => buildSearchIndex(tasks, labels), [tasks, labels]);
  const terms = useMemo(() => parseSearchTerms(query), [query]);
  return useMemo(() => ({ terms, tasks: searchTasks(index, terms) }), [index, terms]);
}

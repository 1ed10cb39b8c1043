import {
  removeUnknownIds,
  taskFilterSchema,
  type TaskFilter,
} from '@tidelane/domain/filter/taskFilter';
import { queryProjectViews } from '@tidelane/domain/filter/viewQueries';
import { useMemo } from 'react';
import { sortByName } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';
import { useLiveQuery } from '../../store/useLiveQuery';
import { useUserId } from '../../store/useSession';
import { selectFilterReferences } from './boardFilter';

export interface ParsedView {
  id: string;
  name: string;
  filter: TaskFilter;
}

/** Returns the user's views of a project by name. A view whose filter does not parse is omitted. */
export function useSavedViews(projectId: string): ParsedView[] {
  const { documents } = useLiveQuery(queryProjectViews(useUserId(), projectId));
  const references = useDocuments(selectFilterReferences);

  return useMemo(() => {
    const views = documents.flatMap(({ id, name, filter }) => {
      const parsed = taskFilterSchema.safeParse(filter);
      return parsed.success
        ? [{ id, name, filter: removeUnknownIds(parsed.data, references) }]
        : [];
    });
    return sortByName(views, view => view.name);
  }, [documents, references]);
}

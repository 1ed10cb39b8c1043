import type { Task } from '@tidelane/domain/model/task';
import { queryTaskItems } from '@tidelane/domain/subtasks/subtaskQueries';
import { useLiveQuery } from '../../store/useLiveQuery';

const MAX_EXPANDED_ITEM_COUNT = 60;
const MAX_PRELOADED_ITEM_COUNT = 500;

/** How a task's checklists start. A `lazy` one is collapsed and loads its items when it expands. */
export type ChecklistMode = 'expanded' | 'collapsed' | 'lazy';

/** Listens to the checklist items of `task`, up to a limit, and derives the mode from their count. */
export function useChecklistMode(task: Task): ChecklistMode {
  const itemCount = useLiveQuery(queryTaskItems(task, MAX_PRELOADED_ITEM_COUNT + 1)).documents
    .length;
  if (itemCount > MAX_PRELOADED_ITEM_COUNT) return 'lazy';
  return itemCount > MAX_EXPANDED_ITEM_COUNT ? 'collapsed' : 'expanded';
}

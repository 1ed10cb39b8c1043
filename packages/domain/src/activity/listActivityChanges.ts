import { compact, difference } from 'es-toolkit';
import type { ActivityChange, ListChange, ValueChange } from '../model/activity';
import type { Task } from '../model/task';
import { isOpen } from '../tasks/progress';
import { getChangedExcerpts } from './getChangedExcerpts';

/** Lists the differences that Activity shows. `namesById` names columns, labels and categories. */
export function listActivityChanges(
  before: Task,
  after: Task,
  namesById: ReadonlyMap<string, string>,
): ActivityChange[] {
  const getName = (id: string): string | undefined => namesById.get(id);
  return compact([
    compareValues('title', before.title, after.title),
    before.description !== after.description &&
      compareValues('description', ...getChangedExcerpts(before.description, after.description)),
    compareValues('column', before.column_id, after.column_id, getName),
    before.column_id === after.column_id &&
      isOpen(before) !== isOpen(after) && { field: 'completed' as const, to: !isOpen(after) },
    compareLists('assignees', before.assignee_ids, after.assignee_ids),
    compareValues('priority', before.priority, after.priority),
    compareValues('start_date', before.start_date, after.start_date),
    compareValues('due_date', before.due_date, after.due_date),
    compareValues('recurrence', before.recurrence?.frequency, after.recurrence?.frequency),
    compareLists('labels', before.label_ids, after.label_ids, getName),
    compareValues('category', before.category_id, after.category_id, getName),
    before.archived !== after.archived && { field: 'archived' as const, to: after.archived },
  ]);
}

type ValueMapper = (value: string) => string | undefined;

function compareValues(
  field: ValueChange['field'],
  before: string | null | undefined,
  after: string | null | undefined,
  mapValue: ValueMapper = value => value,
): ValueChange | null {
  if (before === after) return null;
  const from = (before && mapValue(before)) || null;
  const to = (after && mapValue(after)) || null;
  return from || to ? { field, from, to } : null;
}

function compareLists(
  field: ListChange['field'],
  before: string[],
  after: string[],
  mapValue: ValueMapper = value => value,
): ListChange | null {
  const added = compact(difference(after, before).map(mapValue));
  const removed = compact(difference(before, after).map(mapValue));
  return added.length > 0 || removed.length > 0 ? { field, added, removed } : null;
}

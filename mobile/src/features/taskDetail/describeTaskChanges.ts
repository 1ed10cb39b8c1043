import type { Day } from '@tidelane/domain/model/base';
import type { TaskChanges } from '@tidelane/domain/taskEdits/editTask';
import type { Tables } from '@tidelane/sync/DocumentStore';
import { compact } from 'es-toolkit';
import { PRIORITY_STYLES } from '../tasks/priorityStyles';

/** Returns one "<field>: <value>" line for each field that `changes` sets. */
export function describeTaskChanges(
  changes: TaskChanges,
  tables: Pick<Tables, 'labels' | 'categories' | 'members'>,
  formatDay: (day: Day) => string,
): string[] {
  const joinLabels = (ids?: string[]): string | undefined =>
    compact(ids?.map(id => tables.labels.get(id)?.name) ?? []).join(', ') || undefined;
  const joinMembers = (ids?: string[]): string | undefined =>
    compact(ids?.map(id => tables.members.get(id)?.display_name) ?? []).join(', ') || undefined;
  const { priority, category_id, start_date, due_date } = changes;

  const valuesByField = {
    Title: changes.title,
    Priority: priority && PRIORITY_STYLES[priority].label,
    Category: category_id && (tables.categories.get(category_id)?.name ?? 'Deleted'),
    Start: start_date && formatDay(start_date),
    Deadline: due_date && formatDay(due_date),
    Assign: joinMembers(changes.add_assignee_ids),
    Unassign: joinMembers(changes.remove_assignee_ids),
    'Add label': joinLabels(changes.add_label_ids),
    'Remove label': joinLabels(changes.remove_label_ids),
    Description: changes.description,
  };
  return Object.entries(valuesByField)
    .filter(([, value]) => value !== undefined)
    .map(([field, value]) => `${field}: ${value || 'None'}`);
}

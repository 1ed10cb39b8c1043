import type { Command } from '@tidelane/domain/commands/protocol';
import type { CommandPayload, CommandType } from '@tidelane/domain/commands/registry';
import type { Day } from '@tidelane/domain/model/base';
import { FREQUENCY_LABELS } from '@tidelane/domain/recurrence/frequencyLabels';
import type { TaskChanges } from '@tidelane/domain/taskEdits/editTask';
import type { Tables } from '@tidelane/sync/DocumentStore';
import { compact } from 'es-toolkit';
import { describeCommand } from '../sync/describeCommand';
import { PRIORITY_LABELS } from '../tasks/priorityLabels';

type NameTables = Pick<Tables, 'labels' | 'categories' | 'members'>;

/** Returns one "<field>: <value>" line for each field that the refused `command` would have set. */
export function describeConflict(
  command: Command,
  tables: NameTables,
  formatDay: (day: Day) => string,
): string[] {
  switch (command.type as CommandType) {
    case 'task.update': {
      const { changes } = command.payload as CommandPayload<'task.update'>;
      return describeTaskChanges(changes, tables, formatDay);
    }
    case 'task.move_to_lane':
      return describeTaskChanges(command.payload as TaskChanges, tables, formatDay);
    case 'task.set_recurrence': {
      const { frequency } = command.payload as CommandPayload<'task.set_recurrence'>;
      return [`Repeat: ${frequency ? FREQUENCY_LABELS[frequency] : 'Never'}`];
    }
    default:
      return [describeCommand(command).summary];
  }
}

function describeTaskChanges(
  changes: TaskChanges,
  tables: NameTables,
  formatDay: (day: Day) => string,
): string[] {
  const joinLabels = (ids?: string[]): string | undefined =>
    compact(ids?.map(id => tables.labels.get(id)?.name) ?? []).join(', ') || undefined;
  const joinMembers = (ids?: string[]): string | undefined =>
    compact(ids?.map(id => tables.members.get(id)?.display_name) ?? []).join(', ') || undefined;
  const { priority, category_id, start_date, due_date } = changes;

  const valuesByField = {
    Title: changes.title,
    Priority: priority && PRIORITY_LABELS[priority],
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

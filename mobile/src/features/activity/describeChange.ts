import type { ActivityChange, ListChange, ValueChange } from '@tidelane/domain/model/activity';
import { compact } from 'es-toolkit';

/** Returns the text that users see for a stored `value` of `field`. */
export type ValueFormatter = (field: (ValueChange | ListChange)['field'], value: string) => string;

const FIELD_NAMES: Record<ValueChange['field'], string> = {
  title: 'title',
  description: 'description',
  priority: 'priority',
  category: 'category',
  start_date: 'start',
  due_date: 'deadline',
  recurrence: 'repeat',
  column: 'column',
};

/** Its old and new text are too long for a sentence, and are shown below it. */
export function isTextChange(change: ActivityChange): change is ValueChange {
  return change.field === 'title' || change.field === 'description';
}

/** Returns the phrase that follows the actor's name, such as "set the deadline to 10 Jul". */
export function describeChange(change: ActivityChange, formatValue: ValueFormatter): string {
  if (change.field === 'archived') return change.to ? 'archived this task' : 'restored this task';
  if (change.field === 'completed') return change.to ? 'completed this task' : 'reopened this task';
  return 'added' in change
    ? describeListChange(change, formatValue)
    : describeValueChange(change, formatValue);
}

function describeValueChange(change: ValueChange, formatValue: ValueFormatter): string {
  const { field } = change;
  const name = FIELD_NAMES[field];
  const from = change.from && formatValue(field, change.from);
  const to = change.to && formatValue(field, change.to);
  if (isTextChange(change)) {
    if (!to) return `removed the ${name}`;
    return from ? `changed the ${name}` : `added a ${name}`;
  }
  if (field === 'column') return `moved this task ${from ? `from ${from} ` : ''}to ${to}`;
  if (!to) return `removed the ${name} (${from})`;
  return from ? `changed the ${name} from ${from} to ${to}` : `set the ${name} to ${to}`;
}

function describeListChange(
  { field, added, removed }: ListChange,
  formatValue: ValueFormatter,
): string {
  function describeItems(values: string[], assigneeVerb: string, labelVerb: string): string | null {
    if (values.length === 0) return null;
    const names = values.map(value => formatValue(field, value)).join(', ');
    if (field === 'assignees') return `${assigneeVerb} ${names}`;
    return `${labelVerb} the ${values.length === 1 ? 'label' : 'labels'} ${names}`;
  }

  return compact([
    describeItems(added, 'assigned', 'added'),
    describeItems(removed, 'unassigned', 'removed'),
  ]).join(' and ');
}

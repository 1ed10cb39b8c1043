import { partition } from 'es-toolkit';
import type { Instant } from '../../model/base';
import type { Priority } from '../../model/task';
import { getCompletionInstant } from '../getCompletionInstant';
import { SOURCE_TASK_DEFAULTS, type SourceTask } from '../SourceBoard';
import { parseSubtasks } from '../subtaskText';
import { findFrequency, findPriority, findYesOrNo, isDoneStatus } from '../vocabulary';
import { parseCellList } from './cellText';
import type { TableColumn } from './layOutTable';
import { parseMoney, type MoneyFormat } from './parseMoney';
import { getCellDay, RowReader, type Cell } from './RowReader';
import { getRowLocation, type TableRow } from './TableRow';

/** A task whose board column is still to be derived from `status` and `isCompleted`. */
export interface RowTask extends Omit<SourceTask, 'columnKey'> {
  status: string;
  isCompleted: boolean;
}

interface Completion {
  isCompleted: boolean;
  completed_at: Instant | null;
}

const NOT_COMPLETED: Completion = { isCompleted: false, completed_at: null };

/** In a 5W2H sheet, What, When and Who stand in for a missing title, deadline or assignee column. */
export function convertRow(
  row: TableRow,
  columns: TableColumn[],
  moneyFormat: MoneyFormat,
): RowTask {
  const reader = new RowReader(columns, row);
  const roles = columns.map(column => column.role);
  const planOwner = reader.readText('who');
  const plan = {
    what: reader.readText('what'),
    why: reader.readText('why'),
    where: reader.readText('where'),
    when: reader.readDay('when'),
    how: reader.readText('how'),
    how_much: reader.readValue('howMuch', 'an amount', ({ text, column }) =>
      parseMoney(text, column.name, moneyFormat),
    ),
  };
  const isPlanSheet = !roles.includes('title');

  return {
    location: getRowLocation(row),
    title: reader.readText('title') || plan.what,
    description: reader.readTexts('description').join('\n\n'),
    status: reader.readText('status'),
    priority:
      reader.readValue('priority', 'a priority', parsePriority) ?? SOURCE_TASK_DEFAULTS.priority,
    start_date: reader.readDay('start'),
    due_date: isPlanSheet && !roles.includes('deadline') ? plan.when : reader.readDay('deadline'),
    people: listPeople(
      isPlanSheet && !roles.includes('assignees') ? [planOwner] : reader.readTexts('assignees'),
    ),
    labels: reader
      .readTexts('labels')
      .flatMap(parseCellList)
      .map(name => ({ name })),
    category: reader.readText('category'),
    archived:
      reader.readValue('archived', 'yes or no', ({ text }) => findYesOrNo(text)?.meaning) === 'yes',
    frequency: reader.readValue('repeats', 'a repeat', ({ text }) => findFrequency(text)?.meaning),
    ...(reader.readValue('completed', 'a date, yes or no', parseCompletion) ?? NOT_COMPLETED),
    subtasks: reader.readTexts('subtasks').flatMap(parseSubtasks),
    comments: reader.readTexts('comment').map(body => ({ body, created_at: null })),
    plan,
    planOwner,
    extras: reader.extras,
  };
}

function parsePriority({ text }: Cell): Priority | undefined {
  return findPriority(text.replace(/[.,]0+$/, ''))?.meaning;
}

function parseCompletion(cell: Cell): Completion | undefined {
  const day = getCellDay(cell);
  if (day) return { isCompleted: true, completed_at: getCompletionInstant(day) };
  const answer = isDoneStatus(cell.text) ? 'yes' : findYesOrNo(cell.text)?.meaning;
  return answer && { isCompleted: answer === 'yes', completed_at: null };
}

/** Joins a name and an address that stand in two columns, as in Asana's export. */
function listPeople(cells: string[]): string[] {
  const people = cells.flatMap(parseCellList);
  const [addresses, names] = partition(people, person => person.includes('@'));
  const isOnePerson = cells.length === 2 && addresses.length === 1 && names.length === 1;
  return isOnePerson ? [`${names[0]} <${addresses[0]}>`] : people;
}

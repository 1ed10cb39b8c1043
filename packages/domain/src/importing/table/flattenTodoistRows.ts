import { compact, constantCase, omit, zipObject } from 'es-toolkit';
import { findFrequency } from '../vocabulary';
import { formatCellList } from './cellText';
import type { TableRow } from './TableRow';

/** A row's cells by upper-case header. */
type TodoistRow = Partial<Record<string, string>>;

interface TodoistTask {
  number: number;
  values: TodoistRow;
  section: string;
  descendants: TodoistRow[];
  comments: string[];
}

const REQUIRED_HEADERS = ['TYPE', 'CONTENT', 'INDENT'];
const STRUCTURE_HEADERS = [
  ...REQUIRED_HEADERS,
  'DATE_LANG',
  'DEADLINE_LANG',
  'TIMEZONE',
  'IS_COLLAPSED',
];
const FIELD_HEADERS = ['DESCRIPTION', 'PRIORITY', 'RESPONSIBLE', 'DATE', 'DEADLINE'];
const FLAT_HEADERS = [
  'Title',
  'Description',
  'Section',
  'Priority',
  'Responsible',
  'Labels',
  'Start',
  'Deadline',
  'Repeats',
  'Subtasks',
];
const LABEL_PATTERN = /(?:^|\s)@(\S+)/g;
/** Todoist's default, which it shows as no priority. */
const NO_PRIORITY = 4;

function listHeaders(rows: TableRow[]): string[] {
  return rows[0]?.cells.map(constantCase) ?? [];
}

/** The first of `rows` is the header. */
export function isTodoistExport(rows: TableRow[]): boolean {
  return REQUIRED_HEADERS.every(header => listHeaders(rows).includes(header));
}

/** Todoist gives sections, subtasks and comments rows of their own. Returns one row for each task. */
export function flattenTodoistRows(rows: TableRow[]): TableRow[] {
  const tasks = groupRowsByTask(rows);
  const commentCount = tasks.reduce((count, task) => Math.max(count, task.comments.length), 0);
  return [
    {
      number: rows[0]?.number ?? 1,
      cells: [...FLAT_HEADERS, ...Array<string>(commentCount).fill('Comment')],
    },
    ...tasks.map(task => ({ number: task.number, cells: listCells(task) })),
  ];
}

function groupRowsByTask(rows: TableRow[]): TodoistTask[] {
  const headers = listHeaders(rows);
  const tasks: TodoistTask[] = [];
  let section = '';
  let parent: TodoistTask | undefined;
  for (const { number, cells } of rows.slice(1)) {
    const values: TodoistRow = zipObject(headers, cells);
    const type = values.TYPE?.toLowerCase();
    if (Number(values.PRIORITY) === NO_PRIORITY) values.PRIORITY = '';
    if (type === 'section') {
      section = values.CONTENT ?? '';
      parent = undefined;
    } else if (parent && type === 'note') {
      parent.comments.push(compact([removeUserId(values.AUTHOR), values.CONTENT]).join(': '));
    } else if (parent && Number(values.INDENT) > 1) {
      parent.descendants.push(values);
    } else if (type !== 'meta') {
      parent = { number, values, section, descendants: [], comments: [] };
      tasks.push(parent);
    }
  }
  return tasks;
}

function listCells({ values, section, descendants, comments }: TodoistTask): string[] {
  const { CONTENT: content = '', DATE: dateText = '', DEADLINE: deadline = '' } = values;
  const [date, frequency] = findFrequency(dateText) ? ['', dateText] : [dateText, ''];
  const otherValues = listValues(omit(values, FIELD_HEADERS));
  const paragraphs = [
    values.DESCRIPTION,
    ...descendants.map(describeSubtask),
    otherValues.join('\n'),
  ];
  return [
    content.replace(LABEL_PATTERN, '').trim(),
    compact(paragraphs).join('\n\n'),
    section,
    values.PRIORITY ?? '',
    formatCellList([removeUserId(values.RESPONSIBLE)]),
    formatCellList([...content.matchAll(LABEL_PATTERN)].flatMap(match => match[1] ?? [])),
    deadline ? date : '',
    deadline || date,
    frequency,
    descendants.map(row => `${Number(row.INDENT) > 2 ? '  ' : ''}[ ] ${row.CONTENT}`).join('\n'),
    ...comments,
  ];
}

/** Returns the values of `row` that a subtask cannot hold, or an empty string. */
function describeSubtask(row: TodoistRow): string {
  const lines = listValues(omit(row, ['AUTHOR']));
  return lines.length > 0 ? [row.CONTENT, ...lines].join('\n') : '';
}

function listValues(row: TodoistRow): string[] {
  return Object.entries(omit(row, STRUCTURE_HEADERS)).flatMap(([header, value]) =>
    value ? `${header}: ${value}` : [],
  );
}

/** Todoist writes a person as "Ana (14781400)". */
function removeUserId(person = ''): string {
  return person.replace(/ \(\d+\)$/, '');
}

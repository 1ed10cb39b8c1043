import { sortBy } from 'es-toolkit';
import { normalizeText } from '../../normalizeText';
import { DEFAULT_COLUMNS } from '../../projects/insertProject';
import type { ImportNote, SourceBoard, SourceColumn, SourceTask } from '../SourceBoard';
import { findStage, isDoneStatus } from '../vocabulary';
import { convertRow, type RowTask } from './convertRow';
import type { TableLayout } from './layOutTable';
import type { MoneyFormat } from './parseMoney';

/** Statuses of no known stage are listed between `todo` and `done`. */
const STAGE_ORDER = ['backlog', 'todo', undefined, 'done'];

const TOTAL_TITLE = /^(grand |sub)?total( geral| general)?:?$/i;

/** Makes a task of each row and a column of each status. */
export function convertTable(layout: TableLayout, moneyFormat: MoneyFormat): SourceBoard {
  const rowTasks = layout.rows.map(row => convertRow(row, layout.columns, moneyFormat));
  const columns = listColumns(rowTasks);
  const doneKeys = columns.filter(column => column.is_done).map(column => column.key);
  return {
    columns,
    tasks: rowTasks.map(task => assignColumn(task, doneKeys)),
    notes: [...layout.notes, ...listTotalNotes(rowTasks)],
  };
}

function listTotalNotes(tasks: RowTask[]): ImportNote[] {
  return tasks
    .filter(({ title }) => TOTAL_TITLE.test(title))
    .map(({ location, title }) => ({
      location,
      message: `“${title}” looks like a sum, but is imported as a task.`,
    }));
}

function getStatusKey(status: string): string {
  return normalizeText(status).replace(/\s+/g, ' ').replace(/\b\.$/, '');
}

function createColumn(name: string, is_done: boolean): SourceColumn {
  return { key: getStatusKey(name), name, is_done };
}

/** A status means done when its name says so, or when all its tasks are completed. */
function listColumns(tasks: RowTask[]): SourceColumn[] {
  const columnsByKey = new Map<string, SourceColumn>();
  for (const { status, isCompleted } of tasks.filter(task => task.status !== '')) {
    const column = columnsByKey.get(getStatusKey(status)) ?? createColumn(status, true);
    column.is_done &&= isCompleted || isDoneStatus(status);
    columnsByKey.set(column.key, column);
  }
  const columns = [...columnsByKey.values()];
  if (columns.length === 0)
    return DEFAULT_COLUMNS.map(({ name, is_done }) => createColumn(name, is_done));

  const hasStartColumn = columns.some(({ name }) => findStage(name) && !isDoneStatus(name));
  if (!hasStartColumn && tasks.some(task => task.status === '' && !task.isCompleted)) {
    columns.push(createColumn('To Do', false));
  }
  const needsDoneColumn = tasks.some(
    task => task.isCompleted && !columnsByKey.get(getStatusKey(task.status))?.is_done,
  );
  if (needsDoneColumn && !columns.some(({ name }) => isDoneStatus(name))) {
    columns.push(createColumn('Done', true));
  }
  return sortBy(columns, [column => STAGE_ORDER.indexOf(findStage(column.name)?.meaning)]);
}

/** A completed task whose status is not done goes to the last done column. */
function assignColumn({ status, isCompleted, ...task }: RowTask, doneKeys: string[]): SourceTask {
  const statusKey = getStatusKey(status);
  if (!isCompleted || doneKeys.includes(statusKey))
    return { ...task, columnKey: statusKey || null };
  return {
    ...task,
    columnKey: doneKeys[doneKeys.length - 1] ?? null,
    extras: status ? [...task.extras, { name: 'Status', value: status }] : task.extras,
  };
}

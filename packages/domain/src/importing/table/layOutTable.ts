import { range } from 'es-toolkit';
import type { ImportNote } from '../SourceBoard';
import { DATE_FIELDS, LIST_FIELDS, type ColumnRole } from './fields';
import { guessRoles } from './guessRoles';
import type { DateOrder } from './parseDay';
import { readDateColumn, type DateColumn } from './readDateColumn';
import type { Table } from './Table';
import { getRowLocation, type TableRow } from './TableRow';

/** The user's corrections. Whatever is absent is guessed, except `dateOrder`. */
export interface TableChoices {
  /** Applies to a table in which no header was recognized. */
  isFirstRowHeader?: boolean;
  rolesByIndex?: Record<number, ColumnRole>;
  dateOrder?: DateOrder;
}

export interface TableColumn {
  index: number;
  name: string;
  role: ColumnRole;
  /** The first value. */
  sample: string;
  /** Defined when `role` takes a date. */
  dates: DateColumn | undefined;
}

export interface TableLayout {
  /** Without the columns that have no values. */
  columns: TableColumn[];
  /** The rows that become tasks. */
  rows: TableRow[];
  notes: ImportNote[];
}

/** Separates the header from the rows of `table`, and gives each column its role. */
export function layOutTable(table: Table, choices: TableChoices): TableLayout {
  const headerIndex = table.header?.index ?? (choices.isFirstRowHeader ? 0 : -1);
  const headerCells = table.rows[headerIndex]?.cells ?? [];
  const rows = table.rows.slice(headerIndex + 1);
  const columnCount = rows.reduce((count, row) => Math.max(count, row.cells.length), 0);
  const headers = range(columnCount).map(index => headerCells[index] ?? '');

  const columns = guessRoles(headers, rows).flatMap((guessedRole, index) => {
    const values = rows.map(row => row.cells[index] ?? '');
    const sample = values.find(value => value !== '');
    if (sample === undefined) return [];
    const name = headers[index]?.replace(/\s+/g, ' ') || `Column ${index + 1}`;
    const role = choices.rolesByIndex?.[index] ?? guessedRole;
    const dates = DATE_FIELDS.includes(role)
      ? readDateColumn(values, choices.dateOrder)
      : undefined;
    return { index, name, role, sample, dates };
  });
  const notes = table.rows.slice(0, Math.max(headerIndex, 0)).map(row => ({
    location: getRowLocation(row),
    message: `“${row.cells.join(' ').trim()}” is above the column names, so it is not a task.`,
  }));
  return { columns, rows, notes };
}

/** Returns the roles by index once the column at `index` takes `role` from any other that has it. */
export function assignRole(
  columns: TableColumn[],
  index: number,
  role: ColumnRole,
): Record<number, ColumnRole> {
  const isExclusive = role !== 'skip' && !LIST_FIELDS.includes(role);
  const entries = columns.map(column => [
    column.index,
    isExclusive && column.role === role ? 'extra' : column.role,
  ]);
  return { ...Object.fromEntries(entries), [index]: role };
}

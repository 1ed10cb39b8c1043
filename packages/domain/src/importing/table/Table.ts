import { isEqual } from 'es-toolkit';
import { requireImportableTaskCount } from '../importLimits';
import { unescapeCellText } from './cellText';
import { findHeader, type Header } from './findHeader';
import { flattenTodoistRows, isTodoistExport } from './flattenTodoistRows';
import type { TableRow } from './TableRow';

/** Matches an empty cell, and the fence around rows copied from Markdown. */
const BLANK_CELL = /^(```\w*)?$/;

export interface Table {
  name: string;
  /** Without empty rows and repeats of the header. */
  rows: TableRow[];
  /** Undefined when no row has a known column name. */
  header: Header | undefined;
}

/** Throws a `Refusal` when the table has more rows than an import may. */
export function createTable(name: string, rawRows: string[][]): Table {
  const filledRows = rawRows
    .map((cells, index) => ({ number: index + 1, cells: cells.map(cleanCell) }))
    .filter(row => row.cells.some(cell => !BLANK_CELL.test(cell)));
  const header = findHeader(filledRows.map(row => row.cells));
  const rows = header
    ? [...filledRows.slice(0, header.index), ...normalizeRows(filledRows.slice(header.index))]
    : filledRows;
  requireImportableTaskCount(rows.length - (header ? header.index + 1 : 0));
  return { name, rows, header };
}

function cleanCell(cell: string): string {
  return unescapeCellText(cell.replace(/\r\n?/g, '\n').trim());
}

/** Takes a header and the rows below it. Returns a header and one row for each task. */
function normalizeRows(rows: TableRow[]): TableRow[] {
  if (isTodoistExport(rows)) return flattenTodoistRows(rows);
  const headerCells = rows[0]?.cells ?? [];
  // In a single column, a cell that equals the header may be a task's title.
  if (headerCells.length === 1) return rows;
  return rows.filter((row, index) => index === 0 || !isEqual(row.cells, headerCells));
}

import { read, SSF, type CellObject, type WorkBook } from '@e965/xlsx';
import { attempt } from 'es-toolkit';
import { Refusal } from '../../commands/Refusal';
import { LIMITS } from '../../limits';
import { disambiguateDecimal } from '../table/cellText';
import { HEADER_SEARCH_ROW_COUNT } from '../table/findHeader';
import { createTable, type Table } from '../table/Table';

/** Enough rows to refuse an oversized sheet without parsing all of it. */
const FIRST_PASS_ROW_COUNT = LIMITS.importTasks + HEADER_SEARCH_ROW_COUNT + 1;

/** Returns a table for each visible sheet. */
export function readWorkbook(bytes: Uint8Array): Table[] {
  const workbook = parseWorkbook(bytes, FIRST_PASS_ROW_COUNT);
  const tables = listTables(workbook);
  const isTruncated = Object.values(workbook.Sheets).some(
    sheet => sheet['!fullref'] || sheet['!data']?.length === FIRST_PASS_ROW_COUNT,
  );
  return isTruncated ? listTables(parseWorkbook(bytes)) : tables;
}

function parseWorkbook(bytes: Uint8Array, sheetRows?: number): WorkBook {
  const [, workbook] = attempt(() =>
    read(bytes, {
      type: 'array',
      dense: true,
      cellNF: true,
      cellHTML: false,
      cellFormula: false,
      sheetRows,
    }),
  );
  if (workbook) return workbook;
  throw new Refusal(
    'invalid',
    'This file is not an Excel workbook, or it is damaged or has a password. Save it as .xlsx or CSV and try again.',
  );
}

function listTables({ SheetNames, Sheets, Workbook }: WorkBook): Table[] {
  const date1904 = Workbook?.WBProps?.date1904 ?? false;
  const visibleNames = SheetNames.filter((_name, index) => !Workbook?.Sheets?.[index]?.Hidden);
  return visibleNames.map(name => {
    // Both levels of `!data` are sparse arrays, whose holes `map` would keep.
    const cellRows: (CellObject[] | undefined)[] = Sheets[name]?.['!data'] ?? [];
    const rows = Array.from(cellRows, cells =>
      Array.from(cells ?? [], cell => formatCell(cell, date1904)),
    );
    return createTable(name, rows);
  });
}

function formatCell(cell: CellObject | undefined, date1904: boolean): string {
  if (!cell) return '';
  if (cell.t === 'n' && SSF.is_date(cell.z ?? '') && /[dy]/i.test(String(cell.z))) {
    return SSF.format('yyyy-mm-dd', cell.v, { date1904 });
  }
  if (cell.t === 'n' && cell.z === 'General') return disambiguateDecimal(String(cell.v ?? ''));
  const text = cell.w ?? String(cell.v ?? '');
  const url = cell.l?.Target;
  return url?.startsWith('http') && !url.includes(text) ? `${text} (${url})` : text;
}

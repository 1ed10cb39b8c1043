import { read, SSF, type CellObject, type WorkBook } from '@e965/xlsx';
import { attempt } from 'es-toolkit';
import { Refusal } from '../../commands/Refusal';
import { LIMITS } from '../../limits';
import { disambiguateDecimal } from '../table/cellText';
import { HEADER_SEARCH_ROW_COUNT } from '../table/findHeader';
import { createTable, type Table } from '../table/Table';

/** Enough rows to refuse an oversized sheet without parsing all of it. */
const FIRST_PASS_ROW_COUNT = LIMITS.importTasks + HEADER_SEARCH_ROW_COUNT + 1;

/** Excel's precision. Further digits are floating-point error. */
const SIGNIFICANT_DIGITS = 15;
const AMOUNT_FORMAT = /^0$|0\.0|#,##0/;
const SCALED_FORMAT = /%|E\+/;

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
  if (cell.t === 'n' && cell.v !== undefined) return formatNumberCell(cell, date1904);
  const text = cell.w ?? String(cell.v ?? '');
  const url = cell.l?.Target;
  return url?.startsWith('http') && !url.includes(text) ? `${text} (${url})` : text;
}

/** Returns a date as `YYYY-MM-DD`, and an amount with its currency symbol but without rounding. */
function formatNumberCell(cell: CellObject, date1904: boolean): string {
  const format = String(cell.z ?? 'General');
  const value = Number(Number(cell.v).toPrecision(SIGNIFICANT_DIGITS));
  const text = cell.w ?? String(value);
  if (SSF.is_date(format)) {
    return /[dy]/i.test(format) ? SSF.format('yyyy-mm-dd', value, { date1904 }) : text;
  }
  if (format === 'General') return disambiguateDecimal(String(value));
  if (!AMOUNT_FORMAT.test(format) || SCALED_FORMAT.test(format)) return text;
  return text.replace(/\d[\d,.]*/, disambiguateDecimal(String(Math.abs(value))));
}

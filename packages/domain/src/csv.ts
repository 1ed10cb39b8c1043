import Papa from 'papaparse';

export type CsvCell = string | number | null;

/** Papa Parse's default pattern does not match a formula that spans several lines. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

/**
 * Returns CSV that a spreadsheet opens safely: a byte-order mark declares UTF-8, and a string that
 * would be evaluated as a formula gets a leading apostrophe. Pass numbers as numbers.
 */
export function formatCsv(header: string[], rows: CsvCell[][]): string {
  return Papa.BYTE_ORDER_MARK + Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_PREFIX });
}

export interface TableRow {
  /** As a spreadsheet numbers it: from 1, empty rows included. */
  number: number;
  cells: string[];
}

export function getRowLocation(row: TableRow): string {
  return `Row ${row.number}`;
}

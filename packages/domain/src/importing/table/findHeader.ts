import { compact, maxBy, uniq } from 'es-toolkit';
import { findField } from './fields';

export const HEADER_SEARCH_ROW_COUNT = 30;

export interface Header {
  index: number;
  /** The number of distinct fields that the row names. */
  fieldCount: number;
}

/** Returns the row that names the most fields, or undefined when `rows` start with data. */
export function findHeader(rows: string[][]): Header | undefined {
  const filledRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(cells => compact(cells));
  const candidates = filledRows.flatMap((cells, index) => {
    const fields = uniq(cells.flatMap(cell => findField(cell)?.meaning ?? []));
    const hasTitle = fields.includes('title') || fields.includes('what');
    // A data cell, such as "Done" or "Task", can also name a field. Captions above a header are
    // narrower than it, whereas the rows above a data row are not.
    const isWidest = filledRows.slice(0, index).every(row => row.length < cells.length);
    const isHeader = fields.length > 2 || (isWidest && (hasTitle || fields.length === 2));
    return isHeader ? { index, fieldCount: fields.length } : [];
  });
  return maxBy(candidates, candidate => candidate.fieldCount);
}

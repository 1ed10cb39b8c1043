import type { Column } from '../model/column';
import { comparePositions } from '../ordering';

/** Returns the leftmost column that is neither a done column nor being deleted. */
export function findFirstOpenColumn(columns: readonly Column[]): Column | undefined {
  const openColumns = columns.filter(column => !column.is_done && !column.merge_target_id);
  return openColumns.sort(comparePositions)[0];
}

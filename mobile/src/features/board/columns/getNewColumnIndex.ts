import type { Column } from '@tidelane/domain/model/column';
import { dropRightWhile } from 'es-toolkit';

/** A new done column goes last. Any other goes before the done columns that end the board. */
export function getNewColumnIndex(columns: readonly Column[], isDone: boolean): number {
  return isDone ? columns.length : dropRightWhile(columns, column => column.is_done).length;
}

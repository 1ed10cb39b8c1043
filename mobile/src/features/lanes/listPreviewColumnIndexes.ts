import type { Column } from '@tidelane/domain/model/column';
import type { ColumnLayout } from '../board/layout/columnLayout';

/** Returns the columns of open tasks that are fully in the viewport before any scrolling. */
export function listPreviewColumnIndexes(
  columns: readonly Pick<Column, 'is_done'>[],
  { spans, viewportWidth }: ColumnLayout,
): number[] {
  return spans
    .filter(({ index, start, size }) => !columns[index]?.is_done && start + size <= viewportWidth)
    .map(({ index }) => index);
}

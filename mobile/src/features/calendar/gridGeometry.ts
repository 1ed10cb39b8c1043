import type { Point, Size } from '../drag/dragTypes';

export const DAYS_PER_WEEK = 7;

/** The day grid within the `DragArea`. */
export interface GridFrame extends Point, Size {
  rowCount: number;
}

/** Returns the index of the cell at `point`, row by row, or null outside the grid. */
export function findCellIndex(grid: GridFrame, point: Point): number | null {
  'worklet';
  const column = Math.floor(((point.x - grid.x) / grid.width) * DAYS_PER_WEEK);
  const row = Math.floor(((point.y - grid.y) / grid.height) * grid.rowCount);
  const isInside = column >= 0 && column < DAYS_PER_WEEK && row >= 0 && row < grid.rowCount;
  return isInside ? row * DAYS_PER_WEEK + column : null;
}

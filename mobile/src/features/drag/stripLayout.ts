import type { Point } from './dragTypes';

export const STRIP_MARGIN = 12;
export const STRIP_PADDING = 6;
export const STRIP_TITLE_HEIGHT = 28;
export const STRIP_ROW_HEIGHT = 54;
const MIN_OPTION_WIDTH = 80;

export interface StripLayout {
  optionsPerRow: number;
  optionWidth: number;
  /** Without the margin below the strip. */
  height: number;
}

/** Lays the options out in one row or two. With more, the rows scroll and end on half an option. */
export function getStripLayout(optionCount: number, areaWidth: number): StripLayout {
  const innerWidth = areaWidth - 2 * (STRIP_MARGIN + STRIP_PADDING);
  const fittingCount = Math.floor(innerWidth / MIN_OPTION_WIDTH);
  const rowCount = optionCount > fittingCount ? 2 : 1;
  const optionsPerRow = Math.ceil(optionCount / rowCount);
  return {
    optionsPerRow,
    optionWidth: innerWidth / (optionsPerRow > fittingCount ? fittingCount - 0.5 : optionsPerRow),
    height: STRIP_TITLE_HEIGHT + rowCount * STRIP_ROW_HEIGHT + STRIP_PADDING,
  };
}

/** `point` is relative to the area's left edge, plus the scroll offset, and to the strip's top. */
export function getStripOptionIndex(
  { optionsPerRow, optionWidth, height }: StripLayout,
  point: Point,
): number {
  'worklet';
  const x = Math.max(0, point.x - STRIP_MARGIN - STRIP_PADDING);
  const y = Math.max(0, Math.min(point.y, height - STRIP_PADDING - 1) - STRIP_TITLE_HEIGHT);
  return (
    Math.floor(y / STRIP_ROW_HEIGHT) * optionsPerRow +
    Math.min(Math.floor(x / optionWidth), optionsPerRow - 1)
  );
}

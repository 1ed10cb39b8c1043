import { clamp } from 'es-toolkit';
import type { IndexedSpan, Span } from '../../drag/slots';

export const BOARD_PADDING = 12;
export const COLUMN_GAP = 10;
export const COLUMN_HEADER_HEIGHT = 52;
export const NARROW_COLUMN_WIDTH = 48;
/** Between two cards, and between a card and the edge of its column. */
export const CARD_GAP = 8;
/** The distance from the top of the board to the top of each column's list. */
export const LIST_TOP = BOARD_PADDING + COLUMN_HEADER_HEIGHT;

const MIN_FILLING_WIDTH = 216;
/** A scrolling board's column takes this share of the viewport, so that the next one shows. */
const SCROLLING_WIDTH = { share: 0.76, min: 256, max: 304 };

/** Its `size` includes the gap after the column. */
export interface ColumnSpan extends IndexedSpan {
  id: string;
}

export interface ColumnLayout {
  spans: ColumnSpan[];
  contentWidth: number;
  viewportWidth: number;
}

interface ColumnLayoutOptions {
  collapsedIds?: readonly string[];
  /** Reserves a narrow column after the last one. */
  hasAddButton?: boolean;
  /** Gives scrolling columns their minimum width, so that more of the next one shows. */
  isCompact?: boolean;
}

/** Fills `viewportWidth` when every column fits in it. */
export function getColumnLayout(
  columns: readonly { id: string }[],
  viewportWidth: number,
  { collapsedIds = [], hasAddButton = false, isCompact = false }: ColumnLayoutOptions = {},
): ColumnLayout {
  const narrowSize = NARROW_COLUMN_WIDTH + COLUMN_GAP;
  const collapsedCount = columns.filter(({ id }) => collapsedIds.includes(id)).length;
  const endPadding = BOARD_PADDING - COLUMN_GAP + (hasAddButton ? narrowSize : 0);
  const freeWidth = viewportWidth - BOARD_PADDING - endPadding - collapsedCount * narrowSize;
  const fillingWidth = freeWidth / (columns.length - collapsedCount) - COLUMN_GAP;
  const { share, min, max } = SCROLLING_WIDTH;
  const scrollingWidth = isCompact ? min : clamp(viewportWidth * share, min, max);
  const width = fillingWidth >= MIN_FILLING_WIDTH ? fillingWidth : scrollingWidth;

  const spans: ColumnSpan[] = [];
  let start = BOARD_PADDING;
  for (const [index, { id }] of columns.entries()) {
    const size = collapsedIds.includes(id) ? narrowSize : Math.floor(width) + COLUMN_GAP;
    spans.push({ id, index, start, size });
    start += size;
  }
  return { spans, contentWidth: start + endPadding, viewportWidth };
}

/** Returns the scroll offset that puts `span` at the left edge, or as near to it as possible. */
export function getSnapOffset({ contentWidth, viewportWidth }: ColumnLayout, span: Span): number {
  'worklet';
  return Math.max(0, Math.min(span.start - BOARD_PADDING, contentWidth - viewportWidth));
}

/** Returns the scroll offset nearest to `offset` at which all of `span` is visible. */
export function getRevealOffset(layout: ColumnLayout, span: Span, offset: number): number {
  'worklet';
  const minOffset = span.start + span.size - layout.viewportWidth;
  return Math.min(Math.max(offset, minOffset), getSnapOffset(layout, span));
}

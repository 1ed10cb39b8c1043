/** The index of an item or a slot that is not in the list. Every real index is below it. */
export const NO_INDEX = Infinity;

/** An item's extent along the list's axis. */
export interface Span {
  start: number;
  size: number;
}

export interface IndexedSpan extends Span {
  index: number;
}

/** A gap for the lifted item. Both fields refer to the list without that item. */
export interface Slot {
  index: number;
  start: number;
}

/** The lifted item's size, and its index in the list or `NO_INDEX`. */
export interface LiftedSpan {
  index: number;
  size: number;
}

/** Returns the slot nearest to `position`, the lifted item's start, among consecutive `spans`. */
export function findSlot(
  spans: readonly IndexedSpan[],
  lifted: LiftedSpan,
  position: number,
): Slot {
  'worklet';
  let slot = { index: 0, start: spans[0]?.start ?? 0 };
  for (const span of spans) {
    if (span.index === lifted.index) continue;
    const isAfterLifted = span.index > lifted.index;
    const index = isAfterLifted ? span.index - 1 : span.index;
    const start = isAfterLifted ? span.start - lifted.size : span.start;
    if (position < start + span.size / 2) return { index, start };
    slot = { index: index + 1, start: start + span.size };
  }
  return slot;
}

/** Returns how far the item at `index` moves to close the lifted item's gap and open the slot. */
export function getItemShift(index: number, lifted: LiftedSpan, slotIndex: number): number {
  'worklet';
  if (index === lifted.index) return 0;
  if (index < lifted.index) return index >= slotIndex ? lifted.size : 0;
  return index <= slotIndex ? -lifted.size : 0;
}

/** Returns the span at `position`, or the nearest one when `position` is beyond either end. */
export function findSpanAt<Item extends Span>(
  spans: readonly Item[],
  position: number,
): Item | undefined {
  'worklet';
  return spans.find(span => position < span.start + span.size) ?? spans[spans.length - 1];
}

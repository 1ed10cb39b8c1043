import { z } from 'zod';
import { idSchema } from './schemas';

const MIN_POSITION_GAP = 1e-6;

export interface Positioned {
  id: string;
  position: number;
}

/** The items on either side of a slot. Null stands for that end of the list. */
export const neighborsSchema = z.strictObject({
  previous_id: idSchema.nullable(),
  next_id: idSchema.nullable(),
});

export type Neighbors = z.infer<typeof neighborsSchema>;

export const END_OF_LIST: Neighbors = { previous_id: null, next_id: null };

/** The siblings of the item being positioned, without that item. */
export interface Siblings<Item extends Positioned> {
  findById(id: string): Item | undefined;
  findLast(): Item | undefined;
  /** Reads every sibling, so an ordinary move does not call it. */
  listAll(): Item[];
  /** Repositions the sorted `items` so that slot `slotIndex` has room, and returns its position. */
  renumberItems(items: Item[], slotIndex: number): number;
}

type PositionSetter<Item> = (item: Item, position: number) => void;

/** Orders by `position`, and equal positions by `id`. */
export function comparePositions(a: Positioned, b: Positioned): number {
  return a.position - b.position || (a.id < b.id ? -1 : 1);
}

/** Returns the neighbors of the slot before `items[index]`. */
export function getNeighborsAt(items: readonly { id: string }[], index: number): Neighbors {
  return { previous_id: items[index - 1]?.id ?? null, next_id: items[index]?.id ?? null };
}

/**
 * Returns the index of the slot right after the previous neighbor or, when `items` lacks it, right
 * before the next one. With neither, it is the last slot.
 */
export function findSlotIndex(items: readonly { id: string }[], neighbors: Neighbors): number {
  const previousIndex = items.findIndex(item => item.id === neighbors.previous_id);
  if (previousIndex >= 0) return previousIndex + 1;
  const nextIndex = items.findIndex(item => item.id === neighbors.next_id);
  return nextIndex >= 0 ? nextIndex : items.length;
}

/** Adapts a list that is already loaded. */
export function createSiblings<Item extends Positioned>(
  items: Item[],
  setPosition: PositionSetter<Item>,
): Siblings<Item> {
  return {
    findById: id => items.find(item => item.id === id),
    findLast: () => [...items].sort(comparePositions).pop(),
    listAll: () => items,
    renumberItems: (sortedItems, slotIndex) =>
      renumberAroundSlot(sortedItems, slotIndex, setPosition),
  };
}

/**
 * Returns the position of the slot between `neighbors`, and renumbers the siblings when the gap is
 * too small. A neighbor that is no longer a sibling is ignored; with neither, the slot is the last.
 */
export function allocatePosition<Item extends Positioned>(
  siblings: Siblings<Item>,
  neighbors: Neighbors,
): number {
  const previous = neighbors.previous_id ? siblings.findById(neighbors.previous_id) : undefined;
  const next = neighbors.next_id ? siblings.findById(neighbors.next_id) : undefined;
  if (!previous && !next) return getPositionBetween(siblings.findLast(), undefined);

  const isNeighborMissing = (neighbors.previous_id && !previous) || (neighbors.next_id && !next);
  if (!isNeighborMissing && hasGap(previous, next)) return getPositionBetween(previous, next);

  const items = [...siblings.listAll()].sort(comparePositions);
  const slotIndex = findSlotIndex(items, neighbors);
  if (hasGap(items[slotIndex - 1], items[slotIndex])) {
    return getPositionBetween(items[slotIndex - 1], items[slotIndex]);
  }

  return siblings.renumberItems(items, slotIndex);
}

/** Numbers the sorted `items` and the slot at `slotIndex` 1, 2, 3, …, and returns the slot's number. */
export function renumberAroundSlot<Item>(
  items: Item[],
  slotIndex: number,
  setPosition: PositionSetter<Item>,
): number {
  items.forEach((item, index) => setPosition(item, index < slotIndex ? index + 1 : index + 2));
  return slotIndex + 1;
}

function hasGap(previous: Positioned | undefined, next: Positioned | undefined): boolean {
  return !previous || !next || next.position - previous.position >= MIN_POSITION_GAP;
}

function getPositionBetween(
  previous: Positioned | undefined,
  next: Positioned | undefined,
): number {
  if (previous && next) return (previous.position + next.position) / 2;
  if (previous) return previous.position + 1;
  return next ? next.position - 1 : 1;
}

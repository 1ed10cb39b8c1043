import type { WriteContext } from '../commands/context';
import type { Query } from '../data/query';
import { allocatePosition, createSiblings, type Neighbors } from '../ordering';

/** Returns the position for document `id` between `neighbors` in the list that `query` selects. */
export function allocateListPosition(
  { transaction }: WriteContext,
  query: Query<'subtasks' | 'checklist_items'>,
  id: string,
  neighbors: Neighbors,
): number {
  const siblings = createSiblings(
    transaction.query(query).filter(sibling => sibling.id !== id),
    (sibling, position) => transaction.update(query.collection, sibling, { position }),
  );
  return allocatePosition(siblings, neighbors);
}

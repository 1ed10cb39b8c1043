import type { DocumentKey } from '../data/paths';
import type { Collection } from '../model/collections';
import type { WriteContext } from './context';
import { Refusal } from './Refusal';

export function requireUnusedId(
  context: WriteContext,
  collection: Collection,
  key: DocumentKey,
): void {
  if (context.transaction.get(collection, key)) {
    throw new Refusal('invalid', 'This has already been created');
  }
}

/** Refuses a `count` above `limit` with "`owner` can have at most `limit` `items`". */
export function requireWithinLimit(
  count: number,
  limit: number,
  owner: string,
  items: string,
): void {
  if (count > limit) throw new Refusal('limit', `${owner} can have at most ${limit} ${items}`);
}

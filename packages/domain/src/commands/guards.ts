import type { DocumentKey } from '../data/paths';
import { queryById } from '../data/scopeQueries';
import { COLLECTION_PARENTS, type Collection } from '../model/collections';
import type { WriteContext } from './context';
import { isRandomId } from './deriveId';
import { Refusal } from './Refusal';

/** Refuses a client's id that the workspace uses already, or that a later command may derive. */
export function requireUnusedId(
  context: WriteContext,
  collection: Collection,
  key: DocumentKey,
): void {
  if (isIdUsed(context, collection, key)) {
    throw new Refusal('invalid', 'This has already been created');
  }
  if (!isRandomId(key.id)) {
    throw new Refusal('invalid', 'A new id must be a version 4 UUID in lower case');
  }
}

/** A device holds a workspace's documents by id alone, so the check covers every project. */
function isIdUsed(
  { transaction, workspaceId }: WriteContext,
  collection: Collection,
  key: DocumentKey,
): boolean {
  return COLLECTION_PARENTS[collection] === 'project'
    ? transaction.query(queryById(collection, workspaceId, key.id)).length > 0
    : transaction.get(collection, key) !== undefined;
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

import type { WriteContext } from '../commands/context';
import type { Query } from '../data/query';
import type { Collection, Documents } from '../model/collections';

interface Page<C extends Collection> {
  documents: Documents[C][];
  /** The cursor of the next page, or undefined after the last page. */
  nextAfterId: string | undefined;
}

/** `query` must be ordered by `id` and have a limit. */
export function readPage<C extends Collection>(context: WriteContext, query: Query<C>): Page<C> {
  const documents = context.transaction.query(query);
  const isFull = documents.length === query.limit;
  return { documents, nextAfterId: isFull ? documents.at(-1)?.id : undefined };
}

import { decodeSnapshot } from '@tidelane/domain/data/codec';
import type { Query } from '@tidelane/domain/data/query';
import type { Collection, Documents } from '@tidelane/domain/model/collections';
import {
  getDocsFromServer,
  query,
  startAfter,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase/firestore';
import { buildQuery } from './buildQuery';

const DEFAULT_PAGE_SIZE = 500;

/** Reads a query from the server in pages. Every read rejects while the device is offline. */
export class QueryPager<C extends Collection> {
  hasNextPage = true;
  private lastSnapshot: DocumentSnapshot | undefined;

  constructor(
    private readonly firestore: Firestore,
    private readonly definition: Query<C>,
  ) {}

  async fetchNextPage(pageSize = DEFAULT_PAGE_SIZE): Promise<Documents[C][]> {
    const firstPage = buildQuery(this.firestore, { ...this.definition, limit: pageSize });
    const { docs } = await getDocsFromServer(
      this.lastSnapshot ? query(firstPage, startAfter(this.lastSnapshot)) : firstPage,
    );
    this.lastSnapshot = docs[docs.length - 1] ?? this.lastSnapshot;
    this.hasNextPage = docs.length === pageSize;
    return docs.map(snapshot => decodeSnapshot<C>(snapshot));
  }
}

/** Reads every document that `definition` selects, ignoring its limit. */
export async function fetchAllDocuments<C extends Collection>(
  firestore: Firestore,
  definition: Query<C>,
): Promise<Documents[C][]> {
  const pager = new QueryPager(firestore, definition);
  const documents: Documents[C][] = [];
  while (pager.hasNextPage) documents.push(...(await pager.fetchNextPage()));
  return documents;
}

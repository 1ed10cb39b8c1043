import { decodeSnapshot } from '@tidelane/domain/data/codec';
import type { Query } from '@tidelane/domain/data/query';
import type { Collection, Documents } from '@tidelane/domain/model/collections';
import { withTimeout } from 'es-toolkit';
import type { Firestore } from 'firebase/firestore';
import * as liteSdk from 'firebase/firestore/lite';
import { buildQuery } from './buildQuery';

const DEFAULT_PAGE_SIZE = 500;
const PAGE_TIMEOUT_MS = 60_000;

/**
 * Reads a query from the server in pages, and rejects while the device is offline. It uses the lite
 * SDK, whose plain requests bypass the listener stream and the SDK's cache.
 */
export class QueryPager<C extends Collection> {
  hasNextPage = true;
  private lastSnapshot: liteSdk.DocumentSnapshot | undefined;

  constructor(
    private readonly firestore: Firestore,
    private readonly definition: Query<C>,
  ) {}

  async fetchNextPage(pageSize = DEFAULT_PAGE_SIZE): Promise<Documents[C][]> {
    const database = liteSdk.getFirestore(this.firestore.app);
    const firstPage = buildQuery(liteSdk, database, { ...this.definition, limit: pageSize });
    const page = this.lastSnapshot
      ? liteSdk.query(firstPage, liteSdk.startAfter(this.lastSnapshot))
      : firstPage;
    const { docs } = await withTimeout(() => liteSdk.getDocs(page), PAGE_TIMEOUT_MS);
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

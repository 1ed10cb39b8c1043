import { decodeSnapshot } from '@tidelane/domain/data/codec';
import { getDocumentPath, type DocumentKey } from '@tidelane/domain/data/paths';
import type { Query } from '@tidelane/domain/data/query';
import type { Collection, Documents } from '@tidelane/domain/model/collections';
import { buildQuery } from './buildQuery';
import { database } from './database';

/** Reads one document outside a transaction. */
export async function fetchDocument<C extends Collection>(
  collection: C,
  key: DocumentKey,
): Promise<Documents[C] | undefined> {
  const snapshot = await database.doc(getDocumentPath(collection, key)).get();
  return snapshot.exists ? decodeSnapshot<C>(snapshot) : undefined;
}

/** Runs `query` outside a transaction. */
export async function fetchDocuments<C extends Collection>(
  query: Query<C>,
): Promise<Documents[C][]> {
  const { docs } = await buildQuery(query).get();
  return docs.map(snapshot => decodeSnapshot<C>(snapshot));
}

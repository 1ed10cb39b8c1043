import type { Query } from '@tidelane/domain/data/query';
import * as firestoreSdk from 'firebase/firestore';
import { buildQuery } from './buildQuery';

/** Counts the documents that `query` selects on the server, without reading them. */
export async function fetchCount(firestore: firestoreSdk.Firestore, query: Query): Promise<number> {
  const snapshot = await firestoreSdk.getCountFromServer(
    buildQuery(firestoreSdk, firestore, query),
  );
  return snapshot.data().count;
}

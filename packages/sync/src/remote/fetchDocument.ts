import { decodeSnapshot } from '@tidelane/domain/data/codec';
import { getDocumentPath, type DocumentKey } from '@tidelane/domain/data/paths';
import type { Collection, Documents } from '@tidelane/domain/model/collections';
import { doc, getDocFromServer, type Firestore } from 'firebase/firestore';

/** Reads one document from the server. Rejects while the device is offline. */
export async function fetchDocument<C extends Collection>(
  firestore: Firestore,
  collection: C,
  key: DocumentKey,
): Promise<Documents[C] | undefined> {
  const snapshot = await getDocFromServer(doc(firestore, getDocumentPath(collection, key)));
  return snapshot.exists() ? decodeSnapshot<C>(snapshot) : undefined;
}

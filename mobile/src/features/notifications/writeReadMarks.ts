import { getDocumentPath, type DocumentKey } from '@tidelane/domain/data/paths';
import { doc, writeBatch, type Firestore } from 'firebase/firestore';

/** Sets `read` on the notifications with `keys`, in one batch. */
export function writeReadMarks(firestore: Firestore, keys: DocumentKey[]): Promise<void> {
  const batch = writeBatch(firestore);
  for (const key of keys) {
    batch.update(doc(firestore, getDocumentPath('notifications', key)), { read: true });
  }
  return batch.commit();
}

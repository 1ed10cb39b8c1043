import { getDocumentPath } from '@tidelane/domain/data/paths';
import { deleteDoc, doc, setDoc, updateDoc, type Firestore } from 'firebase/firestore';
import type { OwnerWrite } from '../ownerWrites/OwnerWrite';

/** Settles once the server has answered. Until then Firestore retries the write, in order. */
export function sendOwnerWrite(firestore: Firestore, write: OwnerWrite): Promise<void> {
  const reference = doc(firestore, getDocumentPath(write.collection, write.key));
  switch (write.kind) {
    case 'set':
      return setDoc(reference, write.fields);
    case 'update':
      return updateDoc(reference, write.fields);
    case 'delete':
      return deleteDoc(reference);
  }
}

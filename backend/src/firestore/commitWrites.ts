import { encodeFields } from '@tidelane/domain/data/codec';
import { getDocumentPath } from '@tidelane/domain/data/paths';
import type { Write } from '@tidelane/domain/data/write';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { database } from './database';

/** Adds `writes` to `transaction`, each stamped with `revision` and the server's time. */
export function commitWrites(transaction: Transaction, writes: Write[], revision: number): void {
  for (const { kind, collection, key, fields } of writes) {
    const reference = database.doc(getDocumentPath(collection, key));
    const data = { ...encodeFields(fields), revision, updated_at: FieldValue.serverTimestamp() };
    if (kind === 'create') transaction.create(reference, data);
    else if (kind === 'update') transaction.update(reference, data);
    else transaction.delete(reference);
  }
}

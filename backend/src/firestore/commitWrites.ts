import { encodeFields } from '@tidelane/domain/data/codec';
import { getDocumentPath } from '@tidelane/domain/data/paths';
import type { Write } from '@tidelane/domain/data/write';
import { cloneDeepWith } from 'es-toolkit';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { database } from './database';

/** Adds `writes` to `transaction`, each stamped with `revision` and the server's time. */
export function commitWrites(transaction: Transaction, writes: Write[], revision: number): void {
  for (const { kind, collection, key, fields } of writes) {
    const reference = database.doc(getDocumentPath(collection, key));
    const data = {
      ...encodeFields(replaceLoneSurrogates(fields)),
      revision,
      updated_at: FieldValue.serverTimestamp(),
    };
    if (kind === 'create') transaction.create(reference, data);
    else if (kind === 'update') transaction.update(reference, data);
    else transaction.delete(reference);
  }
}

/** Firestore rejects a commit with half of a surrogate pair, as in text truncated within an emoji. */
function replaceLoneSurrogates(fields: object): object {
  return cloneDeepWith(fields, value =>
    typeof value === 'string' ? value.replace(/\p{Surrogate}/gu, '\ufffd') : undefined,
  );
}

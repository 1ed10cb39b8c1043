import { encodeField } from '@tidelane/domain/data/codec';
import { getCollectionPath } from '@tidelane/domain/data/paths';
import type { Query } from '@tidelane/domain/data/query';
import type { Query as FirestoreQuery } from 'firebase-admin/firestore';
import { database } from './database';

export function buildQuery({ collection, parent, where, orderBy, limit }: Query): FirestoreQuery {
  let query: FirestoreQuery = parent
    ? database.collection(getCollectionPath(collection, parent))
    : database.collectionGroup(collection);
  for (const [field, operator, value] of where) {
    query = query.where(field, operator, encodeField(field, value));
  }
  if (orderBy) query = query.orderBy(...orderBy);
  return limit ? query.limit(limit) : query;
}

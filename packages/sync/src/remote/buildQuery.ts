import { encodeField } from '@tidelane/domain/data/codec';
import { getCollectionPath } from '@tidelane/domain/data/paths';
import type { Query } from '@tidelane/domain/data/query';
import {
  collection,
  collectionGroup,
  limit,
  orderBy,
  query,
  where,
  type Firestore,
  type Query as FirestoreQuery,
  type QueryConstraint,
} from 'firebase/firestore';

export function buildQuery(firestore: Firestore, definition: Query): FirestoreQuery {
  const source = definition.parent
    ? collection(firestore, getCollectionPath(definition.collection, definition.parent))
    : collectionGroup(firestore, definition.collection);
  const constraints: QueryConstraint[] = definition.where.map(([field, operator, value]) =>
    where(field, operator, encodeField(field, value)),
  );
  if (definition.orderBy) constraints.push(orderBy(...definition.orderBy));
  if (definition.limit) constraints.push(limit(definition.limit));
  return query(source, ...constraints);
}

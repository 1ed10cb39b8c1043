import { encodeField } from '@tidelane/domain/data/codec';
import { getCollectionPath } from '@tidelane/domain/data/paths';
import type { Query } from '@tidelane/domain/data/query';
import type { OrderByDirection, WhereFilterOp } from 'firebase/firestore';

/** What `firebase/firestore` and `firebase/firestore/lite` both export, each over its own classes. */
interface QuerySdk<Database, SdkQuery, Constraint> {
  collection(database: Database, path: string): SdkQuery;
  collectionGroup(database: Database, collectionId: string): SdkQuery;
  where(field: string, operator: WhereFilterOp, value: unknown): NoInfer<Constraint>;
  orderBy(field: string, direction: OrderByDirection): NoInfer<Constraint>;
  limit(count: number): NoInfer<Constraint>;
  query(source: NoInfer<SdkQuery>, ...constraints: Constraint[]): NoInfer<SdkQuery>;
}

export function buildQuery<Database, SdkQuery, Constraint>(
  sdk: QuerySdk<NoInfer<Database>, SdkQuery, Constraint>,
  database: Database,
  { collection, parent, where, orderBy, limit }: Query,
): SdkQuery {
  const source = parent
    ? sdk.collection(database, getCollectionPath(collection, parent))
    : sdk.collectionGroup(database, collection);
  const constraints = where.map(([field, operator, value]) =>
    sdk.where(field, operator, encodeField(field, value)),
  );
  if (orderBy) constraints.push(sdk.orderBy(...orderBy));
  if (limit) constraints.push(sdk.limit(limit));
  return sdk.query(source, ...constraints);
}

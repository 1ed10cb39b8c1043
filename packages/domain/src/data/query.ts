import type { Collection, Documents } from '../model/collections';
import type { Parent } from './paths';

type Operator = '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains';

/** A Firestore query as data. The server, the listeners and the local copy all evaluate it. */
export interface Query<C extends Collection = Collection> {
  collection: C;
  /** Null makes it a collection-group query. */
  parent: Parent | null;
  where: [field: string, operator: Operator, value: unknown][];
  orderBy?: [field: string, direction: 'asc' | 'desc'];
  limit?: number;
}

type Comparable = string | number;

/** `field` is a name, or a path such as `payload.workspace_id`. */
function getField(document: object, field: string): unknown {
  const values = document as Record<string, unknown>;
  const dotIndex = field.indexOf('.');
  if (dotIndex < 0) return values[field];
  return getField(values[field.slice(0, dotIndex)] ?? {}, field.slice(dotIndex + 1));
}

function matchesFilter(actual: unknown, operator: Operator, expected: unknown): boolean {
  if (operator === '==') return actual === expected;
  if (operator === 'in') return (expected as unknown[]).includes(actual);
  if (operator === 'array-contains') return Array.isArray(actual) && actual.includes(expected);
  // A Firestore range filter matches only values of the operand's type.
  if (typeof actual !== typeof expected) return false;
  const order = compareValues(actual, expected);
  if (order === 0) return operator === '<=' || operator === '>=';
  return order < 0 ? operator.startsWith('<') : operator.startsWith('>');
}

function compareValues(a: unknown, b: unknown): number {
  if (a === b) return 0;
  return (a as Comparable) < (b as Comparable) ? -1 : 1;
}

/** Ignores `query.limit`. */
export function matchesQuery(document: object, query: Query): boolean {
  return (
    query.where.every(([field, operator, value]) =>
      matchesFilter(getField(document, field), operator, value),
    ) && Object.entries(query.parent ?? {}).every(([field, id]) => getField(document, field) === id)
  );
}

/** Evaluates `query` in memory, with Firestore's tie-break on the document id. */
export function evaluateQuery<C extends Collection>(
  documents: Iterable<Documents[C]>,
  query: Query<C>,
): Documents[C][] {
  const [field, direction] = query.orderBy ?? ['id', 'asc'];
  const sign = direction === 'asc' ? 1 : -1;
  return [...documents]
    .filter(document => matchesQuery(document, query))
    .sort(
      (a, b) =>
        sign * (compareValues(getField(a, field), getField(b, field)) || compareValues(a.id, b.id)),
    )
    .slice(0, query.limit);
}

import { mapValues } from 'es-toolkit';
import type { Collection, Documents } from '../model/collections';

/** What the document snapshots of the client SDK and of the Admin SDK have in common. */
interface Snapshot {
  id: string;
  data(): Record<string, unknown> | undefined;
}

function isInstantField(field: string): boolean {
  return field.endsWith('_at');
}

/** Converts the instant in a `*_at` field to a Date, which Firestore stores as a timestamp. */
export function encodeField(field: string, value: unknown): unknown {
  return isInstantField(field) && typeof value === 'number' ? new Date(value) : value;
}

export function encodeFields(fields: object): Record<string, unknown> {
  return mapValues(fields as Record<string, unknown>, (value, field) => encodeField(field, value));
}

export function decodeSnapshot<C extends Collection>(snapshot: Snapshot): Documents[C] {
  const fields = mapValues(snapshot.data() ?? {}, (value, field) =>
    isInstantField(field) && value
      ? Math.floor((value as { toMillis(): number }).toMillis())
      : value,
  );
  // A document that its owner wrote from a client has no revision.
  return { revision: 0, ...fields, id: snapshot.id } as Documents[C];
}

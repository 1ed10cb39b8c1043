import type { Collection } from '../model/collections';
import type { DocumentKey } from './paths';

/** One document's change. It holds absolute values, so applying it twice equals applying it once. */
export interface Write {
  kind: 'create' | 'update' | 'delete';
  collection: Collection;
  key: DocumentKey;
  /** The whole document for `create`, the changed fields for `update`, empty for `delete`. */
  fields: object;
}

/** Returns the `collection/id` name under which a receipt lists `write`. */
export function getWriteName(write: Write): string {
  return `${write.collection}/${write.key.id}`;
}

/** Returns `document` after `write`, or undefined when it does not exist afterward. */
export function applyWrite<Document>(
  document: Document | undefined,
  write: Write,
): Document | undefined {
  switch (write.kind) {
    case 'create':
      return document ?? (write.fields as Document);
    case 'update':
      return document && { ...document, ...write.fields };
    case 'delete':
      return undefined;
  }
}

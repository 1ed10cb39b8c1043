import { isEqual, pickBy } from 'es-toolkit';
import type { Instant } from '../model/base';
import type { Collection, Documents } from '../model/collections';
import { getDocumentPath, type DocumentKey } from './paths';
import { evaluateQuery, matchesQuery, type Query } from './query';
import type { Write } from './write';

/** Synchronous access to stored documents: the local copy on a phone, Firestore on the server. */
export interface DocumentReader {
  getMany<C extends Collection>(collection: C, keys: DocumentKey[]): (Documents[C] | undefined)[];
  query<C extends Collection>(query: Query<C>): Documents[C][];
}

/** `before` is undefined for a created document, and `after` for a deleted one. */
export interface Change<C extends Collection = Collection> {
  collection: C;
  key: DocumentKey;
  before: Documents[C] | undefined;
  after: Documents[C] | undefined;
}

export type NewDocument<C extends Collection> = Omit<Documents[C], 'updated_at' | 'revision'>;

/** Buffers the writes of one command or job step. Reads observe the buffered writes. */
export class Transaction {
  private readonly changesByPath = new Map<string, Change>();

  constructor(
    private readonly reader: DocumentReader,
    private readonly now: Instant,
  ) {}

  get<C extends Collection>(collection: C, key: DocumentKey): Documents[C] | undefined {
    return this.getMany(collection, [key])[0];
  }

  /** Reads all `keys` in one round trip on the server. */
  getMany<C extends Collection>(collection: C, keys: DocumentKey[]): (Documents[C] | undefined)[] {
    const unchangedKeys = keys.filter(key => !this.findChange(collection, key));
    const stored = this.reader.getMany(collection, unchangedKeys);
    const storedByKey = new Map(unchangedKeys.map((key, index) => [key, stored[index]]));
    return keys.map(key => storedByKey.get(key) ?? this.findChange(collection, key)?.after);
  }

  query<C extends Collection>(query: Query<C>): Documents[C][] {
    const changes = this.listChanges(query.collection);
    // Each changed document that matched may have left the result, so the limit makes room for it.
    const staleCount = changes.filter(({ before }) => before && matchesQuery(before, query)).length;
    const stored = this.reader.query(
      query.limit ? { ...query, limit: query.limit + staleCount } : query,
    );
    const unchanged = stored.filter(document => !this.findChange(query.collection, document));
    const changed = changes.map(change => change.after).filter(after => after !== undefined);
    return evaluateQuery<C>([...unchanged, ...changed], query);
  }

  /** The commit fails if the document exists, so check an id from a client with `requireUnusedId`. */
  create<C extends Collection>(collection: C, fields: NewDocument<C>): Documents[C] {
    const document = { ...fields, updated_at: this.now, revision: 0 } as Documents[C];
    this.recordChange(collection, document, undefined, document);
    return document;
  }

  /** `document` must have been read or created in this transaction. Undefined fields are skipped. */
  update<C extends Collection>(
    collection: C,
    document: Documents[C],
    fields: Partial<Documents[C]>,
  ): Documents[C] {
    const current = this.findChange(collection, document)?.after ?? document;
    const updated = { ...current, ...pickBy(fields, value => value !== undefined) };
    this.recordChange(collection, document, document, updated);
    return updated;
  }

  delete<C extends Collection>(collection: C, document: Documents[C]): void {
    this.recordChange(collection, document, document, undefined);
  }

  listChanges<C extends Collection>(collection: C): Change<C>[] {
    const changes = [...this.changesByPath.values()];
    return changes.filter((change): change is Change<C> => change.collection === collection);
  }

  listWrites(): Write[] {
    return [...this.changesByPath.values()].map(convertToWrite);
  }

  /** Returns a revision above that of every changed document and of any earlier use of its id. */
  getNextRevision(): number {
    const changes = [...this.changesByPath.values()];
    return changes.reduce(
      (next, { before }) => Math.max(next, (before?.revision ?? 0) + 1),
      this.now,
    );
  }

  private findChange<C extends Collection>(collection: C, key: DocumentKey): Change<C> | undefined {
    return this.changesByPath.get(getDocumentPath(collection, key)) as Change<C> | undefined;
  }

  private recordChange<C extends Collection>(
    collection: C,
    { id, user_id, workspace_id, project_id }: DocumentKey,
    current: Documents[C] | undefined,
    after: Documents[C] | undefined,
  ): void {
    const key = { id, user_id, workspace_id, project_id };
    const path = getDocumentPath(collection, key);
    const earlierChange = this.changesByPath.get(path);
    const before = earlierChange ? earlierChange.before : current;
    if (isEqual(before, after)) this.changesByPath.delete(path);
    else this.changesByPath.set(path, { collection, key, before, after });
  }
}

function convertToWrite({ collection, key, before, after }: Change): Write {
  if (!after) return { kind: 'delete', collection, key, fields: {} };
  if (!before) return { kind: 'create', collection, key, fields: after };
  const fields = pickBy(after, (value, field) => !isEqual(value, before[field]));
  return { kind: 'update', collection, key, fields };
}

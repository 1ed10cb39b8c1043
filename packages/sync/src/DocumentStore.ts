import { evaluateQuery } from '@tidelane/domain/data/query';
import type { DocumentReader } from '@tidelane/domain/data/Transaction';
import { applyWrite, type Write } from '@tidelane/domain/data/write';
import type { BaseDocument } from '@tidelane/domain/model/base';
import {
  COLLECTIONS,
  WORKSPACE_COLLECTIONS,
  type Collection,
  type Documents,
} from '@tidelane/domain/model/collections';
import { compact, isEqual, uniq } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

/** The documents by collection and id. A table or document is replaced only when it changes. */
export type Tables = { readonly [C in Collection]: ReadonlyMap<string, Documents[C]> };

type Table = Map<string, BaseDocument>;

type ConfirmedListener = (collection: Collection, ids: string[]) => void;

function createTables(): Record<Collection, Table> {
  return Object.fromEntries(COLLECTIONS.map(collection => [collection, new Map()])) as Record<
    Collection,
    Table
  >;
}

/** Holds the server-confirmed documents and publishes them with the pending writes on top. */
export class DocumentStore {
  readonly tables = createStore<Tables>(() => createTables() as unknown as Tables);

  /** Reads the published tables. */
  readonly reader: DocumentReader = {
    getMany: (collection, keys) => keys.map(key => this.tables.getState()[collection].get(key.id)),
    query: query => evaluateQuery(this.tables.getState()[query.collection].values(), query),
  };

  private readonly confirmed = createTables();
  private readonly deletionRevisions = new Map<string, number>();
  private readonly confirmedListeners = new Set<ConfirmedListener>();
  private readonly staleCollections = new Set<Collection>();
  private pendingWrites: Write[] = [];
  private pendingOwnerWrites: Write[] = [];
  private workspaceId: string | null = null;

  getConfirmed<C extends Collection>(collection: C): ReadonlyMap<string, Documents[C]> {
    return this.confirmed[collection] as Map<string, Documents[C]>;
  }

  hasPendingWrite(collection: Collection, id: string): boolean {
    return this.pendingWrites.some(write => write.collection === collection && write.key.id === id);
  }

  subscribeToConfirmed(listener: ConfirmedListener): () => void {
    this.confirmedListeners.add(listener);
    return () => this.confirmedListeners.delete(listener);
  }

  /** Stores `documents`, except where a newer revision is known, and removes `removedIds`. */
  mergeDocuments<C extends Collection>(
    collection: C,
    documents: Documents[C][],
    removedIds: string[] = [],
  ): void {
    const table = this.confirmed[collection];
    const changed = documents.filter(document => this.isNewer(collection, document));
    changed.forEach(document => table.set(document.id, document));
    const removed = compact(removedIds.map(id => table.get(id)));
    removed.forEach(({ id, revision }) => this.removeConfirmed(collection, id, revision));
    const changedIds = [...changed, ...removed].map(({ id }) => id);
    if (changedIds.length === 0) return;
    this.markChanged(collection, changedIds);
    this.publishTables();
  }

  /**
   * Stores the writes of an applied command as confirmed, so that they stay visible until the
   * listeners deliver `revision`. `setPendingWrites` publishes the result.
   */
  confirmWrites(writes: Write[], revision: number): void {
    for (const write of writes.filter(candidate => this.isInScope(candidate))) {
      const { collection, key } = write;
      if (this.getKnownRevision(collection, key.id) >= revision) continue;
      const table = this.confirmed[collection];
      const written = applyWrite(table.get(key.id), write);
      if (written) table.set(key.id, { ...written, revision });
      if (write.kind === 'delete') this.removeConfirmed(collection, key.id, revision);
      this.markChanged(collection, [key.id]);
    }
  }

  setPendingWrites(writes: Write[]): void {
    this.markStale([...this.pendingWrites, ...writes]);
    this.pendingWrites = writes;
    this.publishTables();
  }

  /** Like `setPendingWrites`, for the writes that the user makes without a command. */
  setPendingOwnerWrites(writes: Write[]): void {
    this.markStale([...this.pendingOwnerWrites, ...writes]);
    this.pendingOwnerWrites = writes;
    this.publishTables();
  }

  /** Drops the documents of the previous workspace. */
  setWorkspace(workspaceId: string | null): void {
    this.workspaceId = workspaceId;
    this.deletionRevisions.clear();
    for (const collection of WORKSPACE_COLLECTIONS) {
      this.confirmed[collection].clear();
      this.staleCollections.add(collection);
    }
    this.publishTables();
  }

  private isNewer(collection: Collection, document: BaseDocument): boolean {
    const current = this.confirmed[collection].get(document.id);
    const knownRevision = this.getKnownRevision(collection, document.id);
    return document.revision >= knownRevision && !isEqual(current, document);
  }

  private getKnownRevision(collection: Collection, id: string): number {
    const current = this.confirmed[collection].get(id);
    return current?.revision ?? this.deletionRevisions.get(`${collection}/${id}`) ?? 0;
  }

  private removeConfirmed(collection: Collection, id: string, revision: number): void {
    this.confirmed[collection].delete(id);
    this.deletionRevisions.set(`${collection}/${id}`, revision);
  }

  private isInScope({ collection, key }: Write): boolean {
    return key.workspace_id === this.workspaceId || !WORKSPACE_COLLECTIONS.includes(collection);
  }

  private markStale(writes: Write[]): void {
    writes.forEach(write => this.staleCollections.add(write.collection));
  }

  private markChanged(collection: Collection, ids: string[]): void {
    this.staleCollections.add(collection);
    this.confirmedListeners.forEach(listener => listener(collection, ids));
  }

  private publishTables(): void {
    const entries = [...this.staleCollections].map(collection => [
      collection,
      this.buildTable(collection),
    ]);
    this.staleCollections.clear();
    if (entries.length > 0) this.tables.setState(Object.fromEntries(entries));
  }

  private buildTable(collection: Collection): Table {
    const table = new Map(this.confirmed[collection]);
    const writes = [...this.pendingWrites, ...this.pendingOwnerWrites].filter(
      write => write.collection === collection && this.isInScope(write),
    );
    for (const write of writes) {
      const written = applyWrite(table.get(write.key.id), write);
      if (written) table.set(write.key.id, written);
      else table.delete(write.key.id);
    }
    // An unchanged document keeps its identity, so that its row does not render again.
    const publishedTable = this.tables.getState()[collection];
    for (const id of uniq(writes.map(write => write.key.id))) {
      const published = publishedTable.get(id);
      if (published && isEqual(published, table.get(id))) table.set(id, published);
    }
    return table;
  }
}

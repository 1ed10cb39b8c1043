import { decodeSnapshot } from '@tidelane/domain/data/codec';
import { getDocumentPath, type DocumentKey } from '@tidelane/domain/data/paths';
import type { Query } from '@tidelane/domain/data/query';
import type { DocumentReader } from '@tidelane/domain/data/Transaction';
import type { Collection, Documents } from '@tidelane/domain/model/collections';
import { uniq } from 'es-toolkit';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { buildQuery } from './buildQuery';
import { database } from './database';

/** Interrupts domain logic that reads data which is not loaded yet. */
class CacheMiss extends Error {
  constructor(readonly loadData: () => Promise<void>) {
    super('Domain logic read unloaded data outside TransactionReader.runLogic');
  }
}

/**
 * Gives the synchronous domain logic access to a Firestore transaction. A read of unloaded data
 * interrupts the logic; `runLogic` loads that data and runs the logic again from its start.
 */
export class TransactionReader implements DocumentReader {
  private readonly documentsByPath = new Map<string, unknown>();
  private readonly resultsByQuery = new Map<string, unknown[]>();

  constructor(private readonly transaction: Transaction) {}

  /** Runs `logic`, which must have no side effects, until all of its reads are loaded. */
  async runLogic<Result>(logic: () => Result): Promise<Result> {
    for (;;) {
      try {
        return logic();
      } catch (error) {
        if (!(error instanceof CacheMiss)) throw error;
        await error.loadData();
      }
    }
  }

  async loadPaths(paths: string[]): Promise<void> {
    const snapshots = await this.transaction.getAll(...uniq(paths).map(path => database.doc(path)));
    snapshots.forEach(snapshot => this.cacheSnapshot(snapshot));
  }

  getMany<C extends Collection>(collection: C, keys: DocumentKey[]): (Documents[C] | undefined)[] {
    const paths = keys.map(key => getDocumentPath(collection, key));
    const missingPaths = paths.filter(path => !this.documentsByPath.has(path));
    if (missingPaths.length > 0) throw new CacheMiss(() => this.loadPaths(missingPaths));
    return paths.map(path => this.documentsByPath.get(path) as Documents[C] | undefined);
  }

  query<C extends Collection>(query: Query<C>): Documents[C][] {
    const result = this.resultsByQuery.get(JSON.stringify(query));
    if (!result) throw new CacheMiss(() => this.loadQuery(query));
    return result as Documents[C][];
  }

  private async loadQuery(query: Query): Promise<void> {
    const { docs } = await this.transaction.get(buildQuery(query));
    this.resultsByQuery.set(
      JSON.stringify(query),
      docs.map(snapshot => this.cacheSnapshot(snapshot)),
    );
  }

  private cacheSnapshot(snapshot: DocumentSnapshot): unknown {
    const document = snapshot.exists ? decodeSnapshot(snapshot) : undefined;
    this.documentsByPath.set(snapshot.ref.path, document);
    return document;
  }
}

import type { DocumentKey } from '@tidelane/domain/data/paths';
import type { Query } from '@tidelane/domain/data/query';
import type { Collection } from '@tidelane/domain/model/collections';
import { once } from 'es-toolkit';
import type { Firestore } from 'firebase/firestore';
import type { DocumentStore } from '../DocumentStore';
import { listenToDocument, listenToQuery } from '../remote/listeners';
import type { SavedCopy } from '../storage/SavedCopy';
import { Watch, type WatchOptions } from './Watch';

export interface WatchHandle extends Pick<Watch, 'status' | 'restored'> {
  release(): void;
}

interface SharedWatch {
  watch: Watch;
  referenceCount: number;
}

/** The watches that save to one `SavedCopy`. Equal queries share one listener. */
export class WatchRegistry {
  private readonly watchesByQuery = new Map<string, SharedWatch>();

  constructor(
    private readonly firestore: Firestore,
    private readonly documents: DocumentStore,
    private readonly savedCopy: SavedCopy,
  ) {}

  watchQuery(query: Query, handleDenial?: () => void): WatchHandle {
    return this.acquireWatch(query, handleUpdate =>
      listenToQuery(this.firestore, query, handleUpdate, handleDenial),
    );
  }

  /** For a document whose collection the rules do not let a client list. */
  watchDocument(collection: Collection, key: DocumentKey): WatchHandle {
    return this.acquireWatch(
      { collection, parent: null, where: [['id', '==', key.id]] },
      handleUpdate => listenToDocument(this.firestore, collection, key, handleUpdate),
    );
  }

  flushSaves(): void {
    this.watchesByQuery.forEach(({ watch }) => watch.flushSave());
  }

  stopAll(): void {
    this.watchesByQuery.forEach(({ watch }) => watch.stop());
    this.watchesByQuery.clear();
  }

  private acquireWatch(query: Query, listen: WatchOptions<Collection>['listen']): WatchHandle {
    const queryKey = JSON.stringify(query);
    const shared = this.watchesByQuery.get(queryKey) ?? {
      watch: this.createWatch(query, listen),
      referenceCount: 0,
    };
    this.watchesByQuery.set(queryKey, shared);
    shared.referenceCount += 1;

    const release = once(() => {
      shared.referenceCount -= 1;
      if (shared.referenceCount === 0 && this.watchesByQuery.delete(queryKey)) shared.watch.stop();
    });
    return { status: shared.watch.status, restored: shared.watch.restored, release };
  }

  private createWatch(query: Query, listen: WatchOptions<Collection>['listen']): Watch {
    return new Watch({
      documents: this.documents,
      savedCopy: this.savedCopy,
      query,
      listen,
      isHeldElsewhere: id =>
        [...this.watchesByQuery.values()].some(({ watch }) =>
          watch.holdsDocument(query.collection, id),
        ),
    });
  }
}

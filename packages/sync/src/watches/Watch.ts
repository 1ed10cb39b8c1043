import { evaluateQuery, type Query } from '@tidelane/domain/data/query';
import type { Collection, Documents } from '@tidelane/domain/model/collections';
import { debounce, difference, throttle } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { DocumentStore } from '../DocumentStore';
import type { ListenerUpdate, UpdateHandler } from '../remote/listeners';
import type { SavedCopy } from '../storage/SavedCopy';

const SAVE_INTERVAL_MS = 200;

/** How long the listener has to deliver a document that a command's reply has confirmed. */
const DELIVERY_TIMEOUT_MS = 3_000;

/** `saved`: the device's copy is showing. `synced`: the server has answered. */
export type WatchStatus = 'loading' | 'saved' | 'synced';

export interface WatchOptions<C extends Collection> {
  documents: DocumentStore;
  savedCopy: SavedCopy;
  /** Selects, from the local copy, the documents that this watch is responsible for. */
  query: Query<C>;
  listen(handleUpdate: UpdateHandler<C>): () => void;
  /** Whether another watch's result holds `id`, so that it stays when it leaves this result. */
  isHeldElsewhere(id: string): boolean;
}

/** Keeps the result of one query current in the document store, and saved on the device. */
export class Watch<C extends Collection = Collection> {
  readonly status = createStore<WatchStatus>(() => 'loading');

  /** Resolves once the saved result, if any, is in the document store. */
  readonly restored: Promise<void>;

  private readonly savedName: string;
  private readonly scheduleSave = throttle(() => this.saveResult(), SAVE_INTERVAL_MS, {
    edges: ['trailing'],
  });
  private readonly scheduleDeliveryCheck = debounce(
    () => this.checkDelivery(),
    DELIVERY_TIMEOUT_MS,
  );
  private unsubscribeFromServer: (() => void) | undefined;
  private unsubscribeFromStore: (() => void) | undefined;
  private resultIds = new Set<string>();
  private isStopped = false;

  constructor(private readonly options: WatchOptions<C>) {
    const { collection, parent, where } = options.query;
    this.savedName = JSON.stringify([collection, parent, where]);
    this.restored = this.startWatching();
  }

  holdsDocument(collection: Collection, id: string): boolean {
    const isSynced = this.status.getState() === 'synced';
    return isSynced && this.options.query.collection === collection && this.resultIds.has(id);
  }

  flushSave(): void {
    this.scheduleSave.flush();
  }

  stop(): void {
    this.isStopped = true;
    this.flushSave();
    this.scheduleDeliveryCheck.cancel();
    this.unsubscribeFromServer?.();
    this.unsubscribeFromStore?.();
  }

  private async startWatching(): Promise<void> {
    const { documents, savedCopy, query } = this.options;
    const saved = await savedCopy.readDocuments<Documents[C]>(this.savedName);
    if (this.isStopped) return;
    if (saved) {
      const confirmed = documents.getConfirmed(query.collection);
      documents.mergeDocuments(
        query.collection,
        saved.filter(({ id }) => !confirmed.has(id)),
      );
      this.status.setState('saved');
    }
    this.restartListener();
    this.unsubscribeFromStore = documents.subscribeToConfirmed(collection => {
      if (collection !== query.collection) return;
      this.scheduleSave();
      this.scheduleDeliveryCheck();
    });
  }

  /** The new listener's first server result removes every stored document that it lacks. */
  private restartListener(): void {
    this.unsubscribeFromServer?.();
    this.listConfirmed().forEach(({ id }) => this.resultIds.add(id));
    this.unsubscribeFromServer = this.options.listen(update => this.applyUpdate(update));
  }

  /** A listener reports nothing for a document that was created and deleted between two results. */
  private checkDelivery(): void {
    if (this.listConfirmed().some(({ id }) => !this.resultIds.has(id))) this.restartListener();
  }

  private applyUpdate({ changed, ids, isFromServer }: ListenerUpdate<C>): void {
    const { documents, query, isHeldElsewhere } = this.options;
    const absentIds = isFromServer ? difference([...this.resultIds], ids) : [];
    this.resultIds = new Set(isFromServer ? ids : [...this.resultIds, ...ids]);
    documents.mergeDocuments(
      query.collection,
      changed,
      absentIds.filter(id => !isHeldElsewhere(id)),
    );
    if (isFromServer && this.status.getState() !== 'synced') {
      this.status.setState('synced');
      this.saveResult();
    }
  }

  private listConfirmed(): Documents[C][] {
    const { documents, query } = this.options;
    return evaluateQuery(documents.getConfirmed(query.collection).values(), query);
  }

  private saveResult(): void {
    if (this.status.getState() === 'loading') return;
    void this.options.savedCopy.writeValues({ [this.savedName]: this.listConfirmed() });
  }
}

import { applyWrite } from '@tidelane/domain/data/write';
import { attempt, noop, without } from 'es-toolkit';
import type { DocumentStore } from '../DocumentStore';
import { getUserPrefix, type KeyValueStorage } from '../storage/KeyValueStorage';
import { ownerWriteSchema, predictOwnerWrite, type OwnerWrite } from './OwnerWrite';

const QUEUE_FORMAT_VERSION = 1;

export interface OwnerWriteQueueOptions {
  userId: string;
  storage: KeyValueStorage;
  documents: DocumentStore;
  /** Stays pending while offline, and rejects only when the server refuses `write`. */
  sendWrite(write: OwnerWrite): Promise<void>;
}

/**
 * A user's direct writes that the server has not answered. Firestore holds them only in memory,
 * so they are also saved on the device and sent again after a restart.
 */
export class OwnerWriteQueue {
  private readonly storageKey: string;
  private pendingWrites: OwnerWrite[] = [];
  private lastSave = Promise.resolve();
  private isStopped = false;

  constructor(private readonly options: OwnerWriteQueueOptions) {
    this.storageKey = `${getUserPrefix(options.userId)}owner_writes/v${QUEUE_FORMAT_VERSION}`;
  }

  async restoreWrites(): Promise<void> {
    const [json] = Object.values(await this.options.storage.getMany([this.storageKey]));
    const [, savedWrites] = attempt(() => ownerWriteSchema.array().parse(JSON.parse(json ?? '')));
    if (savedWrites) this.addWrites(savedWrites).catch(noop);
  }

  listPending(): OwnerWrite[] {
    return this.pendingWrites;
  }

  /** Shows `writes` at once and sends each. Rejects when one is refused, which undoes that one. */
  async addWrites(writes: OwnerWrite[]): Promise<void> {
    if (this.isStopped) return;
    this.setPendingWrites([...this.pendingWrites, ...writes]);
    await Promise.all(writes.map(write => this.sendWrite(write)));
  }

  /** Resolves once every earlier change has been written, or has failed to be. */
  flushSave(): Promise<void> {
    return this.lastSave;
  }

  /** The saved writes stay on the device for the user's next session. */
  stop(): void {
    this.isStopped = true;
  }

  private async sendWrite(write: OwnerWrite): Promise<void> {
    try {
      await this.options.sendWrite(write);
      this.confirmWrite(write);
    } finally {
      if (!this.isStopped) this.setPendingWrites(without(this.pendingWrites, write));
    }
  }

  /** Keeps `write` visible until a listener delivers its document. */
  private confirmWrite(write: OwnerWrite): void {
    const { documents } = this.options;
    const { collection, key } = write;
    const confirmed = documents.getConfirmed(collection).get(key.id);
    const written = predictOwnerWrite(write).reduce(applyWrite, confirmed);
    if (written) documents.mergeDocuments(collection, [written]);
    else documents.mergeDocuments(collection, [], [key.id]);
  }

  /** On a full disk the writes are still sent, and last until the app closes. */
  private setPendingWrites(writes: OwnerWrite[]): void {
    const { documents, storage } = this.options;
    this.pendingWrites = writes;
    documents.setPendingOwnerWrites(writes.flatMap(predictOwnerWrite));
    this.lastSave = this.lastSave
      .then(() => storage.setMany({ [this.storageKey]: JSON.stringify(this.pendingWrites) }))
      .catch(noop);
  }
}

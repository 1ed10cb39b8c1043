import type { Command } from '@tidelane/domain/commands/protocol';
import type { Write } from '@tidelane/domain/data/write';
import { RETENTION_MS } from '@tidelane/domain/limits';
import type { Instant } from '@tidelane/domain/model/base';
import { createStore } from 'zustand/vanilla';
import {
  isPending,
  isRetryable,
  listWithDependents,
  type OutboxEntry,
  type OutboxError,
} from './OutboxEntry';
import type { OutboxStorage } from './OutboxStorage';

const EXPIRED_ERROR: OutboxError = {
  code: 'expired',
  message: 'This change is over 90 days old and may already have been saved.',
};

export interface OutboxState {
  /** In the order in which they were issued. */
  entries: OutboxEntry[];
  /** True while the device refuses to save the entries. They are still sent. */
  isSaveFailing: boolean;
}

/** One user's commands that the server has not applied. */
export class Outbox {
  readonly store = createStore<OutboxState>(() => ({ entries: [], isSaveFailing: false }));
  private nextSequence = 1;

  constructor(private readonly storage: OutboxStorage) {}

  /** Holds back the commands whose receipts may have expired, since they could apply twice. */
  async restoreEntries(now: Instant): Promise<void> {
    const savedEntries = await this.storage.loadEntries();
    const entries = savedEntries.map(entry =>
      isPending(entry) && now - entry.command.issued_at > RETENTION_MS
        ? { ...entry, error: EXPIRED_ERROR }
        : entry,
    );
    this.nextSequence = (entries[entries.length - 1]?.sequence ?? 0) + 1;
    this.store.setState({ entries });
  }

  listPending(): OutboxEntry[] {
    return this.store.getState().entries.filter(isPending);
  }

  appendCommand(command: Command, writes: Write[], error: OutboxError | null = null): void {
    const entry = { sequence: this.nextSequence++, command, writes, error };
    this.store.setState(({ entries }) => ({ entries: [...entries, entry] }));
    void this.saveChanges([entry], []);
  }

  /** Replaces the entries in `changed` and drops those in `removed`, as one update. */
  updateEntries(changed: OutboxEntry[], removed: OutboxEntry[]): void {
    const changedBySequence = new Map(changed.map(entry => [entry.sequence, entry]));
    const removedSequences = new Set(removed.map(entry => entry.sequence));
    this.store.setState(({ entries }) => ({
      entries: entries
        .filter(entry => !removedSequences.has(entry.sequence))
        .map(entry => changedBySequence.get(entry.sequence) ?? entry),
    }));
    void this.saveChanges(changed, removed);
  }

  /** Makes `entry` pending again, with the commands that were set aside because of it. */
  retryEntry(entry: OutboxEntry): void {
    const retried = listWithDependents(entry, this.store.getState().entries.filter(isRetryable));
    this.updateEntries(
      retried.map(retriedEntry => ({ ...retriedEntry, error: null })),
      [],
    );
  }

  discardEntries(entries: OutboxEntry[]): void {
    this.updateEntries([], entries);
  }

  /** Resolves once every earlier change has been written, or has failed to be. */
  flushSave(): Promise<void> {
    return this.saveChanges([], []);
  }

  private async saveChanges(changed: OutboxEntry[], removed: OutboxEntry[]): Promise<void> {
    const isSaveFailing = !(await this.storage.saveChanges(changed, removed));
    if (isSaveFailing !== this.store.getState().isSaveFailing)
      this.store.setState({ isSaveFailing });
  }
}

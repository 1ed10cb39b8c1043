import { commandSchema } from '@tidelane/domain/commands/protocol';
import { attempt, sortBy } from 'es-toolkit';
import { z } from 'zod';
import {
  getUserPrefix,
  listKeys,
  readKeys,
  removeKeys,
  writeKeys,
  type KeyValueStorage,
} from '../storage/KeyValueStorage';
import type { OutboxEntry } from './OutboxEntry';

/** An outbox cannot be fetched again: a new format must migrate the entries of this one. */
const OUTBOX_FORMAT_VERSION = 1;

const savedEntrySchema = z.object({
  sequence: z.int(),
  command: commandSchema,
  writes: z.array(z.object({})),
});

/** Saves one user's outbox, one key per command. */
export class OutboxStorage {
  private readonly prefix: string;

  /** By command id. Null stands for a removal. */
  private readonly unsavedEntries = new Map<string, OutboxEntry | null>();
  private lastSave = Promise.resolve(true);

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.prefix = `${getUserPrefix(userId)}outbox/v${OUTBOX_FORMAT_VERSION}/`;
  }

  /** Skips a damaged entry, so that it does not block the others. */
  async loadEntries(): Promise<OutboxEntry[]> {
    const values = await readKeys(this.storage, await listKeys(this.storage, this.prefix));
    const parsedValues = Object.values(values).map(
      value => attempt((): unknown => JSON.parse(value ?? ''))[1],
    );
    const entries = parsedValues.filter(value => savedEntrySchema.safeParse(value).success);
    return sortBy(entries as OutboxEntry[], ['sequence']);
  }

  /** Resolves to whether everything is saved. What could not be saved is retried by the next call. */
  saveChanges(changed: OutboxEntry[], removed: OutboxEntry[]): Promise<boolean> {
    changed.forEach(entry => this.unsavedEntries.set(entry.command.id, entry));
    removed.forEach(entry => this.unsavedEntries.set(entry.command.id, null));
    this.lastSave = this.lastSave.then(() => this.writeUnsavedEntries());
    return this.lastSave;
  }

  private async writeUnsavedEntries(): Promise<boolean> {
    const changes = [...this.unsavedEntries];
    const removedKeys = changes.filter(([, entry]) => !entry).map(([id]) => this.prefix + id);
    const savedValues = changes
      .filter(([, entry]) => entry)
      .map(([id, entry]) => [this.prefix + id, JSON.stringify(entry)]);
    try {
      await removeKeys(this.storage, removedKeys);
      await writeKeys(this.storage, Object.fromEntries(savedValues));
    } catch {
      return false;
    }
    for (const [id, entry] of changes) {
      if (this.unsavedEntries.get(id) === entry) this.unsavedEntries.delete(id);
    }
    return true;
  }
}

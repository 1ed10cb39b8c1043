import type { KeyValueStorage } from '@tidelane/sync/storage/KeyValueStorage';

/** A device's AsyncStorage for tests that run in Node. */
export class MemoryStorage implements KeyValueStorage {
  values = new Map<string, string>();

  /** While true, every write fails as on a full disk. */
  isFull = false;

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    return Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null]));
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    if (this.isFull) throw new Error('database or disk is full');
    Object.entries(entries).forEach(([key, value]) => this.values.set(key, value));
  }

  async removeMany(keys: string[]): Promise<void> {
    keys.forEach(key => this.values.delete(key));
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }
}

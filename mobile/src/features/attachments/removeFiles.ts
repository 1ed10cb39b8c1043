import { getRetryDelay } from '@tidelane/sync/backoff';
import { chunk, retry } from 'es-toolkit';
import type { FileStore } from '../../services/FileStore';

const CONCURRENT_REMOVAL_COUNT = 10;
const RETRY_OPTIONS = {
  retries: 5,
  delay: (attemptIndex: number) => getRetryDelay(attemptIndex + 1),
};

/** Removes the files under `keys`. It never rejects, and resolves to the keys that it removed. */
export async function removeFiles(fileStore: FileStore, keys: string[]): Promise<string[]> {
  const removedKeys: string[] = [];
  async function removeFile(key: string): Promise<void> {
    await retry(() => fileStore.remove(key), RETRY_OPTIONS);
    removedKeys.push(key);
  }
  for (const batch of chunk(keys, CONCURRENT_REMOVAL_COUNT)) {
    await Promise.allSettled(batch.map(removeFile));
  }
  return removedKeys;
}

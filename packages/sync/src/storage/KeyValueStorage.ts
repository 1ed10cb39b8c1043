import { chunk, compact, uniq } from 'es-toolkit';

/** AsyncStorage binds each key as an SQL variable, and SQLite allows this many up to Android 11. */
const MAX_KEYS_PER_CALL = 999;

const USERS_PREFIX = 'users/';

/** The part of AsyncStorage that the sync package uses. */
export interface KeyValueStorage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all `entries` or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

/** `getMany` for any number of `keys`. */
export async function readKeys(
  storage: KeyValueStorage,
  keys: string[],
): Promise<Record<string, string | null>> {
  const valuesByKey: Record<string, string | null> = {};
  for (const batch of chunk(keys, MAX_KEYS_PER_CALL)) {
    Object.assign(valuesByKey, await storage.getMany(batch));
  }
  return valuesByKey;
}

/** `setMany` for any number of `entries`. It is not atomic: a failure keeps the earlier batches. */
export async function writeKeys(
  storage: KeyValueStorage,
  entries: Record<string, string>,
): Promise<void> {
  for (const batch of chunk(Object.entries(entries), MAX_KEYS_PER_CALL)) {
    await storage.setMany(Object.fromEntries(batch));
  }
}

/** `removeMany` for any number of `keys`. */
export async function removeKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  for (const batch of chunk(keys, MAX_KEYS_PER_CALL)) await storage.removeMany(batch);
}

/** Returns the prefix of every key that holds data of `userId`. Signing out removes them all. */
export function getUserPrefix(userId: string): string {
  return `${USERS_PREFIX}${userId}/`;
}

/** Lists the users who have data in `storage`. */
export async function listUserIds(storage: KeyValueStorage): Promise<string[]> {
  const keys = await listKeys(storage, USERS_PREFIX);
  return uniq(compact(keys.map(key => key.split('/')[1])));
}

export async function removeUserData(storage: KeyValueStorage, userId: string): Promise<void> {
  await removeKeys(storage, await listKeys(storage, getUserPrefix(userId)));
}

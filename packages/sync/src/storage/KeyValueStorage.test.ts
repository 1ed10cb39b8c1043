import { range } from 'es-toolkit';
import { MemoryStorage } from '../../../../dev/data/MemoryStorage';
import { readKeys, removeKeys, writeKeys } from './KeyValueStorage';

const VALUES_BY_KEY = Object.fromEntries(range(2500).map(index => [`key/${index}`, `${index}`]));

function checkVariableCount(keys) {
  if (keys.length > 999) throw new Error('too many SQL variables');
}

/** Has the SQLite variable limit of Android 11. */
class LimitedStorage extends MemoryStorage {
  values = new Map(Object.entries(VALUES_BY_KEY));

  getMany(keys) {
    checkVariableCount(keys);
    return super.getMany(keys);
  }

  setMany(entries) {
    checkVariableCount(Object.keys(entries));
    return super.setMany(entries);
  }

  removeMany(keys) {
    checkVariableCount(keys);
    return super.removeMany(keys);
  }
}

test('reads more keys than one SQL statement can bind', async () => {
  expect(await readKeys(new LimitedStorage(), Object.keys(VALUES_BY_KEY))).toEqual(VALUES_BY_KEY);
});

test('writes more keys than one SQL statement can bind', async () => {
  const storage = new LimitedStorage();
  storage.values.clear();

  await writeKeys(storage, VALUES_BY_KEY);

  expect(Object.fromEntries(storage.values)).toEqual(VALUES_BY_KEY);
});

test('removes more keys than one SQL statement can bind', async () => {
  const storage = new LimitedStorage();

  await removeKeys(storage, Object.keys(VALUES_BY_KEY));

  expect(await storage.getAllKeys()).toEqual([]);
});

import { delay, once } from 'es-toolkit';
import type { FileStore } from '../../../mobile/src/services/FileStore';
import { findDemoFile } from '../../data/demo/demoFiles';
import { fetchBlob } from './fetchBlob';

const DATABASE_NAME = 'tidelane-file-store';
const STORE_NAME = 'files';
const PROGRESS_STEP_COUNT = 5;
const PROGRESS_STEP_MS = 60;

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.addEventListener('success', () => resolve(request.result));
    request.addEventListener('error', () => reject(request.error));
  });
}

const openDatabase = once((): Promise<IDBDatabase> => {
  const request = indexedDB.open(DATABASE_NAME);
  request.addEventListener('upgradeneeded', () => request.result.createObjectStore(STORE_NAME));
  return waitForResult(request);
});

async function runRequest<Result>(
  createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  const transaction = (await openDatabase()).transaction(STORE_NAME, 'readwrite');
  return waitForResult(createRequest(transaction.objectStore(STORE_NAME)));
}

function readBlob(key: string): Promise<Blob | undefined> {
  const demoFile = findDemoFile(key);
  if (demoFile) return Promise.resolve(new Blob([demoFile.text], { type: demoFile.mime }));
  return runRequest(store => store.get(key));
}

/** Keeps files in IndexedDB. Like a remote store, an upload takes time and fails while offline. */
export const browserFileStore: FileStore = {
  async upload(file, onProgress) {
    for (let step = 1; step <= PROGRESS_STEP_COUNT; step++) {
      await delay(PROGRESS_STEP_MS);
      if (!navigator.onLine) throw new Error(`Upload of key "${file.key}" failed: offline`);
      onProgress(step / PROGRESS_STEP_COUNT);
    }
    const content = await fetchBlob(file.uri);
    await runRequest(store => store.put(content, file.key));
  },

  async getUrl(key) {
    const content = await readBlob(key);
    if (!content) throw new Error(`No file is stored under key "${key}"`);
    return URL.createObjectURL(content);
  },

  async remove(key) {
    await runRequest(store => store.delete(key));
  },
};

import { noop } from 'es-toolkit';
import { MemoryStorage } from '../../../../dev/data/MemoryStorage';
import { DocumentStore } from '../DocumentStore';
import type { OwnerWrite } from './OwnerWrite';
import { OwnerWriteQueue } from './OwnerWriteQueue';

function createPrefWrite(enabled: boolean): OwnerWrite {
  return { kind: 'set', collection: 'prefs', key: { id: 'moved' }, fields: { enabled } };
}

/** Creates a queue whose writes stay unanswered, as while offline. */
function createQueue(storage = new MemoryStorage()) {
  const documents = new DocumentStore();
  const sendWrite = jest.fn<Promise<void>, [OwnerWrite]>(() => new Promise(noop));
  const queue = new OwnerWriteQueue({ userId: 'ana', storage, documents, sendWrite });
  const getPref = () => documents.tables.getState().prefs.get('moved');

  async function restart() {
    queue.stop();
    await queue.flushSave();
    const restarted = createQueue(storage);
    await restarted.queue.restoreWrites();
    return restarted;
  }

  return { queue, storage, sendWrite, getPref, restart };
}

test('sends unanswered writes again after a restart, in order', async () => {
  const { queue, restart } = createQueue();
  const writes = [createPrefWrite(false), createPrefWrite(true)];
  void queue.addWrites(writes);

  expect((await restart()).sendWrite.mock.calls.flat()).toEqual(writes);
});

test('shows the last unanswered write after a restart', async () => {
  const { queue, restart } = createQueue();
  void queue.addWrites([createPrefWrite(true), createPrefWrite(false)]);

  expect((await restart()).getPref()).toEqual({ id: 'moved', revision: 0, enabled: false });
});

test('keeps an applied write visible', async () => {
  const { queue, sendWrite, getPref } = createQueue();
  sendWrite.mockResolvedValueOnce();
  await queue.addWrites([createPrefWrite(false)]);

  expect(getPref()?.enabled).toBe(false);
});

test('undoes a refused write', async () => {
  const { queue, sendWrite, getPref } = createQueue();
  sendWrite.mockRejectedValueOnce(new Error('permission-denied'));

  await expect(queue.addWrites([createPrefWrite(false)])).rejects.toThrow('permission-denied');
  expect(getPref()).toBeUndefined();
});

test('does not send an answered write again', async () => {
  const { queue, sendWrite, restart } = createQueue();
  sendWrite.mockResolvedValueOnce();
  await queue.addWrites([createPrefWrite(false)]);

  expect((await restart()).sendWrite).not.toHaveBeenCalled();
});

test('saves nothing for an answer that arrives after a sign-out', async () => {
  const { queue, storage, sendWrite } = createQueue();
  sendWrite.mockImplementationOnce(async () => {
    queue.stop();
    await queue.flushSave();
    storage.values.clear();
  });
  await queue.addWrites([createPrefWrite(false)]);
  await queue.flushSave();

  expect(await storage.getAllKeys()).toEqual([]);
});

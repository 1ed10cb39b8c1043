import { getDocumentPath } from '@tidelane/domain/data/paths';
import { RETENTION_MS } from '@tidelane/domain/limits';
import { range } from 'es-toolkit';
import { writeDocuments } from '../../dev/data/benchWorkspace';
import { database } from '../../dev/data/server';
import { disposeTestDevices } from '../../dev/data/testDevice';
import { pollUntil } from '../../dev/process/pollUntil';
import { createBoardOnDevice } from './createBoardOnDevice';

const HOUR_MS = 60 * 60 * 1000;

afterEach(disposeTestDevices);

const findKey = (device, suffix) =>
  [...device.storage.values.keys()].find(key => key.endsWith(suffix));

const createTitles = count => range(count).map(index => ({ title: `Task ${index}` }));

/** Resolves once the board is saved on the device and the app is closed. */
async function createSavedBoard() {
  const board = await createBoardOnDevice();
  await pollUntil(
    async () => board.device.storage.values.get(findKey(board.device, 'tasks/cursor')) > 0,
  );
  await board.device.waitForState(
    board.device.session.memberships.store,
    state => state.memberships !== null,
  );
  board.device.session.stop();
  return board;
}

test('starting offline opens the last workspace from the saved copy', async () => {
  const { workspace, device, task } = await createSavedBoard();
  await device.restart({ isOnline: false });
  expect(device.session.state.getState().workspace.id).toBe(workspace.id);
  expect(device.tables.columns.size).toBe(3);
  expect(device.tables.tasks.get(task.id).title).toBe('Brief');
});

test('reopening reads only the tasks changed since the cursor', async () => {
  const { workspace, device, task } = await createSavedBoard();
  await writeDocuments('tasks', [
    { ...task, title: 'Backdated', revision: Date.now(), updated_at: Date.now() - HOUR_MS },
  ]);
  const [newTask] = await workspace.addTasks([{ title: 'New' }]);

  await device.restart();
  await device.waitForTables(tables => tables.tasks.has(newTask.id));

  expect(device.tables.tasks.get(task.id).title).toBe('Brief');
});

test('reconnecting catches up on more changes than the listener holds', async () => {
  const { workspace, device } = await createSavedBoard();
  await device.restart({ isOnline: false });
  await workspace.addTasks(createTitles(250));

  device.session.setOnline(true);

  await expect(device.waitForTables(tables => tables.tasks.size === 251)).resolves.toBeUndefined();
});

test('one commit with more changes than the listener holds arrives whole', async () => {
  const { workspace, device } = await createBoardOnDevice();
  await workspace.addTasks(createTitles(1));
  await device.waitForTables(tables => tables.tasks.size === 2);

  await workspace.addTasks(createTitles(250));

  await expect(device.waitForTables(tables => tables.tasks.size === 252)).resolves.toBeUndefined();
});

test('a damaged saved copy is fetched again', async () => {
  const { workspace, device, task } = await createSavedBoard();
  for (const key of device.storage.values.keys()) {
    if (key.includes(`/${workspace.id}/`)) device.storage.values.set(key, '[{"id":');
  }

  await device.restart();
  await device.openWorkspace(workspace.id);

  expect([...device.tables.tasks.keys()]).toEqual([task.id]);
});

test('a cursor older than the tombstones reloads the tasks', async () => {
  const { device, task } = await createSavedBoard();
  await database.doc(getDocumentPath('tasks', task)).delete();
  device.storage.values.set(findKey(device, 'tasks/cursor'), String(Date.now() - RETENTION_MS));

  await device.restart();
  expect(device.tables.tasks.size).toBe(1);

  await expect(device.waitForTables(tables => tables.tasks.size === 0)).resolves.toBeUndefined();
});

test("losing a membership removes the workspace's copy from the device", async () => {
  const { workspace, device } = await createSavedBoard();
  await device.restart();
  await device.waitForState(device.session.state, state => state.isLinkUp);

  await workspace.admin.execute(workspace.id, 'workspace.delete', {});
  await device.waitForState(device.session.state, state => state.lostMembership !== null);
  await device.session.flushSaves();

  expect(device.tables.tasks.size).toBe(0);
  expect((await device.storage.getAllKeys()).filter(key => key.includes(workspace.id))).toEqual([]);
});

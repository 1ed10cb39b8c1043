import { RETENTION_MS } from '@tidelane/domain/limits';
import { getEditBase } from '@tidelane/domain/taskEdits/editBase';
import { randomUUID } from 'node:crypto';
import { disposeTestDevices } from '../../dev/data/testDevice';
import { createBoardOnDevice } from './createBoardOnDevice';

const MONTH_MS = 30 * 24 * 60 * 60 * 1000;

afterEach(disposeTestDevices);

/** Delivers every request, but drops the reply to those with commands while `fault.isActive`. */
const dropReplies = fault => transport => async request => {
  const response = await transport(request);
  if (!fault.isActive || request.commands.length === 0) return response;
  fault.onDrop();
  throw new Error('reply dropped');
};

/** Answers `failed` for the command titled "Failing" while `fault.isActive`. */
const failOneCommand = fault => transport => async request => {
  const failingIndex = request.commands.findIndex(({ payload }) => payload.title === 'Failing');
  if (!fault.isActive || failingIndex < 0) return transport(request);
  const response = await transport({
    ...request,
    commands: request.commands.slice(0, failingIndex),
  });
  return { ...response, outcomes: [...response.outcomes, { status: 'failed' }] };
};

test('commands queued offline survive a restart and replay in order', async () => {
  const { workspace, device, dispatchCreate, dispatchRename } = await createBoardOnDevice();
  device.session.setOnline(false);
  const taskId = dispatchCreate('First title');
  dispatchRename(taskId, 'Second title');
  dispatchRename(taskId, 'Third title');

  await device.restart();
  await device.commands.waitUntilSent();

  expect(await workspace.fetchAll('tasks')).toContainEqual(
    expect.objectContaining({ id: taskId, title: 'Third title', version: 3 }),
  );
});

test('a command whose reply is lost is applied once', async () => {
  const fault = { isActive: true, onDrop: () => (fault.isActive = false) };
  const { workspace, device, task, dispatchRename, listOutboxEntries } = await createBoardOnDevice({
    wrapTransport: dropReplies(fault),
  });

  dispatchRename(task.id, 'Renamed');
  await device.commands.waitUntilSent();

  expect(await workspace.fetchTask(task)).toMatchObject({ title: 'Renamed', version: 2 });
  expect(listOutboxEntries()).toEqual([]);
});

test('a command sent again a month later does not undo a later change', async () => {
  const fault = { isActive: true };
  const replyDropped = new Promise(resolve => (fault.onDrop = resolve));
  const { workspace, device, task, dispatchMove, listOutboxEntries } = await createBoardOnDevice({
    wrapTransport: dropReplies(fault),
  });
  dispatchMove('In Progress');
  const { payload } = listOutboxEntries()[0].command;
  await replyDropped;
  const doneColumnId = workspace.project.getColumnId('Done');
  await workspace.admin.execute(workspace.id, 'task.move', { ...payload, column_id: doneColumnId });

  device.session.stop();
  fault.isActive = false;
  device.clockOffsetMs = MONTH_MS;
  await device.restart();
  await device.commands.waitUntilSent();

  await device.waitForTables(tables => tables.tasks.get(task.id)?.column_id === doneColumnId);
  expect((await workspace.fetchTask(task)).column_id).toBe(doneColumnId);
});

test('a command older than its receipt is not sent without asking', async () => {
  const { device, dispatchMove, listOutboxEntries } = await createBoardOnDevice();
  device.session.setOnline(false);
  dispatchMove('Done');

  device.clockOffsetMs = RETENTION_MS + 1_000;
  await device.restart();

  expect(listOutboxEntries().map(entry => entry.error.code)).toEqual(['expired']);
});

describe('after a refusal', () => {
  async function queueRefusedRenameThenMove() {
    const board = await createBoardOnDevice();
    const { workspace, device, task } = board;
    device.session.setOnline(false);
    board.dispatchRename(task.id, 'Mine');
    board.dispatchRename(task.id, 'Mine again');
    board.dispatchMove('Done');
    await workspace.admin.execute(workspace.id, 'task.update', {
      ...getEditBase(task),
      changes: { title: 'Theirs' },
    });
    device.session.setOnline(true);
    await device.commands.waitUntilSent();
    return board;
  }

  test('the later commands are applied', async () => {
    const { workspace, task } = await queueRefusedRenameThenMove();
    expect(await workspace.fetchTask(task)).toMatchObject({
      title: 'Theirs',
      column_id: workspace.project.getColumnId('Done'),
    });
  });

  test('the typed text and the reason survive a restart', async () => {
    const { device, listOutboxEntries } = await queueRefusedRenameThenMove();
    await device.restart();
    expect(
      listOutboxEntries().map(({ command, error }) => [
        command.payload.changes.title,
        error.message,
      ]),
    ).toEqual([
      ['Mine', 'Updated by someone else'],
      ['Mine again', 'Updated by someone else'],
    ]);
  });
});

describe('a command on which the server keeps failing', () => {
  async function queueFailingCommand() {
    const fault = { isActive: true };
    const board = await createBoardOnDevice({ wrapTransport: failOneCommand(fault) });
    board.dispatchRename(board.dispatchCreate('Failing'), 'Dependent');
    board.dispatchCreate('Independent');
    await board.device.commands.waitUntilSent();
    const fetchTitles = async () =>
      (await board.workspace.fetchAll('tasks')).map(task => task.title).sort();
    return { ...board, fault, fetchTitles };
  }

  test('is set aside with its dependents and blocks nothing else', async () => {
    const { fetchTitles, listOutboxEntries } = await queueFailingCommand();
    expect(await fetchTitles()).toEqual(['Brief', 'Independent']);
    expect(listOutboxEntries().map(entry => entry.error.code)).toEqual(['failed', 'failed']);
  });

  test('is applied with its dependents after Retry', async () => {
    const { device, fault, fetchTitles, listOutboxEntries } = await queueFailingCommand();
    fault.isActive = false;
    device.session.outbox.retryEntry(listOutboxEntries()[0]);
    await device.commands.waitUntilSent();
    expect(await fetchTitles()).toEqual(['Brief', 'Dependent', 'Independent']);
  });
});

test('a command issued on a full disk is saved once there is space', async () => {
  const { device, dispatchMove, listOutboxEntries } = await createBoardOnDevice();
  device.session.setOnline(false);
  device.storage.isFull = true;
  dispatchMove('Done');
  await device.session.flushSaves();
  expect(device.session.outbox.store.getState().isSaveFailing).toBe(true);

  device.storage.isFull = false;
  await device.restart({ isOnline: false });

  expect(listOutboxEntries()).toHaveLength(1);
});

test('a damaged outbox entry does not cost the others', async () => {
  const { device, dispatchCreate, dispatchMove, listOutboxEntries } = await createBoardOnDevice();
  device.session.setOnline(false);
  const moveId = dispatchMove('Done');
  dispatchCreate('Intact');
  await device.session.flushSaves();
  const moveKey = [...device.storage.values.keys()].find(key => key.endsWith(moveId));
  device.storage.values.set(moveKey, '{"sequence":');

  await device.restart({ isOnline: false });

  expect(listOutboxEntries().map(entry => entry.command.payload.title)).toEqual(['Intact']);
});

test("erasing the device's data leaves no key behind", async () => {
  const { device, dispatchMove } = await createBoardOnDevice();
  device.session.setOnline(false);
  dispatchMove('Done');
  await device.session.eraseDeviceData();
  expect(await device.storage.getAllKeys()).toEqual([]);
});

test('a repeated create does not keep a document that was deleted in the meantime', async () => {
  const { workspace, device, listOutboxEntries } = await createBoardOnDevice();
  const id = randomUUID();
  device.session.setOnline(false);
  device.commands.dispatch('label.create', { id, name: 'Design', color: '#8B5CF6' });
  await workspace.admin.sendCommands([listOutboxEntries()[0].command]);
  await workspace.admin.execute(workspace.id, 'label.delete', { id });

  device.session.setOnline(true);
  await device.commands.waitUntilSent();

  await expect(device.waitForTables(tables => !tables.labels.has(id))).resolves.toBeUndefined();
});

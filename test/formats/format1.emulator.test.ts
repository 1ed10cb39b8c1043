// Every release must open the files in v1/. Never edit them: migrate the data in the product.
import { queryByTask } from '@tidelane/domain/data/scopeQueries';
import { EMPTY_REPORT_FILTER } from '@tidelane/domain/reports/reportFilter';
import { createReportRequest, REPORT_CALLABLE } from '@tidelane/domain/reports/reportProtocol';
import { randomUUID } from 'node:crypto';
import { database } from '../../dev/data/server';
import { createTestAccount } from '../../dev/data/testAccount';
import { createTestDevice, disposeTestDevices } from '../../dev/data/testDevice';
import { loadDeviceSample, loadServerSample } from './loadSample';

/** The device's clock is fixed at a month after the sample was saved, whatever today's date is. */
const DEVICE_TIME = Date.parse('2027-02-08T12:00:00Z');
const ENTRY_DAY = '2027-01-04';

let ids;
let device;

beforeEach(async () => {
  const account = await createTestAccount();
  ids = { userId: account.id, workspaceId: randomUUID() };
  const batch = database.batch();
  for (const [path, fields] of Object.entries(loadServerSample(ids))) {
    batch.set(database.doc(path), fields);
  }
  await batch.commit();
  device = await createTestDevice(account, ids.workspaceId, {
    clockOffsetMs: DEVICE_TIME - Date.now(),
  });
});

afterEach(disposeTestDevices);

async function restartOnSampleStorage({ isOnline }) {
  await device.session.eraseDeviceData();
  device.storage.values = loadDeviceSample(ids);
  await device.restart({ isOnline });
}

function listCards({ tasks, columns }) {
  return [...tasks.values()]
    .map(task => `${columns.get(task.column_id).name}: ${task.title}`)
    .sort();
}

function listOutboxErrorCodes() {
  return device.session.outbox.store.getState().entries.map(entry => entry.error?.code);
}

test('a new device loads the board from the server sample', () => {
  expect(listCards(device.tables)).toEqual(['To Do: Write the brief']);
});

describe('the device sample, offline', () => {
  beforeEach(() => restartOnSampleStorage({ isOnline: false }));

  test('shows the saved board with the pending commands on top', () => {
    expect(listCards(device.tables)).toEqual([
      'In Progress: Write the brief',
      'To Do: Book the studio',
    ]);
  });

  test('shows the comments of the task that was opened', async () => {
    const task = [...device.tables.tasks.values()].find(({ title }) => title === 'Write the brief');
    await device.session.watchQuery(queryByTask('comments', task)).restored;
    expect([...device.tables.comments.values()]).toMatchObject([{ body: 'First draft is ready' }]);
  });

  test('keeps the refused command with its reason and typed text', () => {
    expect(device.session.outbox.store.getState().entries[0]).toMatchObject({
      command: { payload: { changes: { description: 'Two pages' } } },
      error: { message: 'Updated by someone else' },
    });
  });
});

describe('the device sample, online', () => {
  beforeEach(async () => {
    await restartOnSampleStorage({ isOnline: true });
    await device.commands.waitUntilSent();
  });

  test('has its pending commands applied', async () => {
    const otherDevice = await createTestDevice(device.account, ids.workspaceId);
    expect(listCards(otherDevice.tables)).toEqual([
      'In Progress: Write the brief',
      'To Do: Book the studio',
    ]);
    expect(listOutboxErrorCodes()).toEqual(['conflict']);
  });

  test('does not log the hour again whose command has a receipt already', async () => {
    const selection = { range: { from: ENTRY_DAY, to: ENTRY_DAY }, filter: EMPTY_REPORT_FILTER };
    const request = createReportRequest(ids.workspaceId, selection, ENTRY_DAY);
    const report = await device.account.callFunction(REPORT_CALLABLE, request);
    expect(report.time.total_sec).toBe(3600);
  });
});

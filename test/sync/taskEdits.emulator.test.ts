import type { Task } from '@tidelane/domain/model/task';
import { getEditBase } from '@tidelane/domain/taskEdits/editBase';
import type { TaskChanges } from '@tidelane/domain/taskEdits/editTask';
import { createTestDevice, disposeTestDevices, type TestDevice } from '../../dev/data/testDevice';
import { createTestWorkspace, type TestWorkspace } from '../../dev/data/testWorkspace';

const FIVE_EDITS: TaskChanges[] = [
  { title: 'Final brief' },
  { priority: 'urgent' },
  { start_date: '2027-07-01' },
  { due_date: '2027-07-10' },
  { description: 'Two pages' },
];

let workspace: TestWorkspace;
let device: TestDevice;
let task: Task;

beforeEach(async () => {
  workspace = await createTestWorkspace();
  task = (await workspace.addTasks([{ title: 'Brief' }]))[0]!;
  device = await createTestDevice(await workspace.addMember('member'), workspace.id);
});

afterEach(disposeTestDevices);

function dispatchEdits() {
  for (const changes of FIVE_EDITS) {
    const base = getEditBase(device.tables.tasks.get(task.id)!);
    device.commands.dispatch('task.update', { ...base, changes });
  }
}

async function sendEdits() {
  device.session.setOnline(true);
  await device.commands.waitUntilSent();
  return device.session.outbox.store.getState().entries.map(entry => entry.error?.code);
}

test.each([
  ['online', true],
  ['queued', false],
])('five quick edits by one user never conflict, %s', async (_mode, isOnline) => {
  device.session.setOnline(isOnline);
  dispatchEdits();
  expect(await sendEdits()).toEqual([]);
  expect(await workspace.fetchTask(task)).toMatchObject(
    Object.assign({ version: 6 }, ...FIVE_EDITS),
  );
});

test('edits queued on a conflicting edit conflict too, although a version number matches', async () => {
  device.session.setOnline(false);
  dispatchEdits();
  const changes = { priority: 'low' as const };
  await workspace.admin.execute(workspace.id, 'task.update', { ...getEditBase(task), changes });
  expect(await sendEdits()).toEqual(Array(5).fill('conflict'));
  expect(await workspace.fetchTask(task)).toMatchObject({ title: 'Brief', priority: 'low' });
});

import { randomUUID } from 'node:crypto';
import { getTaskReference } from '@tidelane/domain/tasks/requireTask';
import { TIMER_STATE_ID } from '@tidelane/domain/time/timerState';
import { sortBy } from 'es-toolkit';
import { buildCommand } from '../../dev/data/testAccount';
import { createTestDevice, disposeTestDevices } from '../../dev/data/testDevice';
import { createTestWorkspace } from '../../dev/data/testWorkspace';

const HOUR_MS = 3_600_000;

afterEach(disposeTestDevices);

const createStart = task => ({
  ...getTaskReference(task),
  entry_id: randomUUID(),
  utc_offset_min: 0,
});

const createStop = ({ project_id, entry_id }) => ({ project_id, entry_id });

async function createFixture() {
  const workspace = await createTestWorkspace();
  const tasks = await workspace.addTasks([{ title: 'A' }, { title: 'B' }]);
  const [startA, startB] = tasks.map(createStart);
  const fetchEntries = async () => sortBy(await workspace.fetchAll('time_entries'), ['started_at']);
  return { workspace, startA, startB, fetchEntries };
}

test('an offline start that syncs after a later start has one hour, and the later timer runs', async () => {
  const { workspace, startA, startB, fetchEntries } = await createFixture();
  const phone = await createTestDevice(workspace.admin, workspace.id);
  phone.session.setOnline(false);
  phone.clockOffsetMs = -2 * HOUR_MS;
  phone.commands.dispatch('timer.start', startA);
  phone.clockOffsetMs = 0;
  const issued_at = phone.tables.state.get(TIMER_STATE_ID).started_at + HOUR_MS;
  await workspace.admin.sendCommands([
    { ...buildCommand(workspace.id, 'timer.start', startB), issued_at },
  ]);

  phone.session.setOnline(true);
  await phone.commands.waitUntilSent();

  expect(await fetchEntries()).toMatchObject([
    { id: startA.entry_id, duration_sec: 3600 },
    { id: startB.entry_id, ended_at: null },
  ]);
});

test('of two timers started at once, one runs', async () => {
  const { workspace, startA, startB, fetchEntries } = await createFixture();

  await Promise.all(
    [startA, startB].map(start => workspace.admin.execute(workspace.id, 'timer.start', start)),
  );

  expect((await fetchEntries()).filter(entry => entry.ended_at === null)).toHaveLength(1);
});

test.each([5, -5])(
  'a device clock that is off by %d hours does not change the duration',
  async hours => {
    const { workspace, startA, fetchEntries } = await createFixture();
    const phone = await createTestDevice(workspace.admin, workspace.id, {
      clockOffsetMs: hours * HOUR_MS,
    });
    phone.commands.dispatch('timer.start', startA);
    await phone.commands.waitUntilSent();

    await workspace.admin.execute(workspace.id, 'timer.stop', createStop(startA));

    const [entry] = await fetchEntries();
    expect(entry.duration_sec).toBeGreaterThanOrEqual(0);
    expect(entry.duration_sec).toBeLessThan(3600);
  },
);

test('a timer started offline survives a restart of the app', async () => {
  const { workspace, startA } = await createFixture();
  const phone = await createTestDevice(workspace.admin, workspace.id);
  phone.session.setOnline(false);
  phone.commands.dispatch('timer.start', startA);

  await phone.restart({ isOnline: false });

  expect(phone.tables.state.get(TIMER_STATE_ID)).toMatchObject({
    entry_id: startA.entry_id,
    ended_at: null,
  });
});

test('a phone stops its timer while no workspace is open', async () => {
  const { workspace, startA, fetchEntries } = await createFixture();
  const phone = await createTestDevice(workspace.admin, workspace.id);
  phone.commands.dispatch('timer.start', startA);
  phone.session.closeWorkspace();

  phone.commands.dispatch('timer.stop', createStop(startA), { workspaceId: workspace.id });
  await phone.commands.waitUntilSent();

  expect(await fetchEntries()).toMatchObject([{ ended_at: expect.any(Number) }]);
});

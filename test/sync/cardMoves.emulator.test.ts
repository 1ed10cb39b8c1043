import { groupTasksByColumn } from '@tidelane/domain/columns/groupTasksByColumn';
import { JOB_PAGE_SIZE } from '@tidelane/domain/commands/jobs';
import { comparePositions, END_OF_LIST } from '@tidelane/domain/ordering';
import { getEditBase } from '@tidelane/domain/taskEdits/editBase';
import { getTaskReference } from '@tidelane/domain/tasks/requireTask';
import { isEqual, keyBy, range } from 'es-toolkit';
import { createTestDevice, disposeTestDevices } from '../../dev/data/testDevice';
import { createTestWorkspace } from '../../dev/data/testWorkspace';

const SYNC_TIMEOUT_MS = 180_000;

jest.setTimeout(SYNC_TIMEOUT_MS);
afterEach(disposeTestDevices);

/** Opens a board on the devices of Ana, an admin, and Jo, a member. */
async function createSharedBoard(titlesByColumn) {
  const workspace = await createTestWorkspace();
  const { getColumnId } = workspace.project;
  const tasks = await workspace.addTasks(
    Object.entries(titlesByColumn).flatMap(([column, titles]) =>
      titles.map((title, index) => ({ column, title, position: index + 1 })),
    ),
  );
  const tasksByTitle = keyBy(tasks, task => task.title);
  const accounts = [workspace.admin, await workspace.addMember('member')];
  const devices = await Promise.all(
    accounts.map(account => createTestDevice(account, workspace.id)),
  );

  return {
    workspace,
    tasksByTitle,
    ana: devices[0],
    jo: devices[1],
    dispatchMove: (device, title, columnName, [previousTitle, nextTitle] = []) =>
      device.commands.dispatch('task.move', {
        ...getTaskReference(tasksByTitle[title]),
        column_id: getColumnId(columnName),
        previous_id: tasksByTitle[previousTitle]?.id ?? null,
        next_id: tasksByTitle[nextTitle]?.id ?? null,
      }),
    deleteColumn: (name, targetName) =>
      workspace.admin.execute(workspace.id, 'column.delete', {
        project_id: workspace.project.id,
        column_id: getColumnId(name),
        target_column_id: getColumnId(targetName),
      }),
    /** Waits until both devices show the column as the server has it, and returns its titles. */
    async fetchAgreedTitles(columnName) {
      await Promise.all(devices.map(device => device.commands.waitUntilSent(SYNC_TIMEOUT_MS)));
      const columnId = getColumnId(columnName);
      const storedTasks = (await workspace.fetchAll('tasks'))
        .filter(task => task.column_id === columnId)
        .sort(comparePositions);
      const isInSync = ({ tasks: tasksById, columns }) =>
        isEqual(
          groupTasksByColumn([...tasksById.values()], columns).get(columnId) ?? [],
          storedTasks,
        );
      await Promise.all(devices.map(device => device.waitForTables(isInSync)));
      return storedTasks.map(task => task.title);
    },
  };
}

function recordRefusals(device) {
  const messages = [];
  device.commands.subscribeToOutcomes((_command, outcome) => {
    if (outcome.status === 'refused') messages.push(outcome.message);
  });
  return messages;
}

test('100 drops into one gap keep their order, as do moves queued before or made during a renumbering', async () => {
  const cycledTitles = ['V', 'W', 'X', 'Y', 'Z'];
  const { workspace, tasksByTitle, ana, jo, dispatchMove, fetchAgreedTitles } =
    await createSharedBoard({
      'To Do': ['A', 'B', 'C', 'D', 'Queued', 'Concurrent', ...cycledTitles],
    });
  const getDroppedTitle = dropIndex => cycledTitles[dropIndex % cycledTitles.length];
  const dropAfterA = dropIndex =>
    dispatchMove(ana, getDroppedTitle(dropIndex), 'To Do', [
      'A',
      getDroppedTitle(dropIndex - 1) ?? 'B',
    ]);
  const offlineDevice = await createTestDevice(jo.account, workspace.id);
  offlineDevice.session.setOnline(false);
  dispatchMove(offlineDevice, 'Queued', 'To Do', ['B', 'C']);

  // Twenty drops take the gap below 1e-6, so the next one renumbers the column.
  range(20).forEach(dropAfterA);
  await ana.commands.waitUntilSent(SYNC_TIMEOUT_MS);
  range(20, 100).forEach(dropAfterA);
  dispatchMove(jo, 'Concurrent', 'To Do', ['C', 'D']);
  await ana.commands.waitUntilSent(SYNC_TIMEOUT_MS);
  offlineDevice.session.setOnline(true);
  await offlineDevice.commands.waitUntilSent(SYNC_TIMEOUT_MS);

  expect((await fetchAgreedTitles('To Do')).join(' ')).toBe('A Z Y X W V B Queued C Concurrent D');
  expect(await workspace.fetchTask(tasksByTitle.B)).toMatchObject({ position: 7 });
});

test('two people drop into one gap at once', async () => {
  const { ana, jo, dispatchMove, fetchAgreedTitles } = await createSharedBoard({
    'To Do': ['A', 'B'],
    'In Progress': ['X', 'Y'],
  });

  dispatchMove(ana, 'X', 'To Do', ['A', 'B']);
  dispatchMove(jo, 'Y', 'To Do', ['A', 'B']);

  expect(['AXYB', 'AYXB']).toContain((await fetchAgreedTitles('To Do')).join(''));
});

test('two people move one card at once', async () => {
  const { ana, jo, dispatchMove, fetchAgreedTitles } = await createSharedBoard({ 'To Do': ['X'] });

  dispatchMove(ana, 'X', 'In Progress');
  dispatchMove(jo, 'X', 'Done');

  expect([
    ...(await fetchAgreedTitles('In Progress')),
    ...(await fetchAgreedTitles('Done')),
  ]).toEqual(['X']);
});

test('a queued move to a column that was deleted is refused, and the card goes back', async () => {
  const { jo, dispatchMove, deleteColumn, fetchAgreedTitles } = await createSharedBoard({
    'To Do': ['X'],
  });
  const refusals = recordRefusals(jo);
  jo.session.setOnline(false);
  dispatchMove(jo, 'X', 'In Progress');

  await deleteColumn('In Progress', 'Done');
  jo.session.setOnline(true);

  expect(await fetchAgreedTitles('To Do')).toEqual(['X']);
  expect(refusals).toEqual(['That column was deleted']);
});

test('a job finishes deleting a column of more than one page', async () => {
  const titles = range(JOB_PAGE_SIZE + 5).map(index => `Card ${index}`);
  const { workspace, ana, deleteColumn, fetchAgreedTitles } = await createSharedBoard({
    'To Do': titles,
    Done: ['First'],
  });

  await deleteColumn('To Do', 'Done');
  await workspace.waitForJobs();

  expect(await fetchAgreedTitles('Done')).toEqual(['First', ...titles]);
  expect([...ana.tables.tasks.values()].filter(task => task.completed_at === null)).toEqual([]);
});

test.each([
  { columnName: 'To Do', is_done: true, completed_at: expect.any(Number) },
  { columnName: 'Done', is_done: false, completed_at: null },
])(
  'the server follows is_done: $is_done in completed_at',
  async ({ columnName, is_done, completed_at }) => {
    const workspace = await createTestWorkspace();
    const [task] = await workspace.addTasks([{ title: 'X', column: columnName }]);

    await workspace.admin.execute(workspace.id, 'column.update', {
      project_id: task.project_id,
      column_id: task.column_id,
      is_done,
    });

    expect(await workspace.fetchTask(task)).toMatchObject({ completed_at });
  },
);

test("a queued diagonal drag that conflicts with someone else's lane drag changes nothing", async () => {
  const { workspace, tasksByTitle, ana, jo, fetchAgreedTitles } = await createSharedBoard({
    'To Do': ['X'],
  });
  const refusals = recordRefusals(jo);
  const dragToOwnLane = (device, destination) =>
    device.commands.dispatch('task.move_to_lane', {
      ...getEditBase(tasksByTitle.X),
      add_assignee_ids: [device.account.id],
      remove_assignee_ids: [],
      destination,
    });
  jo.session.setOnline(false);
  dragToOwnLane(jo, { column_id: workspace.project.getColumnId('Done'), ...END_OF_LIST });

  dragToOwnLane(ana);
  await ana.commands.waitUntilSent();
  jo.session.setOnline(true);

  expect(await fetchAgreedTitles('To Do')).toEqual(['X']);
  expect(jo.tables.tasks.get(tasksByTitle.X.id).assignee_ids).toEqual([ana.account.id]);
  expect(refusals).toEqual(['Updated by someone else']);
});

import { randomUUID } from 'node:crypto';
import { sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { MemoryWorkspace } from '../../../../dev/data/MemoryWorkspace';
import { COMMANDS } from '../commands/registry';

const HOUR_SEC = 3600;

const parseTime = time => Date.parse(`2027-03-10T${time}Z`);

function createManualFields(task) {
  const fields = { day: '2027-03-10', duration_sec: HOUR_SEC, note: '', billable: true };
  return { ...task, ...fields, entry_id: randomUUID() };
}

function createFixture(workspace = new MemoryWorkspace(parseTime('05:00'))) {
  const project_id = workspace.addProject();
  const [taskA, taskB] = [workspace.addTask(project_id), workspace.addTask(project_id)];
  workspace.addMember('jo', 'member');

  /** `tappedAt` is earlier than `time`, the server's clock, for a device that was offline. */
  function executeAt(time, type, payload, { tappedAt = time, userId = 'jo' } = {}) {
    workspace.now = parseTime(time);
    workspace.execute(type, payload, { userId, issuedAt: parseTime(tappedAt) });
  }

  return {
    workspace,
    project_id,
    taskA,
    taskB,
    executeAt,
    startTimer(time, task, { previous_entry_id = undefined, ...options } = {}) {
      const entry_id = randomUUID();
      executeAt(
        time,
        'timer.start',
        { ...task, entry_id, previous_entry_id, utc_offset_min: 0 },
        options,
      );
      return entry_id;
    },
    stopTimer: (time, entry_id, options = {}) =>
      executeAt(time, 'timer.stop', { project_id, entry_id }, options),
    getDuration: id =>
      workspace.listDocuments('time_entries').find(entry => entry.id === id).duration_sec,
    listRunningIds: () =>
      workspace
        .listDocuments('time_entries')
        .filter(entry => entry.ended_at === null)
        .map(entry => entry.id),
  };
}

test('a start stops the timer that runs in another workspace', () => {
  const first = createFixture();
  const second = createFixture(new MemoryWorkspace(first.workspace.now, first.workspace.database));
  const firstId = first.startTimer('09:00', first.taskA);

  const secondId = second.startTimer('10:00', second.taskA);

  expect(first.getDuration(firstId)).toBe(HOUR_SEC);
  expect(second.listRunningIds()).toEqual([secondId]);
});

test('a later stop from an offline device leaves one entry of 2 hours', () => {
  const { workspace, taskA, startTimer, stopTimer } = createFixture();
  const id = startTimer('05:30', taskA);
  stopTimer('07:30', id);

  stopTimer('09:00', id, { tappedAt: '08:00' });

  expect(workspace.listDocuments('time_entries')).toMatchObject([{ duration_sec: 2 * HOUR_SEC }]);
});

test('an earlier stop wins although it arrives last', () => {
  const { taskA, startTimer, stopTimer, getDuration } = createFixture();
  const id = startTimer('05:30', taskA);
  stopTimer('08:00', id);

  stopTimer('09:00', id, { tappedAt: '07:30' });

  expect(getDuration(id)).toBe(2 * HOUR_SEC);
});

test('a delayed stop does not undo a corrected duration', () => {
  const { project_id, taskA, executeAt, startTimer, stopTimer, getDuration } = createFixture();
  const entry_id = startTimer('05:30', taskA);
  stopTimer('08:00', entry_id);
  executeAt('08:30', 'time_entry.update', { project_id, entry_id, duration_sec: 3 * HOUR_SEC });

  stopTimer('09:00', entry_id, { tappedAt: '07:30' });

  expect(getDuration(entry_id)).toBe(3 * HOUR_SEC);
});

test('a delayed start ends at the next start, which keeps running', () => {
  const { taskA, taskB, startTimer, getDuration, listRunningIds } = createFixture();
  const tabletId = startTimer('10:00', taskB);

  const phoneId = startTimer('11:00', taskA, { tappedAt: '09:00' });

  expect(getDuration(phoneId)).toBe(HOUR_SEC);
  expect(listRunningIds()).toEqual([tabletId]);
});

test('a delayed start shortens the timer that was running at its moment', () => {
  const { taskA, taskB, startTimer, getDuration } = createFixture();
  const earliestId = startTimer('08:00', taskB);
  startTimer('10:00', taskB);

  startTimer('11:00', taskA, { tappedAt: '09:00' });

  expect(getDuration(earliestId)).toBe(HOUR_SEC);
});

test('a start follows the timer that its device knew of, although the device clock is behind', () => {
  const { taskA, taskB, startTimer, listRunningIds } = createFixture();
  const previous_entry_id = startTimer('10:00:00', taskA);

  const id = startTimer('10:00:10', taskB, { tappedAt: '09:59:40', previous_entry_id });

  expect(listRunningIds()).toEqual([id]);
});

test('a stop dated before its start gives a duration of zero', () => {
  const { taskA, startTimer, stopTimer, getDuration, listRunningIds } = createFixture();
  const id = startTimer('10:00', taskA);

  stopTimer('10:30', id, { tappedAt: '06:00' });

  expect(getDuration(id)).toBe(0);
  expect(listRunningIds()).toEqual([]);
});

test('a long timer is flagged and not cut short', () => {
  const { workspace, taskA, startTimer, stopTimer } = createFixture();

  stopTimer('19:00', startTimer('06:00', taskA));

  expect(workspace.listDocuments('time_entries')).toMatchObject([
    { duration_sec: 13 * HOUR_SEC, needs_review: true },
  ]);
});

test('a timer started offline keeps its time up to the deletion of its task', () => {
  const { taskA, executeAt, startTimer, getDuration } = createFixture();
  executeAt('10:00', 'task.delete', taskA);

  const id = startTimer('11:00', taskA, { tappedAt: '09:00' });

  expect(getDuration(id)).toBe(HOUR_SEC);
});

test('a manual entry logged offline before the deletion of its task is kept', () => {
  const { taskA, executeAt, getDuration } = createFixture();
  const entry = createManualFields(taskA);
  executeAt('10:00', 'task.delete', taskA);

  executeAt('11:00', 'time_entry.create', entry, { tappedAt: '09:00' });

  expect(getDuration(entry.entry_id)).toBe(HOUR_SEC);
});

describe('in a project that was archived at 13:00', () => {
  let fixture;

  beforeEach(() => {
    fixture = createFixture();
  });

  function archiveProject() {
    const payload = { project_id: fixture.project_id, archived: true };
    fixture.executeAt('13:00', 'project.set_archived', payload, { userId: 'ana' });
  }

  test.each(['09:00', '14:00'])('a start dated %s is refused', tappedAt => {
    archiveProject();

    expect(() => fixture.startTimer('14:00', fixture.taskA, { tappedAt })).toThrow(
      'This project is archived',
    );
  });

  test('a manual entry dated 09:00 is refused', () => {
    const entry = createManualFields(fixture.taskA);
    archiveProject();

    expect(() =>
      fixture.executeAt('14:00', 'time_entry.create', entry, { tappedAt: '09:00' }),
    ).toThrow('This project is archived');
  });

  test('the stop of a refused start is refused too', () => {
    archiveProject();

    expect(() => fixture.stopTimer('14:00', randomUUID(), { tappedAt: '12:00' })).toThrow(
      'This project is archived',
    );
  });

  test.each([
    ['12:00', 3],
    ['14:00', 4],
  ])(
    'a timer that ran from 09:00 and gets a stop dated %s has %d hours',
    (tappedAt, expectedHours) => {
      const id = fixture.startTimer('09:00', fixture.taskA);
      archiveProject();

      fixture.stopTimer('14:00', id, { tappedAt });

      expect(fixture.getDuration(id)).toBe(expectedHours * HOUR_SEC);
    },
  );

  test('a stop that would shorten a timer that had ended is refused', () => {
    const id = fixture.startTimer('09:00', fixture.taskA);
    fixture.stopTimer('12:00', id);
    archiveProject();

    expect(() => fixture.stopTimer('14:00', id, { tappedAt: '10:00' })).toThrow(
      'This project is archived',
    );
  });

  test('a delayed start in another project does not shorten a timer that had ended', () => {
    const { workspace, taskA, startTimer, stopTimer, getDuration } = fixture;
    const otherTask = workspace.addTask(workspace.addProject());
    const id = startTimer('09:00', taskA);
    stopTimer('12:00', id);
    archiveProject();

    startTimer('14:00', otherTask, { tappedAt: '10:00' });

    expect(getDuration(id)).toBe(3 * HOUR_SEC);
  });
});

test.each([
  ['timer.start', 'Started at 09:05 on 2027-03-10'],
  ['timer.stop', 'Stopped at 09:05 on 2027-03-10'],
])('an unsent %s shows the local time of its tap', (type, expectedText) => {
  expect(COMMANDS[type].getTypedText({}, Date.parse('2027-03-10T09:05'))).toBe(expectedText);
});

test('a start after the deletion of its task is refused', () => {
  const { taskA, executeAt, startTimer } = createFixture();
  executeAt('10:00', 'task.delete', taskA);

  expect(() => startTimer('11:00', taskA)).toThrow('This task was deleted');
});

test('deleting a running entry ends the timer state', () => {
  const { workspace, project_id, taskA, executeAt, startTimer } = createFixture();

  executeAt('10:00', 'time_entry.delete', { project_id, entry_id: startTimer('09:00', taskA) });

  expect(workspace.listDocuments('state')).toMatchObject([{ ended_at: parseTime('10:00') }]);
});

test("a member cannot stop another user's timer", () => {
  const { taskA, startTimer, stopTimer } = createFixture();
  const id = startTimer('09:00', taskA, { userId: 'ana' });

  expect(() => stopTimer('10:00', id)).toThrow('Only its owner or an admin');
});

test.each([
  ['task.delete', ({ taskA }) => taskA],
  ['project.set_archived', ({ project_id }) => ({ project_id, archived: true })],
  ['project.delete', ({ project_id }) => ({ project_id })],
  ['member.remove', () => ({ user_id: 'jo' })],
  ['member.set_role', () => ({ user_id: 'jo', role: 'viewer' })],
  ['workspace.delete', () => ({})],
  ['timer.stop', ({ project_id }, entry_id) => ({ project_id, entry_id })],
])("an admin's %s stops the member's timer", (type, createPayload) => {
  const fixture = createFixture();
  const id = fixture.startTimer('09:00', fixture.taskA);

  fixture.executeAt('10:00', type, createPayload(fixture, id), { userId: 'ana' });

  expect(fixture.getDuration(id)).toBe(HOUR_SEC);
  expect(fixture.workspace.listDocuments('state')).toMatchObject([
    { ended_at: parseTime('10:00') },
  ]);
});

test('deleting a task leaves the timers of other tasks running', () => {
  const { taskA, taskB, executeAt, startTimer, listRunningIds } = createFixture();
  const id = startTimer('09:00', taskA);

  executeAt('10:00', 'task.delete', taskB);

  expect(listRunningIds()).toEqual([id]);
});

test('taps that arrive in any order give timers that neither overlap nor run backward', () => {
  const tapArbitrary = fc.record({
    minute: fc.nat(9),
    stoppedIndex: fc.option(fc.nat(), { freq: 2 }),
  });
  const property = fc.property(fc.array(tapArbitrary, { maxLength: 12 }), taps => {
    const { workspace, taskA, startTimer, stopTimer } = createFixture();
    const ids = [startTimer('09:00', taskA)];
    for (const { minute, stoppedIndex } of taps) {
      const options = { tappedAt: `09:0${minute}` };
      if (stoppedIndex === null) ids.push(startTimer('11:00', taskA, options));
      else stopTimer('11:00', ids[stoppedIndex % ids.length], options);
    }

    const intervals = workspace
      .listDocuments('time_entries')
      .map(entry => [entry.started_at, entry.ended_at ?? workspace.now]);
    const bounds = sortBy(intervals, [0, 1]).flat();
    expect(bounds).toEqual([...bounds].sort((a, b) => a - b));
  });
  fc.assert(property, { seed: 8, numRuns: 60 });
});

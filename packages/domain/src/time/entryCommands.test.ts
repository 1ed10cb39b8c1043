import { randomUUID } from 'node:crypto';
import { MemoryWorkspace } from '../../../../dev/data/MemoryWorkspace';

const HOUR_SEC = 3600;

/** Logs `hours` as the member `jo`. `ana` is an admin, `rui` a member and `vera` a viewer. */
function createFixture(hours = 1) {
  const workspace = new MemoryWorkspace(Date.parse('2027-03-10T12:00Z'));
  workspace.addMember('jo', 'member');
  workspace.addMember('rui', 'member');
  workspace.addMember('vera', 'viewer');
  const task = workspace.addTask(workspace.addProject());
  const reference = { project_id: task.project_id, entry_id: randomUUID() };
  const executeAs = (userId, type, fields = {}) =>
    workspace.execute(type, { ...reference, ...fields }, { userId });
  executeAs('jo', 'time_entry.create', {
    ...task,
    day: '2027-03-09',
    duration_sec: hours * HOUR_SEC,
    note: '',
    billable: true,
  });
  return { workspace, task, executeAs, getEntry: () => workspace.listDocuments('time_entries')[0] };
}

test.each(['jo', 'ana'])('%s can edit the entry', userId => {
  const { executeAs, getEntry } = createFixture();

  executeAs(userId, 'time_entry.update', { note: 'Edited', billable: false });

  expect(getEntry()).toMatchObject({ user_id: 'jo', note: 'Edited', billable: false });
});

test.each(['jo', 'ana'])('%s can delete the entry', userId => {
  const { executeAs, getEntry } = createFixture();

  executeAs(userId, 'time_entry.delete');

  expect(getEntry()).toBeUndefined();
});

test.each([
  ['rui', 'time_entry.update', 'Only its owner or an admin'],
  ['rui', 'time_entry.delete', 'Only its owner or an admin'],
  ['vera', 'time_entry.update', 'Viewers cannot make changes'],
  ['jo', 'time_entry.accept', 'Only admins'],
])('%s is refused %s', (userId, type, expectedMessage) => {
  expect(() => createFixture().executeAs(userId, type)).toThrow(expectedMessage);
});

test.each([
  [0, 'at least 1 minute'],
  [25, 'at most 24 hours'],
])('an entry of %d hours is refused', (hours, expectedMessage) => {
  expect(() => createFixture(hours)).toThrow(expectedMessage);
});

test('an edit keeps duration_sec equal to ended_at minus started_at', () => {
  const { executeAs, getEntry } = createFixture();

  executeAs('jo', 'time_entry.update', { day: '2027-02-01', duration_sec: 2 * HOUR_SEC });

  expect(getEntry().ended_at - getEntry().started_at).toBe(2 * HOUR_SEC * 1000);
});

test('the entry of a deleted task can be edited', () => {
  const { workspace, task, executeAs, getEntry } = createFixture();
  workspace.execute('task.delete', task);

  executeAs('jo', 'time_entry.update', { note: 'Edited' });

  expect(getEntry().note).toBe('Edited');
});

test('the entry of an archived project is read-only', () => {
  const { workspace, task, executeAs } = createFixture();
  workspace.execute('project.set_archived', { project_id: task.project_id, archived: true });

  expect(() => executeAs('ana', 'time_entry.delete')).toThrow('This project is archived');
});

test.each([
  [12, false],
  [12.5, true],
])('an entry of %d hours has needs_review %s', (hours, expectedFlag) => {
  expect(createFixture(hours).getEntry().needs_review).toBe(expectedFlag);
});

test('correcting the duration clears the flag', () => {
  const { executeAs, getEntry } = createFixture(14);

  executeAs('jo', 'time_entry.update', { duration_sec: 4 * HOUR_SEC });

  expect(getEntry().needs_review).toBe(false);
});

test("an admin's acceptance survives a change of the day", () => {
  const { executeAs, getEntry } = createFixture(14);
  executeAs('ana', 'time_entry.accept');

  executeAs('jo', 'time_entry.update', { day: '2027-03-08' });

  expect(getEntry().needs_review).toBe(false);
});

test('lengthening an accepted entry flags it again', () => {
  const { executeAs, getEntry } = createFixture(14);
  executeAs('ana', 'time_entry.accept');

  executeAs('jo', 'time_entry.update', { duration_sec: 20 * HOUR_SEC });

  expect(getEntry().needs_review).toBe(true);
});

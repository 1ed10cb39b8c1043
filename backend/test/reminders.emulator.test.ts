import type { Task } from '@tidelane/domain/model/task';
import { getTaskReference } from '@tidelane/domain/tasks/requireTask';
import { range } from 'es-toolkit';
import { fetchNotifications } from '../../dev/data/notifications';
import { database } from '../../dev/data/server';
import type { TestAccount } from '../../dev/data/testAccount';
import {
  createTestWorkspace,
  type TestTask,
  type TestWorkspace,
} from '../../dev/data/testWorkspace';
import { sendDueReminders } from '../src/notifications/sendDueReminders';

// The job covers every workspace, so these tests use a year in which no other test has deadlines.
const DUE_DATE = '2011-05-10';
const REMINDER_TIME_UTC = '2011-05-09T09:00Z';

let workspace: TestWorkspace;

beforeEach(async () => {
  workspace = await createTestWorkspace();
});

async function addDueTask(fields: Partial<TestTask> = {}) {
  const defaults = { title: 'Brief', due_date: DUE_DATE, assignee_ids: [workspace.admin.id] };
  return (await workspace.addTasks([{ ...defaults, ...fields }]))[0]!;
}

function updateTask(task: Task, fields: Partial<Task>) {
  return workspace.seed(({ transaction }) => transaction.update('tasks', task, fields));
}

function runJobAt(isoTime: string) {
  return sendDueReminders(Date.parse(isoTime));
}

async function fetchRemindedDates(account: TestAccount = workspace.admin) {
  return (await fetchNotifications(account)).map(({ payload }) => payload.due_date);
}

test('a run that is an hour late, then another, send one reminder', async () => {
  await addDueTask();
  await runJobAt('2011-05-09T10:00Z');
  await runJobAt('2011-05-09T10:15Z');
  expect(await fetchNotifications(workspace.admin)).toMatchObject([
    { type: 'due_soon', payload: { due_date: DUE_DATE, task_count: 1 } },
  ]);
});

test('a task that is deleted after the job has read it sends no reminder', async () => {
  const task = await addDueTask({ due_date: '2011-09-10' });
  jest.spyOn(database, 'runTransaction').mockImplementationOnce(async update => {
    await workspace.admin.execute(workspace.id, 'task.delete', getTaskReference(task));
    return database.runTransaction(update);
  });
  await runJobAt('2011-09-09T09:00Z');
  expect(await fetchRemindedDates()).toEqual([]);
});

test('a new deadline gives a new reminder', async () => {
  const task = await addDueTask();
  await runJobAt(REMINDER_TIME_UTC);
  await updateTask(task, { due_date: '2011-05-11' });
  await runJobAt('2011-05-10T09:00Z');
  expect(await fetchRemindedDates()).toEqual([DUE_DATE, '2011-05-11']);
});

test('assignees in Auckland and Los Angeles each get theirs at 09:00', async () => {
  const assignees = [
    await workspace.addMember('member', { timeZone: 'Pacific/Auckland' }),
    await workspace.addMember('member', { timeZone: 'America/Los_Angeles' }),
  ];
  await addDueTask({ assignee_ids: assignees.map(({ id }) => id) });
  async function countRemindersAt(isoTime: string) {
    await runJobAt(isoTime);
    return (await Promise.all(assignees.map(fetchNotifications))).map(({ length }) => length);
  }

  expect(await countRemindersAt('2011-05-09T08:59+12:00')).toEqual([0, 0]);
  expect(await countRemindersAt('2011-05-09T09:00+12:00')).toEqual([1, 0]);
  expect(await countRemindersAt('2011-05-09T08:59-07:00')).toEqual([1, 0]);
  expect(await countRemindersAt('2011-05-09T09:00-07:00')).toEqual([1, 1]);
});

test('an unassigned task reminds an admin whose only teammate is a viewer', async () => {
  await workspace.addMember('viewer');
  await addDueTask({ assignee_ids: [] });
  await runJobAt(REMINDER_TIME_UTC);
  expect(await fetchRemindedDates()).toEqual([DUE_DATE]);
});

test('an unassigned task does not remind an admin who works with a member', async () => {
  await workspace.addMember('member');
  await addDueTask({ assignee_ids: [] });
  await runJobAt(REMINDER_TIME_UTC);
  expect(await fetchRemindedDates()).toEqual([]);
});

test('a done task gets no reminder', async () => {
  await addDueTask({ column: 'Done' });
  await runJobAt(REMINDER_TIME_UTC);
  expect(await fetchRemindedDates()).toEqual([]);
});

test('an archived task gets no reminder', async () => {
  await updateTask(await addDueTask(), { archived: true });
  await runJobAt(REMINDER_TIME_UTC);
  expect(await fetchRemindedDates()).toEqual([]);
});

test('a task of an archived project gets no reminder', async () => {
  await addDueTask();
  const projectPath = `workspaces/${workspace.id}/projects/${workspace.project.id}`;
  await database.doc(projectPath).update({ archived: true });
  await runJobAt(REMINDER_TIME_UTC);
  expect(await fetchRemindedDates()).toEqual([]);
});

test('the job continues past its first page', async () => {
  const task = { title: 'Post', due_date: '2011-08-10', assignee_ids: [workspace.admin.id] };
  await workspace.addTasks(range(101).map(position => ({ ...task, position })));
  await runJobAt('2011-08-09T09:00Z');
  expect(await fetchRemindedDates()).toHaveLength(101);
});

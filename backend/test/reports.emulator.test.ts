import { DELETE_ACCOUNT_CALLABLE } from '@tidelane/domain/account/deletionPlan';
import { addDays, getLocalDay } from '@tidelane/domain/days';
import { requireProject } from '@tidelane/domain/projects/requireProject';
import { EMPTY_REPORT_FILTER } from '@tidelane/domain/reports/reportFilter';
import { createReportRequest, REPORT_CALLABLE } from '@tidelane/domain/reports/reportProtocol';
import { getTaskReference } from '@tidelane/domain/tasks/requireTask';
import { roundHours } from '@tidelane/domain/time/durations';
import { createTestAccount } from '../../dev/data/testAccount';
import { createTestWorkspace } from '../../dev/data/testWorkspace';
import { addRunningTimer, addTimeEntries } from '../../dev/data/timeEntries';
import { pollUntil } from '../../dev/process/pollUntil';

const HOUR_MS = 3_600_000;
const TODAY = getLocalDay(Date.now());
const RANGE = { from: addDays(TODAY, -1), to: addDays(TODAY, 1) };

/** A member has logged two hours today on one task. */
async function createFixture() {
  const workspace = await createTestWorkspace();
  const member = await workspace.addMember('member');
  const [task] = await workspace.addTasks([{ title: 'Design' }]);
  const [entryId] = await addTimeEntries(workspace, [
    { task, user: member, day: TODAY, minutes: 120 },
  ]);
  const fetchReport = (account = workspace.admin, range = RANGE) =>
    account.callFunction(
      REPORT_CALLABLE,
      createReportRequest(workspace.id, { range, filter: EMPTY_REPORT_FILTER }, TODAY),
    );
  return { workspace, member, task, entryId, fetchReport };
}

test('a viewer reads the report', async () => {
  const { workspace, task, fetchReport } = await createFixture();
  await addTimeEntries(workspace, [
    { task, day: TODAY, minutes: 30, billable: false },
    { task, day: addDays(RANGE.from, -1), minutes: 10 },
  ]);
  await workspace.addTasks([
    { title: 'Late', due_date: addDays(TODAY, -1) },
    { title: 'Finished', column: 'Done' },
  ]);

  expect(await fetchReport(await workspace.addMember('viewer'))).toMatchObject({
    time: { total_sec: 9000, billable_sec: 7200 },
    previous_time: { total_sec: 600 },
    time_by_client: [{ key: 'Harbor Coffee', total_sec: 9000 }],
    completed_count: 1,
    overdue_count: 1,
  });
});

test('a user who is not a member is refused', async () => {
  const { fetchReport } = await createFixture();

  await expect(fetchReport(await createTestAccount())).rejects.toMatchObject({ code: 'forbidden' });
});

test('a range above the limit is refused', async () => {
  const { workspace, fetchReport } = await createFixture();

  await expect(
    fetchReport(workspace.admin, { from: '2020-01-01', to: '2022-01-01' }),
  ).rejects.toThrow('at most 366 days');
});

test('an entry moved to another day leaves the report', async () => {
  const { workspace, member, task, entryId, fetchReport } = await createFixture();

  await member.execute(workspace.id, 'time_entry.update', {
    project_id: task.project_id,
    entry_id: entryId,
    day: addDays(RANGE.to, 1),
  });

  expect((await fetchReport()).time.total_sec).toBe(0);
});

test('an archived task that was completed in the range counts', async () => {
  const { workspace, fetchReport } = await createFixture();
  const [task] = await workspace.addTasks([{ title: 'Finished', column: 'Done' }]);

  await workspace.admin.execute(workspace.id, 'task.set_archived', {
    ...getTaskReference(task),
    archived: true,
  });

  expect((await fetchReport()).completed_count).toBe(1);
});

test('a deleted project is left out before its purge', async () => {
  const { workspace, fetchReport } = await createFixture();

  await workspace.seed(context =>
    context.transaction.update('projects', requireProject(context, workspace.project.id), {
      deleted: true,
    }),
  );

  expect((await fetchReport()).time.total_sec).toBe(0);
});

test.each([
  ['task.delete', ({ task }) => getTaskReference(task)],
  ['member.remove', ({ member }) => ({ user_id: member.id })],
  ['project.set_archived', ({ task }) => ({ project_id: task.project_id, archived: true })],
])(
  '%s stops the timer concerned and takes no hours out of the report',
  async (type, createPayload) => {
    const fixture = await createFixture();
    const { workspace, member, task, fetchReport } = fixture;
    await addRunningTimer(workspace, member, task, Date.now() - HOUR_MS);

    await workspace.admin.execute(workspace.id, type, createPayload(fixture));
    await workspace.waitForJobs();

    expect(roundHours((await fetchReport()).time.total_sec)).toBe(3);
  },
);

test('deleting an account stops its timer and takes no hours out of the report', async () => {
  const { workspace, member, task, fetchReport } = await createFixture();
  await addRunningTimer(workspace, member, task, Date.now() - HOUR_MS);

  await member.callFunction(DELETE_ACCOUNT_CALLABLE, {});
  await pollUntil(async () => (await workspace.fetchAll('members')).length === 1);

  expect(roundHours((await fetchReport()).time.total_sec)).toBe(3);
});

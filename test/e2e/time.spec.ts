import { addDays, getLocalDay } from '@tidelane/domain/days';
import { sortBy } from 'es-toolkit';
import { createTestWorkspace } from '../../dev/data/testWorkspace';
import { addRunningTimer, addTimeEntries } from '../../dev/data/timeEntries';
import { chooseOption, getCard } from './support/board';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getButtonByPrefix,
  getField,
  getVisibleText,
  openBoard,
  openTab,
  openWorkspace,
  signIn,
} from './support/navigation';
import { closeTask, openSection, openTask } from './support/taskDetail';
import { getRunningTimer, getSheet, getTimerTabButton } from './support/time';

const HOUR_MS = 3_600_000;

async function createFixture() {
  const workspace = await createTestWorkspace();
  const [taskA, taskB] = await workspace.addTasks([
    { title: 'Task A', assignee_ids: [workspace.admin.id] },
    { title: 'Task B' },
  ]);
  const fetchEntries = async () => sortBy(await workspace.fetchAll('time_entries'), ['started_at']);
  return { workspace, taskA, taskB, fetchEntries, today: getLocalDay(Date.now()) };
}

async function openTimePanel(page, workspace, account = workspace.admin) {
  await openBoard(page, workspace, account);
  await openTask(page, 'Task A');
  await openSection(page, 'Time');
}

test.describe('time tracking', { tag: '@time' }, () => {
  test("acceptance 7: starting a timer on task B closes task A's entry", async ({ page }) => {
    const { workspace, taskA, taskB, fetchEntries } = await createFixture();
    await openTimePanel(page, workspace);
    await getButton(page, 'Start').click();
    await expect(getRunningTimer(page).getByRole('timer')).not.toHaveText('0:00:00');
    await closeTask(page);

    await openTask(page, 'Task B');
    await getButton(page, 'Start timer').click();
    await closeTask(page);

    await expect(getRunningTimer(page)).toContainText('Task B');
    await expect(getCard(page, 'Task B').getByLabel('Timer running')).toBeVisible();
    await expect(getCard(page, 'Task A').getByLabel('Timer running')).toBeHidden();
    await expect.poll(fetchEntries).toMatchObject([
      { task_id: taskA.id, ended_at: expect.any(Number) },
      { task_id: taskB.id, ended_at: null },
    ]);
    expect((await fetchEntries())[0].duration_sec).toBeGreaterThan(0);
  });

  test('the form shows how it understood a duration, and saves the entry', async ({ page }) => {
    const { workspace, fetchEntries } = await createFixture();
    await openTimePanel(page, workspace);
    await getButton(page, 'Add time').click();

    await getField(page, 'Duration').fill('25h');
    await getButton(page, 'Save').click();
    await expect(getSheet(page, 'Add time')).toContainText('The duration can be at most 24 hours');
    await getField(page, 'Duration').fill('1,5');
    await expect(getSheet(page, 'Add time')).toContainText('Understood as 1h 30m');
    await getButtonByPrefix(page, 'Date: ').click();
    await page.getByLabel('Pick a date').fill('2026-05-04');
    await getField(page, 'Note').fill('Client call');
    await page.getByRole('switch', { name: 'Billable' }).click();
    await getButton(page, 'Save').click();

    await expect(page.getByRole('list', { name: 'Totals per person' })).toContainText(
      'Ana Lima1h 30m',
    );
    await expect
      .poll(fetchEntries)
      .toMatchObject([
        { day: '2026-05-04', duration_sec: 5400, note: 'Client call', billable: false },
      ]);
  });

  test("a member edits and deletes their own entry, but not another's", async ({ page }) => {
    const { workspace, taskA, fetchEntries, today } = await createFixture();
    const member = await workspace.addMember('member', { name: 'Jo Silva' });
    await addTimeEntries(workspace, [
      { task: taskA, day: addDays(today, -1), minutes: 60 },
      { task: taskA, day: today, minutes: 20.5, user: member },
    ]);
    await openTimePanel(page, workspace, member);
    const entryButtons = page.getByRole('group', { name: 'Entries' }).getByRole('button');
    await expect(entryButtons).toHaveText([/Jo Silva/]);

    await entryButtons.click();
    await getField(page, 'Note').fill('Edited');
    await getButton(page, 'Save').click();
    await expect.poll(fetchEntries).toMatchObject([{}, { note: 'Edited', duration_sec: 1230 }]);
    await entryButtons.click();
    await getButton(page, 'Delete').click();
    await getButton(page, 'Delete entry').click();

    await expect.poll(fetchEntries).toMatchObject([{ user_id: workspace.admin.id }]);
  });

  test('My time restarts a recent task, switches to another and stops, offline', async ({
    page,
    context,
  }) => {
    const { workspace, taskA, taskB, fetchEntries, today } = await createFixture();
    await addTimeEntries(workspace, [{ task: taskA, day: today, minutes: 135 }]);
    await openWorkspace(page, workspace);
    await getTimerTabButton(page).click();
    await expect(getSheet(page, 'My time')).toContainText('This week: 2h 15m');
    await expect(getButton(page, 'Start timer for Task A')).toBeVisible();
    await context.setOffline(true);

    await getButton(page, 'Start timer for Task A').click();
    await expect(getRunningTimer(page)).toContainText('Task A');
    await getButton(page, 'Switch task').click();
    await page.getByRole('searchbox').fill('task b');
    await getButtonByPrefix(page, 'Task B').click();
    await expect(getRunningTimer(page)).toContainText('Task B');
    await getButton(page, 'Stop').click();
    await context.setOffline(false);

    await expect(getSheet(page, 'My time')).toContainText('No timer is running');
    await expect
      .poll(fetchEntries)
      .toContainEqual(expect.objectContaining({ task_id: taskB.id, ended_at: expect.any(Number) }));
  });

  test('a timer started in My work survives a restart and shows in Team', async ({ page }) => {
    const { workspace, taskA, fetchEntries, today } = await createFixture();
    await addTimeEntries(workspace, [{ task: taskA, day: today, minutes: 90 }]);
    await openWorkspace(page, workspace);
    await openTab(page, 'My work');
    await getButton(page, 'Start timer for Task A').click();
    await expect.poll(fetchEntries).toHaveLength(2);

    await page.reload();

    await expect(getTimerTabButton(page)).toHaveText(/^0:0\d$/);
    await openTab(page, 'Team');
    await expect(getVisibleText(page, '1.5 h this week')).toBeVisible();
    await expect(page.getByRole('img', { name: /^Timer running/ })).toBeVisible();
  });

  test('a timer from another device can be stopped while no workspace is open', async ({
    page,
  }) => {
    const { workspace, taskA, fetchEntries } = await createFixture();
    await addRunningTimer(workspace, workspace.admin, taskA, Date.now() - HOUR_MS);
    await signIn(page, workspace.admin);
    await expect(getRunningTimer(page)).toContainText('Timer in Northlight Studio');

    await getButton(page, 'Stop the running timer').click();

    await expect(getRunningTimer(page)).toBeHidden();
    await expect.poll(fetchEntries).toMatchObject([{ ended_at: expect.any(Number) }]);
  });

  test('a timer left running overnight is corrected right after it stops', async ({ page }) => {
    const { workspace, taskA, fetchEntries } = await createFixture();
    await addRunningTimer(workspace, workspace.admin, taskA, Date.now() - 16 * HOUR_MS);
    await openBoard(page, workspace);
    await page.getByRole('img', { name: /^Timer running/ }).waitFor();
    await getButton(page, 'Stop the running timer').click();

    await getButton(page, 'Correct').click();
    await getButton(page, '2h').click();
    await getButton(page, 'Save').click();

    await expect.poll(fetchEntries).toMatchObject([{ duration_sec: 7200 }]);
  });

  test('deleting a project states its logged time', async ({ page }) => {
    const { workspace, taskA, today } = await createFixture();
    await addTimeEntries(workspace, [
      { task: taskA, day: today, minutes: 75 },
      { task: taskA, day: '2025-01-01', minutes: 60 },
    ]);
    await openWorkspace(page, workspace);

    await chooseOption(page, workspace.project.name, 'Delete project');

    await expect(getVisibleText(page, '2h 15m of logged time')).toBeVisible();
  });
});

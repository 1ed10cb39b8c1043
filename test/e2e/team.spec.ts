import type { Page } from '@playwright/test';
import { addDays, getLocalDay } from '@tidelane/domain/days';
import { createTestWorkspace, type TestWorkspace } from '../../dev/data/testWorkspace';
import { getCard } from './support/board';
import { expect, test } from './support/fixtures';
import {
  chooseMenuItem,
  getButton,
  getButtonByPrefix,
  getVisibleText,
  openBoard,
  openTab,
  openWorkspace,
} from './support/navigation';
import { chooseTaskAction } from './support/taskDetail';

/** No task is dated within a day of a group's boundary, so that midnight changes no count. */
async function createTeam() {
  const workspace = await createTestWorkspace();
  const ana = workspace.admin;
  const jo = await workspace.addMember('member', { name: 'Jo Silva' });
  const rui = await workspace.addMember('member', { name: 'Rui Matos' });
  const today = getLocalDay(Date.now());
  await workspace.addTasks([
    {
      title: 'Emails',
      column: 'In Progress',
      assignee_ids: [ana.id, jo.id],
      due_date: addDays(today, -3),
    },
    { title: 'Posters', assignee_ids: [jo.id], due_date: addDays(today, 3) },
    { title: 'Creators' },
  ]);
  await workspace.addTasks(
    [
      {
        title: 'Sitemap',
        assignee_ids: [ana.id],
        start_date: addDays(today, 20),
        due_date: addDays(today, 22),
      },
    ],
    await workspace.addProject({ name: 'Website', client_name: 'Fern Dental' }),
  );
  return { workspace, ana, jo, rui };
}

function pollTask(workspace: TestWorkspace, title: string) {
  return expect.poll(async () =>
    (await workspace.fetchAll('tasks')).find(task => task.title === title),
  );
}

const getHeading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const getCheckbox = (page: Page, name: string) => page.getByRole('checkbox', { name });
const chooseRadio = (page: Page, name: string) => page.getByRole('radio', { name }).click();

test.describe('who is doing what', { tag: '@people' }, () => {
  test("the picker opens from a card's avatars, with open counts and search", async ({ page }) => {
    const { workspace, ana, rui } = await createTeam();
    await openBoard(page, workspace);

    await getButton(getCard(page, 'Posters'), 'Change assignees').click();
    await expect(getCheckbox(page, 'Jo Silva')).toContainText('2 open');
    await getCheckbox(page, 'Jo Silva').click();
    await getCheckbox(page, 'Assign to me').click();
    await page.getByRole('searchbox').fill('mat');
    await expect(page.getByRole('checkbox')).toHaveCount(1);
    await getCheckbox(page, 'Rui Matos').click();

    await pollTask(workspace, 'Posters').toMatchObject({ assignee_ids: [ana.id, rui.id] });
  });

  test('My work completes a task from its row, with Undo', async ({ page }) => {
    const { workspace } = await createTeam();
    await openWorkspace(page, workspace);
    await openTab(page, 'My work');
    await page.getByRole('tab', { name: 'By project' }).click();

    await getCheckbox(page, 'Complete Emails').click();
    await expect(getHeading(page, 'Spring launch')).toBeHidden();
    await getButton(page, 'Undo').click();
    await expect(getButton(page, 'Emails, Medium priority, In Progress')).toBeVisible();

    await getCheckbox(page, 'Complete Sitemap').click();
    await pollTask(workspace, 'Sitemap').toMatchObject({ completed_at: expect.any(Number) });
    await pollTask(workspace, 'Emails').toMatchObject({ completed_at: null });
  });

  test('a task opened from My work leads to its board', async ({ page }) => {
    const { workspace } = await createTeam();
    await openWorkspace(page, workspace);
    await openTab(page, 'My work');
    await getButtonByPrefix(page, 'Emails').click();

    await chooseTaskAction(page, 'Open board');

    await expect(getCard(page, 'Posters')).toBeVisible();
  });

  test('My work reschedules a task to before its start, with Undo', async ({ page }) => {
    const { workspace } = await createTeam();
    await openWorkspace(page, workspace);
    await openTab(page, 'My work');

    await getButtonByPrefix(page, 'Reschedule Sitemap').click();
    await chooseMenuItem(page, 'Tomorrow');
    await expect(getVisibleText(page, 'The start moved to ')).toBeVisible();
    await expect(getHeading(page, 'Later')).toBeHidden();

    await getButton(page, 'Undo').click();
    await expect(getHeading(page, 'Later')).toBeVisible();
  });

  test('a task is rescheduled from the Overdue list', async ({ page }) => {
    const { workspace } = await createTeam();
    await openWorkspace(page, workspace);
    await getButtonByPrefix(page, 'Overdue').click();

    await getButton(page, 'Change the deadline of Emails').click();
    await chooseMenuItem(page, 'Tomorrow');

    await expect(getHeading(page, 'Nothing is overdue')).toBeVisible();
  });

  test('an offline viewer sees a shared task under both people and once in the totals', async ({
    page,
    context,
  }) => {
    const { workspace } = await createTeam();
    await openWorkspace(page, workspace, await workspace.addMember('viewer'));
    await openTab(page, 'Team');
    await expect(getVisibleText(page, '4 open in all · 1 overdue')).toBeVisible();
    await context.setOffline(true);

    await getButton(page, 'All projects').click();
    await chooseRadio(page, 'Harbor Coffee');

    await expect(getVisibleText(page, '3 open in all · 1 overdue')).toBeVisible();
    await expect(getButtonByPrefix(page, 'Ana Lima')).toContainText(/1 open.*1 overdue.*Emails/);
    await expect(getButtonByPrefix(page, 'Jo Silva')).toContainText(/2 open.*1 overdue.*Emails/);
  });

  test("handing over all of a person's tasks keeps their other assignees", async ({ page }) => {
    const { workspace, ana, rui } = await createTeam();
    await openWorkspace(page, workspace);
    await openTab(page, 'Team');
    await getButtonByPrefix(page, 'Jo Silva').click();

    await getButton(page, 'Hand over all').click();
    await chooseRadio(page, 'Rui Matos');

    await expect(getHeading(page, 'No open tasks')).toBeVisible();
    await pollTask(workspace, 'Emails').toMatchObject({ assignee_ids: [ana.id, rui.id] });
    await pollTask(workspace, 'Posters').toMatchObject({ assignee_ids: [rui.id] });
  });

  test('handing over a selection leaves the other tasks', async ({ page }) => {
    const { workspace, ana, jo } = await createTeam();
    await openWorkspace(page, workspace);
    await openTab(page, 'Team');
    await getButtonByPrefix(page, 'Ana Lima').click();

    await getCheckbox(page, 'Select Sitemap').click();
    await getButton(page, 'Hand over 1 task').click();
    await chooseRadio(page, 'Nobody');

    await pollTask(workspace, 'Sitemap').toMatchObject({ assignee_ids: [] });
    await pollTask(workspace, 'Emails').toMatchObject({ assignee_ids: [ana.id, jo.id] });
  });

  test("Team counts a freelancer's unassigned task as their own", async ({ page }) => {
    const workspace = await createTestWorkspace();
    await workspace.addTasks([{ title: 'Send the invoice' }]);
    await openWorkspace(page, workspace);

    await openTab(page, 'Team');

    await expect(getButtonByPrefix(page, 'Ana Lima')).toContainText('1 open');
  });

  test('a Workload cell opens its tasks, and a hand-over moves the count', async ({ page }) => {
    const { workspace } = await createTeam();
    await openWorkspace(page, workspace);
    await openTab(page, 'Team');
    await page.getByRole('tab', { name: 'Workload' }).click();
    const getDayCell = (name: string) =>
      page.getByRole('button', { name: new RegExp(`^${name}, \\w+day.*: 1 task$`) });

    await getDayCell('Jo Silva').click();
    await getButton(page, 'Hand over Posters').click();
    await chooseRadio(page, 'Rui Matos');

    await expect(getDayCell('Rui Matos')).toBeVisible();
    await expect(getDayCell('Jo Silva')).toBeHidden();
  });
});

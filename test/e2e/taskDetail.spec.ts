import type { Page } from '@playwright/test';
import { getEditBase } from '@tidelane/domain/taskEdits/editBase';
import type { TaskChanges } from '@tidelane/domain/taskEdits/editTask';
import { getTaskReference } from '@tidelane/domain/tasks/requireTask';
import { createTestWorkspace, type TestTask } from '../../dev/data/testWorkspace';
import { expectCardTitles, getCard } from './support/board';
import { expect, test } from './support/fixtures';
import {
  chooseMenuItem,
  getButton,
  getField,
  getVisibleText,
  goBack,
  openBoard,
  openProject,
} from './support/navigation';
import {
  chooseFieldOption,
  chooseTaskAction,
  closeTask,
  deleteOpenTask,
  expectOpenTask,
  getFieldCard,
  getFieldRow,
  openArchive,
  openSection,
  openTask,
  pickTaskDate,
} from './support/taskDetail';

/** Opens the task "Brief" as the member Jo Silva. The admin acts as the other user. */
async function openNewTask(page: Page, fields: Partial<TestTask> = {}) {
  const workspace = await createTestWorkspace();
  const task = (await workspace.addTasks([{ title: 'Brief', ...fields }]))[0]!;
  await openBoard(page, workspace, await workspace.addMember('member', { name: 'Jo Silva' }));
  await openTask(page, 'Brief');
  const fetchTask = async () => (await workspace.fetchTask(task))!;
  const editAsAdmin = async (changes: TaskChanges) =>
    workspace.admin.execute(workspace.id, 'task.update', {
      ...getEditBase(await fetchTask()),
      changes,
    });
  return { workspace, task, fetchTask, editAsAdmin };
}

test.describe('Task fields', { tag: '@fields' }, () => {
  test('acceptance 5: a deadline before the start is blocked with a date error', async ({
    page,
  }) => {
    const { fetchTask } = await openNewTask(page, { start_date: '2027-05-10' });
    await pickTaskDate(page, 'Deadline', '2027-05-09');
    await expect(page.getByRole('alert')).toHaveText(
      'The deadline must be on or after the start date',
    );
    await page.keyboard.press('Escape');
    await expect(getFieldRow(page, 'Deadline')).toHaveText('No deadline');
    expect(await fetchTask()).toMatchObject({ due_date: null, version: 1 });
  });

  test('five quick edits save on their own and are listed in Activity', async ({ page }) => {
    await openNewTask(page, { start_date: '2020-05-10' });
    await getField(page, 'Title').fill('Final brief');
    await chooseFieldOption(page, 'Priority', 'High');
    await chooseFieldOption(page, 'Priority', 'Urgent');
    await pickTaskDate(page, 'Deadline', '2020-07-10');
    await getFieldRow(page, 'Start').click();
    await chooseMenuItem(page, 'Clear');
    await openSection(page, 'Activity');
    await expect(page.getByRole('list', { name: 'Activity' }).getByRole('listitem')).toContainText([
      'Jo Silva removed the start (10 May 2020)',
      'Jo Silva set the deadline to 10 Jul 2020',
      'Jo Silva changed the priority from High to Urgent',
      'Jo Silva changed the priority from Medium to High',
      /Jo Silva changed the title.*Brief.*Final brief/,
      'Ana Lima created this task',
    ]);
  });

  test('a deadline of 10 July picked in Berlin is 10 July in São Paulo and Auckland', async ({
    openDevice,
  }) => {
    const berlinPage = await openDevice({ timezoneId: 'Europe/Berlin' });
    const { workspace, fetchTask } = await openNewTask(berlinPage);
    await pickTaskDate(berlinPage, 'Deadline', '2099-07-10');
    await expect.poll(fetchTask).toMatchObject({ due_date: '2099-07-10' });
    for (const timezoneId of ['America/Sao_Paulo', 'Pacific/Auckland']) {
      const page = await openDevice({ timezoneId });
      await openBoard(page, workspace);
      await expect(getCard(page, 'Brief')).toContainText('10 Jul 2099');
    }
  });

  test('a task due today is not overdue at 23:30 local time, and is at 00:00', async ({
    openDevice,
  }) => {
    const page = await openDevice({ timezoneId: 'America/Sao_Paulo' });
    await page.clock.install({ time: '2026-07-10T23:30:00-03:00' });
    await openNewTask(page, { due_date: '2026-07-10' });
    await closeTask(page);
    await expect(getCard(page, 'Brief').getByLabel('Due Today', { exact: true })).toBeVisible();
    await page.clock.fastForward('30:00');
    await expect(getCard(page, 'Brief').getByLabel('Overdue, due 10 Jul')).toHaveCSS(
      'color',
      'rgb(185, 28, 28)',
    );
  });

  test('emoji, right-to-left text and markup stay as typed', async ({ page }) => {
    const text = '👩🏽‍💻 <b>Ação</b> مرحبا שלום &amp;';
    const { fetchTask } = await openNewTask(page);
    await getButton(page, 'Add a description').click();
    await getField(page, 'Description').fill(`${text}\nexample.com/brief`);
    await getField(page, 'Title').fill(text);
    await expect(page.getByRole('link', { name: 'example.com/brief' })).toBeVisible();
    await closeTask(page);
    await expect(getCard(page, text)).toContainText(text);
    await expect
      .poll(fetchTask)
      .toMatchObject({ title: text, description: `${text}\nexample.com/brief` });
  });

  test('a viewer reads the fields and has no control that changes them', async ({ page }) => {
    const workspace = await createTestWorkspace();
    await workspace.addTasks([{ title: 'Brief', priority: 'high', description: 'Two pages' }]);
    await openBoard(page, workspace, await workspace.addMember('viewer'));
    await openTask(page, 'Brief');
    await getVisibleText(page, 'Two pages').click();
    await expect(getFieldCard(page)).toContainText('High');
    await expect(getFieldCard(page).getByRole('button').or(page.getByRole('textbox'))).toHaveCount(
      0,
    );
    await getButton(page, 'Task menu').click();
    await expect(page.getByRole('menuitem')).toHaveText(['Open board', 'Share link']);
  });
});

test.describe('Concurrent changes', { tag: '@fields' }, () => {
  const getConflictNotice = (page: Page) => page.getByRole('alert', { name: 'Edit conflict' });

  test('conflicting saves stay beside the reloaded task and apply again in one tap', async ({
    page,
    context,
  }) => {
    const { fetchTask, editAsAdmin } = await openNewTask(page);
    await context.setOffline(true);
    await getField(page, 'Title').fill('My title');
    await chooseFieldOption(page, 'Priority', 'Urgent');
    await editAsAdmin({ title: 'Their title', description: 'Their notes' });
    await context.setOffline(false);

    await expect(getConflictNotice(page)).toContainText(
      /Updated by someone else.*Title: My title\sPriority: Urgent/,
    );
    await expectOpenTask(page, 'Their title');
    await getButton(page, 'Apply again').click();
    await expect(getConflictNotice(page)).toBeHidden();
    await expect
      .poll(fetchTask)
      .toMatchObject({ title: 'My title', priority: 'urgent', description: 'Their notes' });
  });

  test('typing does not overwrite a change that another user made to the same text', async ({
    page,
  }) => {
    const { fetchTask, editAsAdmin } = await openNewTask(page);
    await getField(page, 'Title').fill('My title');
    await editAsAdmin({ title: 'Their title', priority: 'low' });
    await expect(getFieldRow(page, 'Priority')).toContainText('Low');
    await getField(page, 'Title').press('Enter');

    await expect(getConflictNotice(page)).toContainText('Title: My title');
    await getButton(page, 'Discard').click();
    await expect(getConflictNotice(page)).toBeHidden();
    await expectOpenTask(page, 'Their title');
    expect(await fetchTask()).toMatchObject({ title: 'Their title' });
  });

  test('typing does not conflict with a change to another field', async ({ page }) => {
    const { fetchTask, editAsAdmin } = await openNewTask(page);
    await getField(page, 'Title').fill('My title');
    await editAsAdmin({ priority: 'low' });
    await expect(getFieldRow(page, 'Priority')).toContainText('Low');
    await closeTask(page);
    await expect.poll(fetchTask).toMatchObject({ title: 'My title', priority: 'low' });
  });

  test('a task deleted while it is open says so, and the typed text is kept', async ({ page }) => {
    const { workspace, task } = await openNewTask(page);
    await getButton(page, 'Add a description').click();
    await getField(page, 'Description').fill('Half a thought');
    await workspace.admin.execute(workspace.id, 'task.delete', getTaskReference(task));
    await expect(page.getByRole('heading', { name: 'This task was deleted' })).toBeVisible();
    await getVisibleText(page, '1 change was not saved').click();
    await expect(getVisibleText(page, 'Half a thought')).toBeVisible();
  });
});

test.describe('Task menu', { tag: '@fields' }, () => {
  test('an archived task returns through Undo, and through the archive after a restart', async ({
    page,
  }) => {
    const { workspace, fetchTask } = await openNewTask(page);
    await chooseTaskAction(page, 'Archive');
    await getButton(page, 'Undo').click();
    await openTask(page, 'Brief');
    await chooseTaskAction(page, 'Archive');
    await expect.poll(fetchTask).toMatchObject({ archived: true });

    await page.reload();
    await openProject(page, workspace.project.name);
    await openArchive(page, workspace.project.name);
    await getButton(page, 'Restore Brief').click();
    await expect(getVisibleText(page, 'Nothing archived')).toBeVisible();
    await goBack(page);
    await expectCardTitles(page, 'To Do', ['Brief']);
  });

  test('a duplicate outlives its deleted source', async ({ page }) => {
    await openNewTask(page);
    await chooseTaskAction(page, 'Duplicate');
    await deleteOpenTask(page);
    await expectCardTitles(page, 'To Do', ['Brief (copy)']);
  });
});

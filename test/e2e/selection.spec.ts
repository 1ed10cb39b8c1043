import type { Page } from '@playwright/test';
import { createTestWorkspace } from '../../dev/data/testWorkspace';
import { chooseOption, expectCardTitles, getCard } from './support/board';
import { toggleFilterOptions } from './support/filter';
import { expect, test } from './support/fixtures';
import { chooseMenuItem, getButton, goBack, openBoard, openProject } from './support/navigation';
import { chooseSelectionAction, getSelectionBar, selectCards } from './support/selection';

async function openSampleBoard(page: Page) {
  const workspace = await createTestWorkspace();
  const tasks = await workspace.addTasks([
    { title: 'A', priority: 'low' },
    { title: 'B', priority: 'urgent' },
    { title: 'C' },
    { title: 'X', column: 'Done', priority: 'urgent' },
    { title: 'Y', column: 'Done' },
  ]);
  await openBoard(page, workspace);
  await expectCardTitles(page, 'To Do', ['A', 'B', 'C']);
  return { workspace, tasks };
}

test.describe('selection', { tag: '@fields' }, () => {
  test('Undo returns moved cards to their positions', async ({ page }) => {
    await openSampleBoard(page);
    await selectCards(page, ['C', 'A']);

    await chooseSelectionAction(page, 'Move');
    await chooseMenuItem(page, 'In Progress');
    await expectCardTitles(page, 'In Progress', ['A', 'C']);

    await getButton(page, 'Undo').click();
    await expectCardTitles(page, 'To Do', ['A', 'B', 'C']);
  });

  test('Undo gives each card its own priority back', async ({ page }) => {
    await openSampleBoard(page);
    await selectCards(page, ['A', 'B']);

    await chooseSelectionAction(page, 'Priority');
    await page.getByRole('radio', { name: 'High' }).click();
    await expect(getCard(page, 'A')).toContainText('High');

    await getButton(page, 'Undo').click();
    await expect(getCard(page, 'A')).toContainText('Low');
    await expect(getCard(page, 'B')).toContainText('Urgent');
  });

  test('consecutive edits of one selection all reach the server', async ({ page }) => {
    const { workspace, tasks } = await openSampleBoard(page);
    const label = await workspace.addLabel('Design');
    const category = await workspace.addCategory('Sales');
    await selectCards(page, ['A', 'B']);

    await chooseSelectionAction(page, 'Assign');
    await page.getByRole('checkbox', { name: 'Assign to me' }).click();
    await getButton(page.getByRole('dialog'), 'Done').click();
    await chooseSelectionAction(page, 'Label');
    await page.getByRole('checkbox', { name: 'Design' }).click();
    await getButton(page.getByRole('dialog'), 'Done').click();
    await chooseSelectionAction(page, 'Category');
    await page.getByRole('radio', { name: 'Sales' }).click();
    await chooseSelectionAction(page, 'Deadline');
    await chooseMenuItem(page, 'Choose a date');
    await page.getByLabel('Pick a date').fill('2031-07-10');

    const expected = {
      assignee_ids: [workspace.admin.id],
      label_ids: [label.id],
      category_id: category.id,
      due_date: '2031-07-10',
    };
    await expect
      .poll(() => Promise.all(tasks.slice(0, 3).map(task => workspace.fetchTask(task))))
      .toMatchObject([expected, expected, { version: 1 }]);
  });

  test('an action skips the selected cards that a filter hides', async ({ page }) => {
    await openSampleBoard(page);
    await chooseOption(page, 'To Do', 'Select all in this column');
    await toggleFilterOptions(page, ['Urgent']);

    await chooseSelectionAction(page, 'Archive');

    await getButton(page, 'Remove Urgent').click();
    await expectCardTitles(page, 'To Do', ['A', 'C']);
  });

  test('selection ends on the back button and on leaving the board', async ({ page }) => {
    const { workspace } = await openSampleBoard(page);
    await selectCards(page, ['A']);
    await page.keyboard.press('Escape');
    await expect(getSelectionBar(page)).toBeHidden();

    await selectCards(page, ['A']);
    await goBack(page);
    await openProject(page, workspace.project.name);
    await expect(getCard(page, 'A')).toBeVisible();
    await expect(getSelectionBar(page)).toBeHidden();
  });
});

test.describe('column menu', { tag: '@fields' }, () => {
  test('sorts a column once, with Undo', async ({ page }) => {
    await openSampleBoard(page);

    await chooseOption(page, 'To Do', 'Sort by priority');
    await expectCardTitles(page, 'To Do', ['B', 'C', 'A']);

    await getButton(page, 'Undo').click();
    await expectCardTitles(page, 'To Do', ['A', 'B', 'C']);
  });

  test('archives all of a done column offline, with Undo', async ({ page, context }) => {
    await openSampleBoard(page);
    await context.setOffline(true);

    await chooseOption(page, 'Done', 'Archive all cards');
    await expectCardTitles(page, 'Done', []);

    await getButton(page, 'Undo').click();
    await expectCardTitles(page, 'Done', ['X', 'Y']);
  });
});

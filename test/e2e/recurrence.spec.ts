import type { Page } from '@playwright/test';
import { createTestWorkspace } from '../../dev/data/testWorkspace';
import { getCards, getColumn } from './support/board';
import { expect, test } from './support/fixtures';
import { chooseMenuItem, getButton, openBoard } from './support/navigation';
import { closeTask, getFieldRow } from './support/taskDetail';

function getOpenCards(page: Page) {
  return getCards(getColumn(page, 'To Do'));
}

async function completeShownTask(page: Page) {
  await getButton(page, 'To Do').click();
  await chooseMenuItem(page, 'Done');
}

test.describe('a task that repeats monthly from 31 January', { tag: '@dates' }, () => {
  test.beforeEach(async ({ page }) => {
    const workspace = await createTestWorkspace();
    await workspace.addTasks([{ title: 'Send invoices', due_date: '2026-01-31' }]);
    await openBoard(page, workspace);
    await getOpenCards(page).click();
    await getFieldRow(page, 'Repeat').click();
    await chooseMenuItem(page, 'Monthly');
    await expect(getFieldRow(page, 'Repeat')).toContainText('Monthly on the 31st');
  });

  test('gives the last day of February, then 31 March', async ({ page }) => {
    await completeShownTask(page);
    await closeTask(page);
    await expect(getOpenCards(page)).toHaveText([/28 Feb/]);

    await getOpenCards(page).click();
    await completeShownTask(page);
    await closeTask(page);
    await expect(getOpenCards(page)).toHaveText([/31 Mar/]);
  });

  test('loses its untouched next task on Undo', async ({ page }) => {
    await completeShownTask(page);
    await getButton(page, 'Undo').click();
    await closeTask(page);

    await expect(getOpenCards(page)).toHaveText([/31 Jan/]);
  });
});

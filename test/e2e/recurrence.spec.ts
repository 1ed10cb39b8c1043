import type { Page } from '@playwright/test';
import { createTestWorkspace } from '../../dev/data/testWorkspace';
import { getCard, getCards, getColumn } from './support/board';
import { expect, test } from './support/fixtures';
import { chooseMenuItem, getButton, openBoard } from './support/navigation';
import { closeTask, getFieldRow } from './support/taskDetail';

const TITLE = 'Send invoices';

async function completeOpenTask(page: Page) {
  await getButton(page, 'To Do').click();
  await chooseMenuItem(page, 'Done');
}

test.describe('repeating tasks', { tag: '@dates' }, () => {
  test('monthly from 31 January gives 28 February, then 31 March, which Undo takes away', async ({
    page,
  }) => {
    const workspace = await createTestWorkspace();
    await workspace.addTasks([{ title: TITLE, due_date: '2027-01-31' }]);
    await openBoard(page, workspace);
    const openCard = getCard(getColumn(page, 'To Do'), TITLE);

    await openCard.click();
    await getFieldRow(page, 'Repeat').click();
    await chooseMenuItem(page, 'Monthly');
    await expect(getFieldRow(page, 'Repeat')).toContainText('Monthly on the 31st');
    await completeOpenTask(page);
    await closeTask(page);
    await expect(openCard).toContainText('28 Feb');

    await openCard.click();
    await completeOpenTask(page);
    await closeTask(page);
    await expect(openCard).toContainText('31 Mar');

    await getButton(page, 'Undo').click();
    await expect(getCards(getColumn(page, 'To Do'))).toHaveText([/28 Feb/]);
  });
});

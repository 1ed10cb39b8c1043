import type { Page } from '@playwright/test';
import { without } from 'es-toolkit';
import { createTestWorkspace } from '../../dev/data/testWorkspace';
import {
  dropItem,
  expectCardTitles,
  getCard,
  getColumn,
  getColumnCount,
  liftItem,
  listCardTitles,
  openCardComposer,
} from './support/board';
import {
  closeFilterSheet,
  getFilterOption,
  openFilterSheet,
  toggleFilterOptions,
} from './support/filter';
import { expect, test } from './support/fixtures';
import { getCenter } from './support/gestures';
import {
  getButton,
  getButtonByPrefix,
  getField,
  getVisibleText,
  openBoard,
  openProject,
} from './support/navigation';

/** Opens a board whose To Do holds A, x, B, y, C. Only the capitals are urgent. */
async function openMixedBoard(page: Page) {
  const workspace = await createTestWorkspace();
  const label = await workspace.addLabel('Design');
  await workspace.addTasks([
    { title: 'A', priority: 'urgent', label_ids: [label.id] },
    { title: 'x', due_date: '2031-07-09' },
    { title: 'B', priority: 'urgent', assignee_ids: [workspace.admin.id] },
    { title: 'y', due_date: '2031-07-10' },
    { title: 'C', priority: 'urgent' },
  ]);
  await openBoard(page, workspace);
  await expectCardTitles(page, 'To Do', ['A', 'x', 'B', 'y', 'C']);
  return { workspace, label };
}

async function pickDay(page: Page, fieldLabel: string, day: string) {
  await getButtonByPrefix(page, fieldLabel).click();
  await page.getByLabel('Pick a date').fill(day);
}

test.describe('filter', { tag: '@fields' }, () => {
  test('the sheet, the column count and the chips follow the filter', async ({ page }) => {
    await openMixedBoard(page);

    await openFilterSheet(page);
    await getFilterOption(page, 'Urgent').click();
    await expect(getButton(page, 'Show 3 cards')).toBeVisible();
    await getFilterOption(page, 'Me').click();
    await getButton(page, 'Show 1 card').click();
    await expect(getColumnCount(page, 'To Do')).toHaveText('1 of 5');

    await getButton(page, 'Remove Me').click();
    await expectCardTitles(page, 'To Do', ['A', 'B', 'C']);
  });

  test('a card added under a filter stays visible until the filter changes, and is last', async ({
    page,
  }) => {
    await openMixedBoard(page);
    await toggleFilterOptions(page, ['Design']);

    await openCardComposer(page, 'To Do');
    await page.getByRole('textbox').fill('New');
    await page.keyboard.press('Enter');
    await page.keyboard.press('Escape');
    await expectCardTitles(page, 'To Do', ['A', 'New']);

    await toggleFilterOptions(page, ['Unassigned']);
    await expectCardTitles(page, 'To Do', ['A']);
    await getButton(page, 'Clear all').click();
    await expectCardTitles(page, 'To Do', ['A', 'x', 'B', 'y', 'C', 'New']);
  });

  test('a drop between filtered cards survives a reload and keeps the hidden order', async ({
    page,
  }) => {
    const { workspace } = await openMixedBoard(page);
    await toggleFilterOptions(page, ['Urgent']);
    await expectCardTitles(page, 'To Do', ['A', 'B', 'C']);

    // Hovering waits until the cards have closed the gaps that the filter left.
    await getCard(page, 'C').hover();
    const destination = await getCenter(getCard(page, 'B'));
    const pointer = await liftItem(page, getCard(page, 'C'));
    await pointer.moveTo(destination);
    await dropItem(page, pointer);
    await expectCardTitles(page, 'To Do', ['A', 'C', 'B']);

    await page.reload();
    await openProject(page, workspace.project.name);
    await expectCardTitles(page, 'To Do', ['A', 'C', 'B']);
    await getButton(page, 'Remove Urgent').click();
    await expect
      .poll(async () => without(await listCardTitles(getColumn(page, 'To Do')), 'C'))
      .toEqual(['A', 'x', 'B', 'y']);
  });

  test('a custom range filters by deadline once its days are in order', async ({ page }) => {
    await openMixedBoard(page);
    await openFilterSheet(page);
    await getButton(page, 'Range…').click();

    await pickDay(page, 'First day', '2031-07-10');
    await pickDay(page, 'Last day', '2031-07-09');
    await getButton(page, 'Apply').click();
    await expect(getVisibleText(page, 'The last day must be on or after')).toBeVisible();

    await pickDay(page, 'Last day', '2031-07-20');
    await getButton(page, 'Apply').click();
    await closeFilterSheet(page);
    await expectCardTitles(page, 'To Do', ['y']);
  });

  test('a filter ignores a label that was deleted', async ({ page }) => {
    const { workspace, label } = await openMixedBoard(page);
    await toggleFilterOptions(page, ['Design', 'Urgent']);
    await expectCardTitles(page, 'To Do', ['A']);

    await workspace.seed(({ transaction }) => transaction.delete('labels', label));

    await expectCardTitles(page, 'To Do', ['A', 'B', 'C']);
  });
});

test.describe('saved views', { tag: '@fields' }, () => {
  test('a view and its deletion follow the user across devices', async ({ page, openDevice }) => {
    const { workspace } = await openMixedBoard(page);
    await openFilterSheet(page);
    await getFilterOption(page, 'Urgent').click();
    await getFilterOption(page, 'No deadline').click();
    await getButton(page, 'Save view').click();
    await getField(page, 'Name').fill('Needs a date');
    await getButton(page, 'Save').click();
    await expect(getFilterOption(page, 'Needs a date')).toBeChecked();

    const secondPage = await openDevice();
    await openBoard(secondPage, workspace);
    await toggleFilterOptions(secondPage, ['Needs a date']);
    await expectCardTitles(secondPage, 'To Do', ['A', 'B', 'C']);

    await openFilterSheet(secondPage);
    await getButton(secondPage, 'Edit views').click();
    await getButton(secondPage, 'Remove Needs a date').click();
    await getButton(secondPage, 'Delete view').click();
    await expect(getFilterOption(page, 'Needs a date')).toBeHidden();
  });

  test('saving a view offline says that it needs a connection', async ({ page, context }) => {
    await openMixedBoard(page);
    await context.setOffline(true);

    await openFilterSheet(page);
    await getFilterOption(page, 'Urgent').click();
    await getButton(page, 'Save view').click();

    await expect(getVisibleText(page, 'Saving a view needs a connection')).toBeVisible();
    await expect(getButton(page, 'Save')).toBeDisabled();
  });
});

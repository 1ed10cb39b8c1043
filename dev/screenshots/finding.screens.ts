import { range } from 'es-toolkit';
import { chooseOption, getCard } from '../../test/e2e/support/board';
import { closeFilterSheet, getFilterOption, openFilterSheet } from '../../test/e2e/support/filter';
import { expect, test } from '../../test/e2e/support/fixtures';
import {
  chooseMenuItem,
  getButton,
  getField,
  openBoard,
  openWorkspace,
} from '../../test/e2e/support/navigation';
import { chooseSelectionAction } from '../../test/e2e/support/selection';
import { createDemoWorkspace } from '../data/demo/createDemoWorkspace';
import { createTestWorkspace } from '../data/testWorkspace';
import { captureScreen } from './captureScreen';

test('filter sheet and saved views', async ({ page }) => {
  const { workspace } = await createDemoWorkspace();
  await openBoard(page, workspace);
  await openFilterSheet(page);
  for (const name of ['Urgent', 'High', 'Jo Silva']) await getFilterOption(page, name).click();
  await captureScreen(page, 'filter-sheet');
  await getButton(page, 'Range…').click();
  await captureScreen(page, 'filter-range');
  await page.keyboard.press('Escape');
  await getButton(page, 'Save view').click();
  await getField(page, 'Name').fill('Jo’s priorities');
  await captureScreen(page, 'filter-save-view');
  await getButton(page, 'Save').click();
  await expect(getFilterOption(page, 'Jo’s priorities')).toBeChecked();
  await captureScreen(page, 'filter-views');
  await closeFilterSheet(page);
  await captureScreen(page, 'filter-board');
});

test('filter sheet of an offline viewer with many long labels', async ({ page, context }) => {
  const workspace = await createTestWorkspace();
  const names = range(14).map(index => `Label ${index + 1}${' of the campaign'.repeat(index % 4)}`);
  await Promise.all(names.map(name => workspace.addLabel(name)));
  await workspace.addTasks([{ title: 'Draft the brief' }]);
  await openBoard(page, workspace, await workspace.addMember('viewer'));
  await expect(getCard(page, 'Draft the brief')).toBeVisible();
  await context.setOffline(true);
  await openFilterSheet(page);
  await getFilterOption(page, 'Urgent').click();
  await captureScreen(page, 'filter-many-labels');
  await getButton(page, 'More…').click();
  await captureScreen(page, 'filter-more-labels');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save view').click();
  await captureScreen(page, 'filter-save-view-offline');
  await page.keyboard.press('Escape');
  await closeFilterSheet(page);
  await captureScreen(page, 'filter-no-matches');
});

test('search', async ({ page }) => {
  const { workspace } = await createDemoWorkspace();
  await openWorkspace(page, workspace);
  await getButton(page, 'Search').click();
  await captureScreen(page, 'search-empty');
  for (const [name, query] of Object.entries({ text: 'teaser', label: 'copy', none: 'zebra' })) {
    await page.getByRole('searchbox').fill(query);
    await captureScreen(page, `search-matches-${name}`);
  }
});

test('selection', async ({ page }) => {
  const { workspace } = await createDemoWorkspace();
  await openBoard(page, workspace);
  await chooseOption(page, 'To Do', 'Select cards');
  await captureScreen(page, 'selection-empty');
  await getCard(page, 'Get budget sign-off for paid ads').click();
  await getCard(page, 'Storyboard the 15-second teaser video').click();
  await chooseSelectionAction(page, 'Move');
  await captureScreen(page, 'selection-move');
  await page.keyboard.press('Escape');
  await chooseSelectionAction(page, 'Deadline');
  await chooseMenuItem(page, 'Today');
  await captureScreen(page, 'selection-deadline-error');
  await page.keyboard.press('Escape');
  await chooseSelectionAction(page, 'Label');
  await page.getByRole('checkbox', { name: 'Copy', exact: true }).click();
  await captureScreen(page, 'selection-labels');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'selection-undo');
});

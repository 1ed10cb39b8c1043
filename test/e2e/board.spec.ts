import { END_OF_LIST } from '@tidelane/domain/ordering';
import { getTaskReference } from '@tidelane/domain/tasks/requireTask';
import { range } from 'es-toolkit';
import { createTestAccount } from '../../dev/data/testAccount';
import { createTestWorkspace } from '../../dev/data/testWorkspace';
import {
  chooseOption,
  dragCardToColumn,
  dropItem,
  expectCardTitles,
  getBoardProgress,
  getCard,
  getCards,
  getColumn,
  getColumnCount,
  getLiftedItem,
  liftItem,
  openCardComposer,
} from './support/board';
import { expect, test } from './support/fixtures';
import { longPress } from './support/gestures';
import {
  chooseMenuItem,
  getButton,
  getButtonByPrefix,
  getField,
  goBack,
  openBoard,
  openProject,
  signIn,
} from './support/navigation';
import { chooseTaskAction, closeTask, openTask } from './support/taskDetail';
import { TABLET_VIEWPORT } from './support/viewports';

function getColumnHeaders(page) {
  return page.getByRole('group', { name: / column$/ }).getByRole('heading');
}

test.describe('the Board', { tag: '@drag' }, () => {
  test('acceptance 1: a new project has To Do, In Progress and Done, with no cards', async ({
    page,
  }) => {
    await signIn(page, await createTestAccount());

    await getField(page, 'New workspace').fill('Northlight Studio');
    await getButton(page, 'Create workspace').tap();
    await getButton(page, 'New project').tap();
    await getField(page, 'Project name').fill('Spring launch');
    await getButton(page, 'Create project').tap();

    await expect(getColumnHeaders(page)).toHaveText(['To Do0', 'In Progress0', 'Done0']);
    await expect(getCards(page)).toHaveCount(0);
  });

  test('acceptance 2: dragging a card to Done completes it, also on a second device', async ({
    page,
    openDevice,
  }) => {
    const workspace = await createTestWorkspace();
    const [task] = await workspace.addTasks([{ title: 'Brief' }, { title: 'Budget' }]);
    const secondPage = await openDevice();
    await Promise.all([openBoard(page, workspace), openBoard(secondPage, workspace)]);
    await expectCardTitles(secondPage, 'To Do', ['Brief', 'Budget']);
    await expect(getBoardProgress(page)).toHaveAttribute('aria-valuenow', '0');

    await dragCardToColumn(page, 'Brief', 'Done');

    await expect(getBoardProgress(page)).toHaveAttribute('aria-valuenow', '50');
    await expectCardTitles(secondPage, 'Done', ['Brief']);
    expect(await workspace.fetchTask(task)).toMatchObject({ completed_at: expect.any(Number) });
  });

  test('acceptance 3: a viewer has no drag and no "+", and a direct update is refused', async ({
    page,
  }) => {
    const workspace = await createTestWorkspace();
    const [task] = await workspace.addTasks([
      { title: 'Brief', assignee_ids: [workspace.admin.id] },
    ]);
    const viewer = await workspace.addMember('viewer');
    await openBoard(page, workspace, viewer);

    await longPress(page, getCard(page, 'Brief'));

    await expect(getLiftedItem(page)).toHaveCount(0);
    await expect(getButtonByPrefix(page, 'Add')).toHaveCount(0);
    await expect(getButton(page, 'Change assignees')).toHaveCount(0);
    const move = {
      ...getTaskReference(task),
      ...END_OF_LIST,
      column_id: workspace.project.getColumnId('Done'),
    };
    await expect(viewer.execute(workspace.id, 'task.move', move)).rejects.toThrow(
      'Viewers cannot make changes',
    );
  });

  test('a new card scrolls into view, and the board reopens where it was', async ({ page }) => {
    const workspace = await createTestWorkspace();
    await workspace.addTasks(
      range(30).map(index => ({ title: `Card ${index}`, column: 'Done', position: index })),
    );
    await openBoard(page, workspace);

    await openCardComposer(page, 'Done');
    await getField(page, 'Card title').fill('Newest');
    await page.keyboard.press('Enter');
    await expect(getCard(page, 'Newest')).toBeInViewport();
    await getButton(page.getByRole('dialog'), 'Close').click();

    await goBack(page);
    await openProject(page, workspace.project.name);
    await expect(getCard(page, 'Newest')).toBeInViewport();
  });

  test('"Move to…" sends a card to the top of a column without a drag', async ({ page }) => {
    const workspace = await createTestWorkspace();
    await workspace.addTasks([{ title: 'Brief' }, { title: 'Budget', column: 'In Progress' }]);
    await openBoard(page, workspace);

    await openTask(page, 'Brief');
    await chooseTaskAction(page, 'Move to…');
    await page.getByRole('tab', { name: 'At the top' }).click();
    await chooseMenuItem(page, 'In Progress');
    await closeTask(page);

    await expectCardTitles(page, 'In Progress', ['Brief', 'Budget']);
  });
});

test.describe('columns', { tag: '@drag' }, () => {
  test.use({ viewport: TABLET_VIEWPORT });

  test('an admin adds a column, and reorders it by its header and by its menu', async ({
    page,
  }) => {
    await openBoard(page, await createTestWorkspace());
    await getButton(page, 'Add column').click();
    await getField(page, 'Column name').fill('Review');
    await getButton(page, 'Create column').click();
    await expect(getColumnHeaders(page)).toContainText(['To Do', 'In Progress', 'Review', 'Done']);

    const pointer = await liftItem(page, getColumn(page, 'Review').getByRole('heading'));
    await pointer.moveTo(getColumn(page, 'In Progress').getByRole('heading'));
    await dropItem(page, pointer);
    await expect(getColumnHeaders(page)).toContainText(['To Do', 'Review', 'In Progress', 'Done']);

    await chooseOption(page, 'Review', 'Move right');
    await expect(getColumnHeaders(page)).toContainText(['To Do', 'In Progress', 'Review', 'Done']);
  });

  test("an admin changes a column's name, WIP limit and done mark", async ({ page }) => {
    const workspace = await createTestWorkspace();
    await workspace.addTasks([{ title: 'Brief', column: 'Done' }]);
    await openBoard(page, workspace);

    await chooseOption(page, 'Done', 'Edit column');
    await getField(page, 'Column name').fill('Review');
    await page.getByRole('switch', { name: 'Done column' }).click();
    await getField(page, 'WIP limit (optional)').fill('many');
    await getButton(page, 'Save').click();
    await expect(page.getByText('Enter a whole number from 1 to 999')).toBeVisible();
    await getField(page, 'WIP limit (optional)').fill('4');
    await getButton(page, 'Save').click();

    await expect(getColumnCount(page, 'Review')).toHaveText('1 / 4');
    await expect(page.getByText('Progress stays at 0')).toBeVisible();
    await chooseOption(page, 'Review', 'Mark as a done column');
    await expect(getBoardProgress(page)).toHaveAttribute('aria-valuenow', '100');
  });

  test('deleting a column asks for a target and keeps the order of its cards', async ({ page }) => {
    const workspace = await createTestWorkspace();
    await workspace.addTasks([{ title: 'B' }, { title: 'C' }, { title: 'A', column: 'Done' }]);
    await openBoard(page, workspace);

    await chooseOption(page, 'To Do', 'Delete column');
    await page.getByRole('radio', { name: 'Done' }).click();
    await getButton(page, 'Delete column').click();

    await expectCardTitles(page, 'Done', ['A', 'B', 'C']);
    await expect(getColumn(page, 'To Do')).toHaveCount(0);
  });
});

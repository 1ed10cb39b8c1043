import { createTestWorkspace } from '../../dev/data/testWorkspace';
import { getCard } from './support/board';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getButtonByPrefix,
  getField,
  getVisibleText,
  openBoard,
  openFromMore,
  openWorkspace,
} from './support/navigation';
import { chooseFieldOption, closeTask, getFieldRow, openTask } from './support/taskDetail';

test.describe('Labels and categories', { tag: '@fields' }, () => {
  test('an admin renames and recolors a label, but not to a name in use', async ({ page }) => {
    const workspace = await createTestWorkspace();
    await Promise.all([workspace.addLabel('Design'), workspace.addLabel('Copy')]);
    await openWorkspace(page, workspace);
    await openFromMore(page, 'Labels and categories');
    await getButtonByPrefix(page, 'Copy').click();
    await getField(page, 'Name').fill('DESIGN');
    await getButton(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText('A label named “Design” already exists');

    await getField(page, 'Name').fill('Writing');
    await page.getByRole('radio', { name: 'Green' }).click();
    await getButton(page, 'Save').click();
    await expect
      .poll(() => workspace.fetchAll('labels'))
      .toContainEqual(expect.objectContaining({ name: 'Writing', color: '#22C55E' }));
  });

  test('deleting a category says how many tasks it touches and takes it off them', async ({
    page,
  }) => {
    const workspace = await createTestWorkspace();
    const category_id = (await workspace.addCategory('Sales')).id;
    await workspace.addTasks([
      { title: 'Brief', category_id },
      { title: 'Budget', category_id },
      { title: 'Old pitch', category_id, archived: true },
    ]);
    await openWorkspace(page, workspace);
    await openFromMore(page, 'Labels and categories');
    await page.getByRole('tab', { name: 'Categories' }).click();
    await getButton(page, 'Sales 2 tasks').click();
    await getButton(page, 'Delete').click();
    await expect(
      getVisibleText(page, 'It will be taken off 3 tasks, including 1 archived.'),
    ).toBeVisible();
    await getButton(page, 'Delete category').click();
    await expect(getVisibleText(page, 'No categories yet')).toBeVisible();
    await expect
      .poll(() => workspace.fetchAll('tasks'))
      .toMatchObject(Array(3).fill({ category_id: null }));
  });

  test("an admin creates a label and a category from a task's pickers", async ({ page }) => {
    const workspace = await createTestWorkspace();
    const [task] = await workspace.addTasks([{ title: 'Brief' }]);
    await openBoard(page, workspace);
    await openTask(page, 'Brief');
    await getFieldRow(page, 'Labels').click();
    await page.getByRole('searchbox', { name: 'Search or create a label' }).fill('Legal');
    await getButton(page, 'Create “Legal”').click();
    await getButton(page, 'Done').click();
    await chooseFieldOption(page, 'Category', 'New category');
    await getField(page, 'Name').fill('Sales');
    await getButton(page, 'Create category').click();
    await closeTask(page);

    await expect(getCard(page, 'Brief')).toContainText(/Legal.*Sales/);
    await expect
      .poll(() => workspace.fetchTask(task!))
      .toMatchObject({ label_ids: [expect.any(String)], category_id: expect.any(String) });
  });
});

import type { Page } from '@playwright/test';
import { addSubtasks, createTestTask } from '../../dev/data/taskContent';
import { chooseOption, getCard } from './support/board';
import { expect, test } from './support/fixtures';
import { dragAndDrop, getCenter } from './support/gestures';
import { getButton, getButtonByPrefix, getField, openWorkspace } from './support/navigation';
import { getCheckbox, getGroup, openTestTask } from './support/taskContent';
import { closeTask } from './support/taskDetail';

function getRowTitles(page: Page) {
  return getButtonByPrefix(getGroup(page, 'Subtasks'), 'Rename ');
}

test.describe('subtasks', { tag: '@inside' }, () => {
  test('acceptance 6: checking both items completes the subtask, and the card shows 1/1', async ({
    page,
  }) => {
    const { workspace, task } = await createTestTask();
    await openTestTask(page, workspace, 'Subtasks');
    await getField(page, 'Add a subtask').pressSequentially('Write\n');
    await chooseOption(page, 'Write', 'Add a checklist item');
    await expect(getField(page, 'Add an item')).toBeFocused();
    await page.keyboard.type('Subject\nProofread\n');

    await getCheckbox(page, 'Subject').click();
    await expect(getCheckbox(page, 'Write')).not.toBeChecked();
    await getCheckbox(page, 'Proofread').click();

    await expect(getCheckbox(page, 'Write')).toBeChecked();
    await closeTask(page);
    await expect(getCard(page, task.title)).toContainText('1/1');
    await expect.poll(() => workspace.fetchAll('subtasks')).toMatchObject([{ done: true }]);
  });

  test('rows are renamed, dragged, moved from their menu and deleted', async ({ page }) => {
    const { workspace, task } = await createTestTask();
    await addSubtasks(workspace, task, [
      { title: 'Write', items: { A: false, B: false } },
      { title: 'Send' },
    ]);
    await openTestTask(page, workspace, 'Subtasks');

    await getButton(page, 'Rename A').click();
    await getField(page, 'New title').fill('Subject');
    await page.keyboard.press('Enter');
    await chooseOption(page, 'B', 'Move up');
    await expect(getRowTitles(page)).toHaveText(['Write', 'B', 'Subject', 'Send']);

    await getField(page, 'Add a subtask').scrollIntoViewIfNeeded();
    await dragAndDrop(
      page,
      getButton(page, 'Rename Send'),
      await getCenter(getButton(page, 'Rename Write')),
    );
    await expect(getRowTitles(page)).toHaveText(['Send', 'Write', 'B', 'Subject']);

    await chooseOption(page, 'Write', 'Delete');
    await getButton(page, 'Delete subtask').click();
    await getButton(page, 'Rename Send').click();
    await getField(page, 'New title').fill('Schedule');
    await closeTask(page);
    await expect.poll(() => workspace.fetchAll('subtasks')).toMatchObject([{ title: 'Schedule' }]);
  });

  test("a new project starts from a copy of another's columns and tasks", async ({ page }) => {
    const { workspace, task } = await createTestTask();
    await addSubtasks(workspace, task, [{ title: 'Write', done: true }]);
    await openWorkspace(page, workspace);

    await getButton(page, 'New project').click();
    await getField(page, 'Project name').fill('Autumn launch');
    await getButtonByPrefix(page, 'Start from: ').click();
    await page.getByRole('radio', { name: 'A copy of Spring launch' }).click();
    await page.getByRole('switch', { name: 'Copy its tasks too' }).click();
    await getButton(page, 'Create project').click();

    await expect(page.getByRole('heading', { name: 'Autumn launch' })).toBeVisible();
    await expect(getCard(page, task.title)).toContainText('0/1');
  });
});

import { getEditBase } from '@tidelane/domain/taskEdits/editBase';
import { getTaskReference } from '@tidelane/domain/tasks/requireTask';
import { palette } from '@tidelane/theme';
import { range } from 'es-toolkit';
import { expect, test } from '../../test/e2e/support/fixtures';
import {
  getButton,
  getButtonByPrefix,
  getField,
  getVisibleText,
  openBoard,
  openFromMore,
  openWorkspace,
} from '../../test/e2e/support/navigation';
import {
  chooseFieldOption,
  closeTask,
  getFieldRow,
  openArchive,
  openSection,
  openTask,
  pickTaskDate,
} from '../../test/e2e/support/taskDetail';
import { createDemoWorkspace } from '../data/demo/createDemoWorkspace';
import { createTestWorkspace } from '../data/testWorkspace';
import { captureScreen } from './captureScreen';

const TASK_TITLE = 'Write launch email sequence';

test('Task detail and its pickers', async ({ page }) => {
  const { workspace } = await createDemoWorkspace();
  await openBoard(page, workspace);
  await openTask(page, TASK_TITLE);
  await captureScreen(page, 'task');
  await getFieldRow(page, 'Category').click();
  await captureScreen(page, 'task-category');
  await page.getByRole('radio', { name: 'Sales' }).click();
  await getFieldRow(page, 'Labels').click();
  await page.getByRole('checkbox', { name: 'Social' }).click();
  await captureScreen(page, 'task-labels');
  await page.keyboard.press('Escape');
  await pickTaskDate(page, 'Deadline', '2020-01-01');
  await captureScreen(page, 'task-date-error');
  await page.keyboard.press('Escape');
  await getButton(page, 'Task menu').click();
  await captureScreen(page, 'task-menu');
  await page.keyboard.press('Escape');
  await getButton(page, 'Edit description').click();
  await getField(page, 'Description').fill('Four emails. The brief is at example.com/brief');
  await captureScreen(page, 'task-description');
  await chooseFieldOption(page, 'Priority', 'Urgent');
  await openSection(page, 'Activity');
  await expect(getVisibleText(page, 'from High to Urgent')).toBeVisible();
  await getVisibleText(page, 'created this task').scrollIntoViewIfNeeded();
  await captureScreen(page, 'task-activity');
});

test('Task detail in a conflict, then deleted', async ({ page, context }) => {
  const workspace = await createTestWorkspace();
  const [task] = await workspace.addTasks([{ title: TASK_TITLE }]);
  await openBoard(page, workspace);
  await openTask(page, TASK_TITLE);
  await context.setOffline(true);
  await chooseFieldOption(page, 'Priority', 'Urgent');
  await openSection(page, 'Activity');
  await captureScreen(page, 'task-offline');
  const changes = { priority: 'low' as const };
  await workspace.admin.execute(workspace.id, 'task.update', { ...getEditBase(task!), changes });
  await context.setOffline(false);
  await expect(getButton(page, 'Apply again')).toBeVisible();
  await captureScreen(page, 'task-conflict');
  await getButton(page, 'Discard').click();
  await workspace.admin.execute(workspace.id, 'task.delete', getTaskReference(task!));
  await expect(getVisibleText(page, 'This task was deleted')).toBeVisible();
  await captureScreen(page, 'task-deleted');
});

test('the longest task, as a viewer', async ({ page }) => {
  const workspace = await createTestWorkspace();
  const labels = await Promise.all(
    range(30).map(index =>
      workspace.addLabel(
        index % 10 === 0
          ? `Waiting for the regional legal team to answer, round ${index}`
          : `Tag ${index}`,
        palette[index % palette.length]!.hex,
      ),
    ),
  );
  const title = 'Review the regional launch plan with everyone. '.repeat(11).slice(0, 500).trim();
  await workspace.addTasks([
    {
      title,
      description: 'Each region signs off at example.com/launch before we print. '.repeat(300),
      label_ids: labels.map(({ id }) => id),
      start_date: '2020-11-20',
      due_date: '2020-11-28',
    },
  ]);
  await openBoard(page, workspace, await workspace.addMember('viewer'));
  await expect(getVisibleText(page, '+27')).toBeVisible();
  await captureScreen(page, 'task-card-long');
  await openTask(page, title);
  await getButton(page, 'Show more').scrollIntoViewIfNeeded();
  await captureScreen(page, 'task-viewer-long');
});

test('the archive', async ({ page }) => {
  const workspace = await createTestWorkspace();
  await workspace.addTasks([
    { title: 'Book the photographer', archived: true, column: 'Done' },
    { title: TASK_TITLE, archived: true, priority: 'high', description: 'See example.com/brief' },
  ]);
  await openBoard(page, workspace);
  await openArchive(page, workspace.project.name);
  await expect(getVisibleText(page, TASK_TITLE)).toBeVisible();
  await captureScreen(page, 'archive');
  await openTask(page, TASK_TITLE);
  await captureScreen(page, 'task-archived');
  await closeTask(page);
  await getButton(page, `Restore ${TASK_TITLE}`).click();
  await getButton(page, 'Restore Book the photographer').click();
  await captureScreen(page, 'archive-empty');
});

test('Labels and categories', async ({ page }) => {
  const { workspace } = await createDemoWorkspace();
  await openWorkspace(page, workspace);
  await openFromMore(page, 'Labels and categories');
  await expect(getButtonByPrefix(page, 'Design')).toBeVisible();
  await captureScreen(page, 'labels');
  await getButtonByPrefix(page, 'Design').click();
  await captureScreen(page, 'labels-edit');
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Delete label')).toBeVisible();
  await captureScreen(page, 'labels-delete');
});

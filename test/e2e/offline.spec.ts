import { ACCOUNT_STATUS_CALLABLE } from '@tidelane/domain/account/accountStatus';
import { getTaskReference } from '@tidelane/domain/tasks/requireTask';
import { auth } from '../../dev/data/server';
import { createTestWorkspace } from '../../dev/data/testWorkspace';
import { dragCardToColumn, expectCardTitles, getBoardProgress, getCard } from './support/board';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getButtonByPrefix,
  getField,
  getVisibleText,
  goBack,
  openBoard,
  openProject,
  openTab,
  submitSignIn,
} from './support/navigation';
import { getOfflineBanner, restartOffline } from './support/offline';
import { closeTask, openSection, openTask } from './support/taskDetail';

async function openBoardWithTask(page) {
  const workspace = await createTestWorkspace();
  const [task] = await workspace.addTasks([{ title: 'Brief', assignee_ids: [workspace.admin.id] }]);
  await openBoard(page, workspace);
  await expect(getCard(page, 'Brief')).toBeVisible();
  return { workspace, task };
}

async function addComment(page, body) {
  await openTask(page, 'Brief');
  await openSection(page, 'Comments');
  await getField(page, 'Write a comment').fill(body);
  await getButton(page, 'Send').click();
  await expect(page.getByRole('article')).toContainText(body);
}

const expectCompletedOnServer = (workspace, task) =>
  expect.poll(async () => (await workspace.fetchTask(task)).completed_at).not.toBeNull();

test.describe('offline', { tag: '@offline' }, () => {
  test('acceptance 9: a comment and a move made offline survive a restart and sync', async ({
    page,
    context,
  }) => {
    const { workspace, task } = await openBoardWithTask(page);
    await context.setOffline(true);
    await addComment(page, 'Written on the train');
    await closeTask(page);
    await dragCardToColumn(page, 'Brief', 'Done');

    await restartOffline(page);
    await openProject(page, 'Spring launch');
    await expect(getOfflineBanner(page)).toContainText('2 waiting');
    await expect(getBoardProgress(page)).toHaveAttribute('aria-valuenow', '100');
    await context.setOffline(false);

    await expectCompletedOnServer(workspace, task);
    expect(await workspace.fetchAll('comments')).toMatchObject([{ body: 'Written on the train' }]);
    await expect(getOfflineBanner(page)).toBeHidden();
  });

  test('starting offline shows Team, My work and a task opened before', async ({
    page,
    context,
  }) => {
    await openBoardWithTask(page);
    await addComment(page, 'Read me later');
    await expect(page.getByRole('article')).not.toContainText('Waiting');
    await context.setOffline(true);

    await restartOffline(page);

    await openTab(page, 'Team');
    await expect(getButtonByPrefix(page, 'Ana Lima')).toContainText('1 open');
    await openTab(page, 'My work');
    await getButtonByPrefix(page, 'Brief').click();
    await openSection(page, 'Comments');
    await expect(page.getByRole('article')).toContainText('Read me later');
  });

  test('the banner shows while the network is up but the server does not answer', async ({
    page,
  }) => {
    await openBoardWithTask(page);
    await page.route('**/executeCommands', route => route.abort());

    await dragCardToColumn(page, 'Brief', 'Done');
    await expect(getOfflineBanner(page)).toContainText('1 waiting');

    await page.unroute('**/executeCommands');
    await expect(getOfflineBanner(page)).toBeHidden();
  });

  test('a refused comment is listed with the reason and its text', async ({ page, context }) => {
    const { workspace, task } = await openBoardWithTask(page);
    await context.setOffline(true);
    await addComment(page, 'Too late');
    await closeTask(page);
    await workspace.admin.execute(workspace.id, 'task.delete', getTaskReference(task));

    await context.setOffline(false);
    await expectCardTitles(page, 'To Do', []);
    await getButtonByPrefix(page, '1 change was not saved').click();

    await expect(page.getByRole('article')).toContainText(/Too late.*This task was deleted/);
    await expect(getVisibleText(page, 'Review')).toBeHidden();
  });

  test('a revoked session keeps the outbox for the next sign-in', async ({ page }) => {
    const { workspace, task } = await openBoardWithTask(page);
    await page.route('**/executeCommands', route => route.abort());
    await dragCardToColumn(page, 'Brief', 'Done');
    await auth.updateUser(workspace.admin.id, { disabled: true });

    await Promise.all([page.waitForResponse(`**/${ACCOUNT_STATUS_CALLABLE}`), page.reload()]);
    await expect(getVisibleText(page, 'Your session has ended')).toBeVisible();
    await page.unroute('**/executeCommands');
    await auth.updateUser(workspace.admin.id, { disabled: false });
    await submitSignIn(page, workspace.admin);

    await expectCompletedOnServer(workspace, task);
  });

  test('a screen that crashes offers a way back', async ({ page, browserErrors }) => {
    const { workspace, task } = await openBoardWithTask(page);

    await workspace.seed(({ transaction }) =>
      transaction.update('tasks', task, { label_ids: null }),
    );
    await expect(getVisibleText(page, 'This screen ran into a problem')).toBeVisible();
    await goBack(page);

    await expect(getButtonByPrefix(page, 'Spring launch')).toBeVisible();
    expect(browserErrors.splice(0)).not.toEqual([]);
  });
});

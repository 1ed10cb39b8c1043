import { getTaskReference } from '@tidelane/domain/tasks/requireTask';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { addComments, createTestTask } from '../../dev/data/taskContent';
import { createTestWorkspace } from '../../dev/data/testWorkspace';
import { expect, test } from './support/fixtures';
import {
  chooseMenuItem,
  getButton,
  getButtonByPrefix,
  getField,
  getVisibleText,
  signIn,
} from './support/navigation';
import { getBell } from './support/notifications';
import { openTestTask } from './support/taskContent';
import { closeTask, openSection, openTask } from './support/taskDetail';

test.describe('comments', { tag: '@inside' }, () => {
  test('a comment, its edit and its deletion reach a viewer live', async ({ page, openDevice }) => {
    const { workspace } = await createTestTask();
    const viewer = await workspace.addMember('viewer', { name: 'Jo Silva' });
    const viewerPage = await openDevice();
    await Promise.all([
      openTestTask(page, workspace, 'Comments'),
      openTestTask(viewerPage, workspace, 'Comments', viewer),
    ]);
    const receivedComment = viewerPage.getByRole('article');

    await getField(page, 'Write a comment').pressSequentially('@sil');
    await getButton(page, 'Jo Silva').click();
    await page.keyboard.insertText('see example.com');
    await getButton(page, 'Send').click();
    await expect(receivedComment).toContainText('@Jo Silva see example.com');
    await expect(receivedComment.getByRole('link')).toHaveText('example.com');
    await expect(getField(viewerPage, 'Write a comment')).toBeHidden();

    await getButton(page, 'Comment options').click();
    await chooseMenuItem(page, 'Edit');
    await getField(page, 'Edit the comment').fill('@Jo Silva never mind');
    await getButton(page, 'Save').click();
    await expect(receivedComment).toContainText(/edited.*never mind/);
    expect(await workspace.fetchAll('comments')).toMatchObject([{ mention_ids: [viewer.id] }]);

    await getButton(page, 'Comment options').click();
    await chooseMenuItem(page, 'Delete');
    await getButton(page, 'Delete comment').click();
    await expect(receivedComment).toBeHidden();
  });

  test("a comment's notification opens the task at that comment", async ({ page }) => {
    const workspace = await createTestWorkspace();
    const jo = await workspace.addMember('member', { name: 'Jo Silva' });
    const [task] = await workspace.addTasks([{ title: 'Brief', description: 'Line\n'.repeat(30) }]);
    await jo.execute(workspace.id, 'comment.create', {
      ...getTaskReference(task),
      comment_id: randomUUID(),
      body: 'Draft is ready',
    });
    await signIn(page, workspace.admin);
    await getBell(page).click();

    await getButtonByPrefix(page, 'Jo Silva commented').click();

    await expect(page.getByRole('article')).toBeInViewport();
    await expect(getVisibleText(page, 'Brief').first()).toBeInViewport();
    await expect(page.getByRole('tab', { name: 'Comments' })).toBeInViewport({ ratio: 1 });
  });

  test('a draft survives leaving the task, and waits when it is sent offline', async ({
    page,
    context,
  }) => {
    const { workspace, task } = await createTestTask();
    await openTestTask(page, workspace, 'Comments');
    await getField(page, 'Write a comment').fill('Half a thought');
    await closeTask(page);
    await openTask(page, task.title);
    await openSection(page, 'Comments');
    await expect(getField(page, 'Write a comment')).toHaveValue('Half a thought');

    await context.setOffline(true);
    await getButton(page, 'Send').click();
    await expect(page.getByRole('article')).toContainText('Waiting');
    await context.setOffline(false);
    await expect(page.getByRole('article')).not.toContainText('Waiting');
    expect(await workspace.fetchAll('comments')).toMatchObject([{ body: 'Half a thought' }]);
  });

  test('a long thread opens on its newest page and loads the older ones on request', async ({
    page,
  }) => {
    const { workspace, task } = await createTestTask();
    await addComments(
      workspace,
      task,
      range(1, 21).map(number => ({ body: `Note ${number}.`, created_at: number })),
    );
    await openTestTask(page, workspace, 'Comments');
    await expect(page.getByRole('article')).toHaveCount(12);
    await expect(page.getByRole('article').first()).toContainText('Note 20.');

    await getButton(page, 'Show older comments').click();
    await expect(page.getByRole('article').last()).toContainText('Note 1.');
    await expect(getButton(page, 'Show older comments')).toBeHidden();
  });
});

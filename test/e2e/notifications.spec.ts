import { getBoardLink, getTaskLink } from '@tidelane/domain/links';
import { range } from 'es-toolkit';
import { addNotifications, fetchNotifications } from '../../dev/data/notifications';
import type { TestAccount } from '../../dev/data/testAccount';
import { createTestWorkspace, type TestWorkspace } from '../../dev/data/testWorkspace';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getButtonByPrefix,
  getVisibleText,
  goBack,
  openBoard,
  openWorkspace,
  signIn,
  submitSignIn,
} from './support/navigation';
import { allowPush, assignNewTask, getBell, getPushBanner } from './support/notifications';
import { restartOffline } from './support/offline';
import { expectOpenTask, getFieldRow, openTask } from './support/taskDetail';

let workspace: TestWorkspace;
let jo: TestAccount;

test.beforeEach(async () => {
  workspace = await createTestWorkspace();
  jo = await workspace.addMember('member', { name: 'Jo Silva' });
});

async function countUnread(account: TestAccount) {
  return (await fetchNotifications(account)).filter(({ read }) => !read).length;
}

test.describe('notifications', { tag: '@notify' }, () => {
  test('acceptance 11: an assignment sends a push, and a tap opens the task', async ({
    page,
    openDevice,
  }) => {
    await workspace.addTasks([{ title: 'Brief' }]);
    const adminPage = await openDevice();
    await Promise.all([signIn(page, jo), openBoard(adminPage, workspace)]);
    await getBell(page).click();
    await allowPush(page, jo);

    await openTask(adminPage, 'Brief');
    await getFieldRow(adminPage, 'Assignees').click();
    await adminPage.getByRole('checkbox', { name: 'Jo Silva' }).click();

    await expect(getPushBanner(page)).toContainText('Ana Lima assigned you a task');
    await getPushBanner(page).click();
    await expectOpenTask(page, 'Brief');
    await expect.poll(() => countUnread(jo)).toBe(0);
  });

  test('a tap opens a task of another workspace and clears its unread mark', async ({ page }) => {
    await openWorkspace(page, await createTestWorkspace({ name: 'Freelance', admin: jo }));
    await assignNewTask(workspace, jo, 'Brief');

    await getButton(page, 'Notifications, 1 unread').click();
    await getButtonByPrefix(page, 'Ana Lima assigned you a task, Brief').click();

    await expectOpenTask(page, 'Brief');
    await goBack(page);
    await expect(getBell(page)).toHaveAccessibleName('Notifications');
  });

  test('a read mark that is made offline is sent after a restart', async ({ page, context }) => {
    await assignNewTask(workspace, jo, 'Brief');
    await openWorkspace(page, workspace, jo);
    await getButton(page, 'Notifications, 1 unread').click();
    await context.setOffline(true);
    await page.getByTestId('notification').click();

    await restartOffline(page);
    await context.setOffline(false);

    await expect.poll(() => countUnread(jo)).toBe(0);
  });

  test('an invitation opens the Workspace list', async ({ page }) => {
    const { id, admin } = await createTestWorkspace({ name: 'Harbor' });
    await admin.execute(id, 'invitation.send', { emails: [jo.email], role: 'member' });
    await openWorkspace(page, workspace, jo);

    await getBell(page).click();
    await getButtonByPrefix(page, 'Ana Lima invited you to a workspace, Harbor').click();

    await expect(getButtonByPrefix(page, 'Accept')).toBeVisible();
  });

  test('a notification leaves the feed when its task is deleted', async ({ page }) => {
    const task_id = await assignNewTask(workspace, jo, 'Brief');
    await signIn(page, jo);
    await getBell(page).click();
    await expect(page.getByTestId('notification')).toContainText('Brief');

    const reference = { project_id: workspace.project.id, task_id };
    await workspace.admin.execute(workspace.id, 'task.delete', reference);

    await expect(page.getByTestId('notification')).toHaveCount(0);
  });

  test.describe('with 120 unread', () => {
    test.beforeEach(async ({ page }) => {
      const [task] = await workspace.addTasks([{ title: 'Brief' }]);
      const notifications = range(120).map(index => ({
        type: 'assigned' as const,
        actor: workspace.admin,
        tasks: [{ ...task!, title: `Task ${index + 1}` }],
        createdAt: Date.now() - index * 60_000,
      }));
      await addNotifications(workspace, jo, notifications);
      await signIn(page, jo);
      await getButton(page, 'Notifications, 99+ unread').click();
    });

    test('Mark all read survives an offline restart and includes those that are not loaded', async ({
      page,
      context,
    }) => {
      await context.setOffline(true);
      await getButton(page, 'Mark all read').click();

      await restartOffline(page);
      await getBell(page).click();
      await expect(getVisibleText(page, /^Task 1$/)).toBeVisible();
      await expect(getButton(page, 'Mark all read')).toBeHidden();

      await context.setOffline(false);
      await expect.poll(() => countUnread(jo)).toBe(0);
    });

    test('Show older loads the next page', async ({ page }) => {
      await getButton(page, 'Show older').click();
      await expect(getVisibleText(page, /^Task 51$/)).toBeVisible();
    });
  });
});

test.describe('links', { tag: '@notify' }, () => {
  test('a task link opens after sign-in', async ({ page }) => {
    const [task] = await workspace.addTasks([{ title: 'Brief' }]);
    await page.goto(`/#${getTaskLink(task!)}`);
    await submitSignIn(page, jo);
    await expectOpenTask(page, 'Brief');
  });

  test('a board link opens while the app is running', async ({ page }) => {
    await workspace.addTasks([{ title: 'Brief' }]);
    await signIn(page, jo);
    await page.goto(`/#${getBoardLink(workspace.id, workspace.project.id)}`);
    await expect(getVisibleText(page, 'Brief')).toBeVisible();
  });

  test("a link into someone else's workspace says why it does not open", async ({ page }) => {
    const { id, project } = await createTestWorkspace();
    await page.goto(`/#${getBoardLink(id, project.id)}`);
    await submitSignIn(page, jo);
    await expect(getVisibleText(page, 'you are not a member of it')).toBeVisible();
  });
});

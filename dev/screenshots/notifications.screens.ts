import { expect, test } from '../../test/e2e/support/fixtures';
import {
  getButton,
  getField,
  getVisibleText,
  goBack,
  openFromMore,
  openWorkspace,
  signIn,
} from '../../test/e2e/support/navigation';
import {
  allowPush,
  assignNewTask,
  getBell,
  getPushBanner,
} from '../../test/e2e/support/notifications';
import { createDemoWorkspace } from '../data/demo/createDemoWorkspace';
import { addNotifications } from '../data/notifications';
import { createTestAccount } from '../data/testAccount';
import { createTestWorkspace } from '../data/testWorkspace';
import { captureScreen } from './captureScreen';

const LONG_NAME = 'Maximiliana Papadopoulou-Cholmondeley of Northumberland';

test('the feed and Settings', async ({ page, context }) => {
  const { workspace, getTask } = await createDemoWorkspace();
  const task = getTask('Write launch email sequence');
  await addNotifications(workspace, workspace.admin, [
    { type: 'due_soon', tasks: [task], details: { due_date: task.due_date! } },
  ]);
  await openWorkspace(page, workspace);
  await getBell(page).click();
  await expect(getVisibleText(page, 'Jo Silva commented')).toBeVisible();
  await captureScreen(page, 'notifications');

  await getButton(page, 'Turn on push').click();
  await getButton(page, 'Block').click();
  await getButton(page, 'Mark all read').click();
  await captureScreen(page, 'notifications-read');

  await goBack(page);
  await openFromMore(page, 'Settings');
  await expect(page.getByRole('switch', { name: 'Comments' })).toBeVisible();
  await captureScreen(page, 'settings');
  await getVisibleText(page, /^Tidelane \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-account');
  await getButton(page, 'Delete account').click();
  await expect(getButton(page, 'Open workspaces')).toBeVisible();
  await captureScreen(page, 'delete-account-blocked');

  await goBack(page);
  await context.setOffline(true);
  await getVisibleText(page, 'Changing your profile').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-offline');
  await getButton(page, 'Delete account').click();
  await expect(getVisibleText(page, 'This needs a connection')).toBeVisible();
  await captureScreen(page, 'delete-account-offline');

  await goBack(page);
  await goBack(page);
  await getBell(page).click();
  await expect(getVisibleText(page, 'Jo Silva commented')).toBeVisible();
  await captureScreen(page, 'notifications-offline');
});

test('an empty feed, long text and Delete account', async ({ page }) => {
  const admin = await createTestAccount({ name: LONG_NAME });
  const workspace = await createTestWorkspace({ name: LONG_NAME, admin });
  const member = await workspace.addMember('member', { name: LONG_NAME });
  await createTestWorkspace({ name: 'Freelance', admin: member });
  await signIn(page, member);
  await getBell(page).click();
  await allowPush(page, member);
  await captureScreen(page, 'notifications-empty');

  await goBack(page);
  await getButton(page, 'Settings').click();
  await getButton(page, 'Edit name').click();
  await captureScreen(page, 'settings-name');
  await getButton(page, 'Close').click();
  await getButton(page, 'Delete account').click();
  await expect(getField(page, 'Password')).toBeVisible();
  await captureScreen(page, 'delete-account');

  await goBack(page);
  await goBack(page);
  await getBell(page).click();
  await assignNewTask(workspace, member, 'Rewrite the whole onboarding sequence '.repeat(6));
  await expect(getPushBanner(page)).toBeVisible();
  await captureScreen(page, 'notifications-push');
});

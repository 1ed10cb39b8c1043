import type { Page } from '@playwright/test';
import { DELETE_ACCOUNT_CALLABLE } from '@tidelane/domain/account/deletionPlan';
import { randomUUID } from 'node:crypto';
import { fetchNotifications } from '../../dev/data/notifications';
import { auth, fetchDocument } from '../../dev/data/server';
import { addComments } from '../../dev/data/taskContent';
import type { TestAccount } from '../../dev/data/testAccount';
import { createTestWorkspace, type TestWorkspace } from '../../dev/data/testWorkspace';
import { listUserKeys } from './support/deviceStorage';
import { expect, test } from './support/fixtures';
import {
  chooseMenuItem,
  getButton,
  getButtonByPrefix,
  getField,
  getVisibleText,
  goBack,
  openBoard,
  openFromMore,
  signIn,
  submitSignIn,
} from './support/navigation';
import {
  allowPush,
  assignNewTask,
  fetchPushTokens,
  getBell,
  getPushBanner,
} from './support/notifications';
import { chooseFieldOption, closeTask, openSection, openTask } from './support/taskDetail';

let workspace: TestWorkspace;
let jo: TestAccount;

test.beforeEach(async () => {
  workspace = await createTestWorkspace();
  jo = await workspace.addMember('member', { name: 'Jo Silva' });
});

async function openSettings(page: Page, account: TestAccount) {
  await signIn(page, account);
  await getButton(page, 'Settings').click();
}

test.describe('Settings', { tag: '@notify' }, () => {
  test('a new name and photo reach the workspace', async ({ page }) => {
    await openSettings(page, jo);
    await getButton(page, 'Edit name').click();
    await getField(page, 'Name').fill('Joana Silva');
    await getButton(page, 'Save').click();

    const photo = {
      name: 'me.jpg',
      mimeType: 'image/jpeg',
      buffer: await page.screenshot({ type: 'jpeg' }),
    };
    page.once('filechooser', chooser => void chooser.setFiles(photo));
    await getButton(page, 'Change photo').click();
    await chooseMenuItem(page, 'Choose a photo');

    await expect
      .poll(() => fetchDocument('members', { workspace_id: workspace.id, id: jo.id }))
      .toMatchObject({
        display_name: 'Joana Silva',
        avatar_url: expect.stringMatching(/^data:image\/jpeg/),
      });
  });

  test('the time zone follows the device', async ({ openDevice }) => {
    await signIn(await openDevice({ timezoneId: 'Pacific/Auckland' }), jo);
    await expect
      .poll(() => fetchDocument('users', jo))
      .toMatchObject({ time_zone: 'Pacific/Auckland' });
  });

  test('a type that is switched off sends nothing', async ({ page }) => {
    await openSettings(page, jo);
    await page.getByRole('switch', { name: 'Assignments' }).click();
    await expect(page.getByRole('switch', { name: 'Assignments' })).not.toBeChecked();
    await expect
      .poll(() => fetchDocument('prefs', { user_id: jo.id, id: 'assigned' }))
      .toBeDefined();

    await assignNewTask(workspace, jo, 'Brief');

    expect(await fetchNotifications(jo)).toEqual([]);
  });

  test('with push denied the feed works, and a hint leads to the system settings', async ({
    page,
  }) => {
    await openSettings(page, jo);
    await getButton(page, 'Turn on push').click();
    await getButton(page, 'Block').click();
    await goBack(page);
    await assignNewTask(workspace, jo, 'Brief');
    await expect(getBell(page)).toHaveAccessibleName('Notifications, 1 unread');

    await getButton(page, 'Settings').click();
    await getButton(page, 'Open system settings').click();
    await getButton(page, 'Allow').click();

    await expect(getVisibleText(page, 'Push is turned off')).toBeHidden();
    await expect.poll(() => fetchPushTokens(jo)).toHaveLength(1);
  });
});

test.describe('sign-out', { tag: '@notify' }, () => {
  test('unregisters the device', async ({ page }) => {
    await openSettings(page, jo);
    await allowPush(page, jo);
    await getButton(page, 'Sign out').click();
    await expect.poll(() => fetchPushTokens(jo)).toEqual([]);
  });

  test("offline, it leaves the next user none of the first one's data, queue or pushes", async ({
    page,
    context,
  }) => {
    const [task] = await workspace.addTasks([{ title: 'Brief' }]);
    const { admin: nextUser } = await createTestWorkspace({ name: 'Harbor' });
    await context.addInitScript(() => localStorage.setItem('notification-permission', 'granted'));
    await openBoard(page, workspace, jo);
    await openTask(page, 'Brief');
    await expect.poll(() => fetchPushTokens(jo)).toHaveLength(1);
    await context.setOffline(true);
    await chooseFieldOption(page, 'Priority', 'Urgent');
    await closeTask(page);
    await goBack(page);
    await openFromMore(page, 'Settings');

    await getButton(page, 'Sign out').click();
    await expect(getVisibleText(page, 'This device has 1 unsent change')).toBeVisible();
    await getButton(page, 'Sign out').last().click();
    await expect(getField(page, 'Email')).toBeVisible();
    await context.setOffline(false);
    await submitSignIn(page, nextUser);
    await expect.poll(() => fetchPushTokens(jo)).toEqual([]);
    await assignNewTask(workspace, jo, 'Budget');

    await expect(getButtonByPrefix(page, 'Harbor')).toBeVisible();
    await expect(getButtonByPrefix(page, workspace.name)).toBeHidden();
    await expect(getBell(page)).toHaveAccessibleName('Notifications');
    expect(await workspace.fetchTask(task!)).toMatchObject({ priority: 'medium' });
    expect(await getPushBanner(page).count()).toBe(0);
  });
});

test.describe('account deletion', { tag: '@notify' }, () => {
  test('needs the right password, and leaves comments as "Deleted user"', async ({ page }) => {
    const [task] = await workspace.addTasks([{ title: 'Brief' }]);
    await addComments(workspace, task!, [{ author_id: jo.id, body: 'First draft' }]);
    await openSettings(page, jo);
    await getButton(page, 'Delete account').click();

    await getField(page, 'Password').fill('wrong-password');
    await getButton(page, 'Delete my account').click();
    await expect(page.getByRole('alert')).toContainText('password is wrong');
    await getField(page, 'Password').fill(jo.password);
    await getButton(page, 'Delete my account').click();
    await expect(getVisibleText(page, 'Your account was deleted')).toBeVisible();

    await openBoard(page, workspace);
    await openTask(page, 'Brief');
    await openSection(page, 'Comments');
    await expect(getVisibleText(page, 'Deleted user')).toBeVisible();
  });

  test('on another device signs this one out and erases its saved data', async ({ page }) => {
    await openBoard(page, workspace, jo);
    expect(await listUserKeys(page, jo.id)).not.toEqual([]);

    await jo.callFunction(DELETE_ACCOUNT_CALLABLE, {});

    await expect(getVisibleText(page, 'Your account was deleted')).toBeVisible();
    await expect(getVisibleText(page, 'Your session has ended')).toBeHidden();
    expect(await listUserKeys(page, jo.id)).toEqual([]);
  });

  test('a Google account confirms with Google', async ({ page }) => {
    const email = `${randomUUID()}@google.test`;
    async function chooseGoogleAccount(buttonName: string) {
      await getButton(page, buttonName).click();
      await page.getByLabel('Google account').fill(email);
      await getButton(page, 'Continue').click();
    }
    await page.goto('/');
    await chooseGoogleAccount('Continue with Google');
    await getButton(page, 'Settings').click();
    await getButton(page, 'Delete account').click();

    await chooseGoogleAccount('Confirm with Google and delete');

    await expect(getVisibleText(page, 'Your account was deleted')).toBeVisible();
    expect((await auth.getUsers([{ email }])).users).toEqual([]);
  });

  test('is blocked for the sole admin of a team, with the name of the workspace', async ({
    page,
  }) => {
    await openSettings(page, workspace.admin);
    await getButton(page, 'Delete account').click();

    await expect(getVisibleText(page, 'You are the only admin of Northlight Studio')).toBeVisible();
    await expect(getButton(page, 'Delete my account')).toBeHidden();
  });
});

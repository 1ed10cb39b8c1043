import { randomUUID } from 'node:crypto';
import { createTestAccount } from '../../dev/data/testAccount';
import { createTestWorkspace } from '../../dev/data/testWorkspace';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getButtonByPrefix,
  getField,
  getVisibleText,
  openWorkspace,
  submitSignIn,
} from './support/navigation';

test.describe('signed out', () => {
  test.beforeEach(({ page }) => page.goto('/'));

  test('acceptance 12: Google sign-in shows the Workspace list', async ({ page }) => {
    await getButton(page, 'Continue with Google').tap();
    await page.getByLabel('Google account').fill(`${randomUUID()}@google.test`);
    await getButton(page, 'Continue').tap();

    await expect(page.getByRole('heading', { name: 'Workspaces' })).toBeVisible();
    await expect(getVisibleText(page, 'Create your first workspace')).toBeVisible();
  });

  test('a canceled Google prompt shows an inline error', async ({ page }) => {
    await getButton(page, 'Continue with Google').tap();
    await getButton(page, 'Cancel').tap();
    await expect(page.getByRole('alert')).toHaveText('Google sign-in was canceled.');
  });

  test('each attempt replaces the error of the previous one', async ({ page }) => {
    const credentials = { email: 'nobody@tidelane.test', password: 'wrong-password' };
    await submitSignIn(page, credentials);
    await page.getByRole('alert').waitFor();

    await getButton(page, 'Continue with Google').tap();
    await getButton(page, 'Cancel').tap();
    await expect(page.getByRole('alert')).toHaveText(['Google sign-in was canceled.']);

    await submitSignIn(page, credentials);
    await expect(page.getByRole('alert')).toHaveText(['The email or password is wrong.']);
  });

  test('a wrong password shows an inline error', async ({ page }) => {
    const { email } = await createTestAccount();
    await submitSignIn(page, { email, password: 'wrong-password' });
    await expect(page.getByRole('alert')).toHaveText('The email or password is wrong.');
  });

  test('signing in without a network shows an inline error', async ({ page, context }) => {
    await context.setOffline(true);
    await submitSignIn(page, await createTestAccount());
    await expect(page.getByRole('alert')).toContainText('No connection');
  });

  test('a password of seven characters is refused', async ({ page }) => {
    await getButton(page, 'Create an account').tap();
    await getField(page, 'Password').fill('1234567');
    await getButton(page, 'Create account').tap();
    await expect(getVisibleText(page, 'Use at least 8 characters')).toBeVisible();
  });

  test('Forgot password sends a link to the typed email', async ({ page }) => {
    const { email } = await createTestAccount();
    await getField(page, 'Email').fill(email);
    await getButton(page, 'Forgot password').tap();
    await getButton(page, 'Send reset link').tap();
    await expect(getVisibleText(page, `If ${email} has an account`)).toBeVisible();
  });

  test('a new user is greeted by the name that they typed', async ({ page }) => {
    await getButton(page, 'Create an account').tap();
    await getField(page, 'Display name').fill('Noor Haddad');
    await getField(page, 'Email').fill(` ${randomUUID()}@Tidelane.test `);
    await getField(page, 'Password').fill('12345678');
    await getButton(page, 'Create account').tap();
    await getField(page, 'New workspace').fill('Noor Design');
    await getButton(page, 'Create workspace').tap();

    await expect(getVisibleText(page, 'Hi, Noor')).toBeVisible();
  });
});

test('a restart keeps the session and reopens the last workspace', async ({ page }) => {
  const workspace = await createTestWorkspace();
  await openWorkspace(page, workspace);
  await expect(getButtonByPrefix(page, 'Spring launch')).toBeVisible();

  await page.reload();

  await expect(getButtonByPrefix(page, 'Spring launch')).toBeVisible();
});

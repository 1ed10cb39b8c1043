import { expect, test } from '../../test/e2e/support/fixtures';
import {
  getButton,
  getButtonByPrefix,
  getVisibleText,
  goBack,
  openTab,
  openWorkspace,
  signIn,
  submitSignIn,
} from '../../test/e2e/support/navigation';
import { createDemoWorkspace } from '../data/demo/createDemoWorkspace';
import { createTestAccount } from '../data/testAccount';
import { captureScreen } from './captureScreen';

test('signed-out screens', async ({ page }) => {
  await page.goto('/');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreen(page, 'sign-in');
  await submitSignIn(page, { email: 'nobody@tidelane.test', password: 'wrong-password' });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-error');
  await getButton(page, 'Forgot password').click();
  await captureScreen(page, 'forgot-password');
  await getButton(page, 'Back to sign in').click();
  await getButton(page, 'Create an account').click();
  await captureScreen(page, 'sign-up');
});

test('empty Workspace list', async ({ page }) => {
  await signIn(page, await createTestAccount());
  await expect(getVisibleText(page, 'Create your first workspace')).toBeVisible();
  await captureScreen(page, 'workspaces-empty');
});

test('Project list and More', async ({ page }) => {
  const { workspace } = await createDemoWorkspace();
  await openWorkspace(page, workspace);
  await expect(getButtonByPrefix(page, 'Spring launch')).toContainText('% done');
  await captureScreen(page, 'projects');
  await getButton(page, 'New project').click();
  await captureScreen(page, 'new-project');
  await page.keyboard.press('Escape');
  await getButtonByPrefix(page, 'Overdue').click();
  await captureScreen(page, 'overdue-tasks');
  await goBack(page);
  await openTab(page, 'More');
  await captureScreen(page, 'more');
  await getButtonByPrefix(page, 'Workspaces').click();
  await captureScreen(page, 'workspaces');
});

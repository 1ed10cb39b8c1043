import { expect, type Locator, type Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';
import type { TestAccount } from '../../../dev/data/testAccount';
import type { TestWorkspace } from '../../../dev/data/testWorkspace';

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Finds a button, such as a card or a row, by the start of its accessible name. */
export function getButtonByPrefix(scope: Page | Locator, prefix: string): Locator {
  return scope.getByRole('button', { name: new RegExp(`^${escapeRegExp(prefix)}`) });
}

/** Skips the screens below the current one, which stay mounted. */
export function getVisibleText(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text).filter({ visible: true });
}

export function getField(scope: Page | Locator, label: string): Locator {
  return scope.getByRole('textbox', { name: label, exact: true });
}

export async function submitSignIn(
  page: Page,
  { email, password }: Pick<TestAccount, 'email' | 'password'>,
): Promise<void> {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

/** Loads the app and ends on the Workspace list. */
export async function signIn(page: Page, account: TestAccount): Promise<void> {
  await page.goto('/');
  await submitSignIn(page, account);
  await expect(page.getByRole('heading', { name: 'Workspaces' })).toBeVisible();
}

/** Signs in and ends on the Project list. */
export async function openWorkspace(
  page: Page,
  workspace: TestWorkspace,
  account = workspace.admin,
): Promise<void> {
  await signIn(page, account);
  await getButtonByPrefix(page, workspace.name).click();
  await expect(getButtonByPrefix(page, 'Switch workspace')).toBeVisible();
}

/** Signs in and ends on the board of `workspace.project`. */
export async function openBoard(
  page: Page,
  workspace: TestWorkspace,
  account = workspace.admin,
): Promise<void> {
  await openWorkspace(page, workspace, account);
  await openProject(page, workspace.project.name);
}

export async function openProject(page: Page, projectName: string): Promise<void> {
  await getButtonByPrefix(page, projectName).click();
}

export async function openTab(
  page: Page,
  name: 'Projects' | 'My work' | 'Team' | 'More',
): Promise<void> {
  await getButton(page.getByRole('navigation'), name).click();
}

/** Opens a destination of the More tab, such as "Reports". */
export async function openFromMore(page: Page, title: string): Promise<void> {
  await openTab(page, 'More');
  await getButtonByPrefix(page, title).click();
}

export async function goBack(page: Page): Promise<void> {
  await getButton(page, 'Back').click();
}

/** An item's accessible name is its label, then its description if it has one. */
export async function chooseMenuItem(page: Page, label: string): Promise<void> {
  await page.getByRole('menuitem', { name: new RegExp(`^${escapeRegExp(label)}(, |$)`) }).click();
}

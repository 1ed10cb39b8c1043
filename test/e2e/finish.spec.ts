import { randomUUID } from 'node:crypto';
import { createDemoWorkspace } from '../../dev/data/demo/createDemoWorkspace';
import { createTestWorkspace, type TestWorkspace } from '../../dev/data/testWorkspace';
import { listAccessibilityDefects } from './support/accessibility';
import { dragCardToColumn, expectCardTitles, openCardComposer } from './support/board';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getButtonByPrefix,
  getField,
  getVisibleText,
  goBack,
  openTab,
  openWorkspace,
} from './support/navigation';
import { getSheet, getTimerTabButton } from './support/time';
import { TOURS } from './support/tours';
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT, TABLET_VIEWPORT } from './support/viewports';

const DISPLAYS = [
  { viewport: SMALL_PHONE_VIEWPORT, colorScheme: 'light' },
  { viewport: TABLET_VIEWPORT, colorScheme: 'dark' },
] as const;

test.describe('accessibility', { tag: '@finish' }, () => {
  let workspace: TestWorkspace;

  test.beforeAll(async () => {
    ({ workspace } = await createDemoWorkspace());
  });

  for (const display of DISPLAYS) {
    test.describe(`${display.viewport.width} pt wide, ${display.colorScheme}`, () => {
      test.use(display);

      for (const [tourName, runTour] of Object.entries(TOURS)) {
        test(`no defects on ${tourName}`, async ({ page }) => {
          await runTour({
            page,
            workspace,
            onScreen: async name => {
              expect.soft(await listAccessibilityDefects(page), name).toEqual([]);
            },
          });
        });
      }
    });
  }
});

test('a new user gets from sign-up to a completed task', { tag: '@finish' }, async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Create an account').tap();
  await getField(page, 'Display name').fill('Noor Haddad');
  await getField(page, 'Email').fill(`${randomUUID()}@tidelane.test`);
  await getField(page, 'Password').fill('12345678');
  await getButton(page, 'Create account').tap();
  await getButton(page, 'Open email').tap();
  await getButton(page, 'Verify email').tap();

  await getField(page, 'New workspace').fill('Noor Design');
  await getButton(page, 'Create workspace').tap();
  await getButton(page, 'New project').tap();
  await getField(page, 'Project name').fill('Bakery logo');
  await getButton(page, 'Create project').tap();

  await openCardComposer(page, 'To Do');
  for (const title of ['Sketch ideas', 'Send the invoice']) {
    await getField(page, 'Card title').fill(title);
    await getField(page, 'Card title').press('Enter');
  }
  await getButton(page, 'Close').tap();
  await dragCardToColumn(page, 'Sketch ideas', 'Done');

  await expectCardTitles(page, 'To Do', ['Send the invoice']);
  await goBack(page);
  await expect(getButtonByPrefix(page, 'Bakery logo')).toContainText('2 tasks · 50% done');
});

test(
  'a sheet keeps its focused field and its footer in a shorter window',
  { tag: '@finish' },
  async ({ page }) => {
    await openWorkspace(page, await createTestWorkspace());
    await getButton(page, 'New project').tap();
    await getField(page, 'Client (optional)').tap();

    await page.setViewportSize({ width: PHONE_VIEWPORT.width, height: 280 });

    await expect(getButton(page, 'Create project')).toBeInViewport({ ratio: 1 });
    await expect(getField(page, 'Client (optional)')).toBeInViewport({ ratio: 1 });
  },
);

test('My time stays open when the tab bar becomes a rail', { tag: '@finish' }, async ({ page }) => {
  await openWorkspace(page, await createTestWorkspace());
  await getTimerTabButton(page).tap();

  await page.setViewportSize(TABLET_VIEWPORT);

  await expect(page.locator('[role=navigation]')).toHaveCSS('flex-direction', 'column');
  await expect(getSheet(page, 'My time')).toBeVisible();
});

test.describe('the only member of a workspace', { tag: '@finish' }, () => {
  test('finds unassigned tasks in My work', async ({ page }) => {
    const workspace = await createTestWorkspace();
    await workspace.addTasks([{ title: 'Send the invoice' }]);
    await openWorkspace(page, workspace);

    await openTab(page, 'My work');

    await expect(getButtonByPrefix(page, 'Send the invoice')).toBeVisible();
  });

  test('invites someone from the Team tab', async ({ page }) => {
    await openWorkspace(page, await createTestWorkspace());
    await openTab(page, 'Team');

    await getButton(page, 'Invite people').tap();
    await getField(page, 'Email addresses').fill('pat@tidelane.test');
    await getButton(page, 'Invite as member').tap();

    await expect(getVisibleText(page, '1 person invited')).toBeVisible();
  });
});

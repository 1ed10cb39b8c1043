import type { Page } from '@playwright/test';
import { addDays, getLocalDay } from '@tidelane/domain/days';
import { range } from 'es-toolkit';
import { getCard } from '../../test/e2e/support/board';
import { expect, test } from '../../test/e2e/support/fixtures';
import {
  getButton,
  getButtonByPrefix,
  getField,
  goBack,
  openFromMore,
  openProject,
  openTab,
  openWorkspace,
  signIn,
} from '../../test/e2e/support/navigation';
import { createDemoWorkspace } from '../data/demo/createDemoWorkspace';
import { auth } from '../data/server';
import { createTestAccount } from '../data/testAccount';
import { createTestWorkspace } from '../data/testWorkspace';
import { captureScreen } from './captureScreen';

const LONG_NAME = 'Alexandrina Konstantinopoulou-Featherstonehaugh of Lisbon';

const selectSegment = (page: Page, name: string) => page.getByRole('tab', { name }).click();

test('My work and Team', async ({ page }) => {
  const { workspace } = await createDemoWorkspace();
  await openWorkspace(page, workspace);
  await openTab(page, 'My work');
  await expect(getButtonByPrefix(page, 'Booking form copy')).toBeVisible();
  await captureScreen(page, 'my-work');
  await selectSegment(page, 'By project');
  await getButtonByPrefix(page, 'Reschedule Landing page').click();
  await captureScreen(page, 'my-work-reschedule');
  await getButton(page, 'Close').click();

  await openTab(page, 'Team');
  await captureScreen(page, 'team-now');
  await getButton(page, 'All projects').click();
  await captureScreen(page, 'team-scope');
  await getButton(page, 'Cancel').click();
  await getButtonByPrefix(page, 'Jo Silva').click();
  await captureScreen(page, 'team-person');
  await page.getByRole('checkbox').first().click();
  await getButton(page, 'Hand over 1 task').click();
  await captureScreen(page, 'team-hand-over');
  await getButton(page, 'Cancel').click();
  await goBack(page);

  await selectSegment(page, 'Workload');
  await captureScreen(page, 'team-workload');
  await page
    .getByRole('button', { name: /^Jo Silva.*heavy$/ })
    .first()
    .click();
  await captureScreen(page, 'team-workload-cell');
  await selectSegment(page, 'Weeks');
  await captureScreen(page, 'team-workload-weeks');

  await openTab(page, 'Projects');
  await openProject(page, 'Spring launch');
  await getButton(getCard(page, 'Get budget sign-off for paid ads'), 'Change assignees').click();
  await captureScreen(page, 'assignee-picker');
});

test('Members', async ({ page }) => {
  const { workspace } = await createDemoWorkspace();
  await workspace.admin.execute(workspace.id, 'invitation.send', {
    emails: ['pat@harbor.test'],
    role: 'viewer',
  });
  await openWorkspace(page, workspace);
  await openFromMore(page, 'Members');
  await getButtonByPrefix(page, 'pat@harbor.test').waitFor();
  await captureScreen(page, 'members');
  await getButtonByPrefix(page, 'pat@harbor.test').click();
  await captureScreen(page, 'members-invitation');
  await getButton(page, 'Close').click();
  await getButtonByPrefix(page, 'Jo Silva').click();
  await page.getByRole('radio', { name: 'Viewer' }).click();
  await captureScreen(page, 'members-role');
  await getButton(page, 'Close').click();
  await getButton(page, 'Invite').click();
  await getField(page, 'Email addresses').fill('sam@harbor.test, kim@harbor');
  await getButton(page, 'Invite as member').click();
  await captureScreen(page, 'members-invite');
});

test('email verification and a received invitation', async ({ page }) => {
  const workspace = await createTestWorkspace();
  const invitee = await createTestAccount({ isEmailVerified: false });
  await workspace.admin.execute(workspace.id, 'invitation.send', {
    emails: [invitee.email],
    role: 'member',
  });
  await signIn(page, invitee);
  await captureScreen(page, 'members-verify-email');
  await auth.updateUser(invitee.id, { emailVerified: true });
  await getButton(page, 'Check again').click();
  await getButton(page, 'Accept').waitFor();
  await captureScreen(page, 'members-received-invitation');
});

test('a viewer offline in a large team with long text', async ({ page, context }) => {
  const workspace = await createTestWorkspace({ project: { name: LONG_NAME } });
  const member = await workspace.addMember('member', { name: LONG_NAME });
  const viewer = await workspace.addMember('viewer', { name: 'Vera Novak' });
  await Promise.all(
    range(16).map(index => workspace.addMember('member', { name: `Sam ${index + 1}` })),
  );
  const today = getLocalDay(Date.now());
  await workspace.addTasks(
    range(7).map(index => ({
      title: `${LONG_NAME} ${LONG_NAME}`,
      column: 'In Progress',
      assignee_ids: [member.id, workspace.admin.id],
      start_date: addDays(today, -400),
      due_date: addDays(today, index === 0 ? -390 : index),
    })),
  );
  await openWorkspace(page, workspace, viewer);
  await openTab(page, 'My work');
  await getButton(page, 'See the team').waitFor();
  await captureScreen(page, 'my-work-viewer');
  await context.setOffline(true);
  await getButton(page, 'See the team').click();
  await expect(getButtonByPrefix(page, 'Offline')).toBeVisible();
  await captureScreen(page, 'team-long-text');
  await getButtonByPrefix(page, LONG_NAME).click();
  await captureScreen(page, 'team-person-viewer');
  await goBack(page);
  await selectSegment(page, 'Workload');
  await page.mouse.wheel(0, 400);
  await captureScreen(page, 'team-workload-scrolled');
  await openFromMore(page, 'Members');
  await captureScreen(page, 'members-viewer');
});

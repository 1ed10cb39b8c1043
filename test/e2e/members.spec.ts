import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { createTestAccount } from '../../dev/data/testAccount';
import { createTestWorkspace, type TestWorkspace } from '../../dev/data/testWorkspace';
import { expect, test } from './support/fixtures';
import {
  chooseMenuItem,
  getButton,
  getButtonByPrefix,
  getField,
  getVisibleText,
  openFromMore,
  openWorkspace,
  signIn,
  submitSignIn,
} from './support/navigation';

async function openMembers(page: Page, workspace: TestWorkspace, account = workspace.admin) {
  await openWorkspace(page, workspace, account);
  await openFromMore(page, 'Members');
}

function inviteMember(workspace: TestWorkspace, email: string) {
  return workspace.admin.execute(workspace.id, 'invitation.send', {
    emails: [email],
    role: 'member',
  });
}

test.describe('members', { tag: '@people' }, () => {
  test('acceptance 4: the last admin cannot demote themself', async ({ page }) => {
    const workspace = await createTestWorkspace();
    await openMembers(page, workspace);

    await getButtonByPrefix(page, 'Ana Lima').click();
    await page.getByRole('radio', { name: /^Member/ }).click();
    await getButton(page, 'Save role').click();

    await expect(page.getByRole('alert')).toHaveText('Workspace needs an admin');
    expect(await workspace.fetchAll('members')).toMatchObject([{ role: 'admin' }]);
  });

  test('an admin invites several addresses from a kept draft, then revokes one', async ({
    page,
  }) => {
    await openMembers(page, await createTestWorkspace());
    await getButton(page, 'Invite').click();
    await getField(page, 'Email addresses').fill(
      ' Pat@Example.com , pat@example.com\nsam@example.com',
    );
    await getButton(page, 'Close').click();

    await getButton(page, 'Invite').click();
    await page.getByRole('radio', { name: 'Viewer' }).click();
    await getButton(page, 'Invite as viewer').click();
    await expect(getVisibleText(page, '2 people invited')).toBeVisible();

    await getButtonByPrefix(page, 'sam@example.com').click();
    await chooseMenuItem(page, 'Revoke invitation');
    await expect(getButtonByPrefix(page, 'pat@example.com')).toContainText('Viewer');
    await expect(getButtonByPrefix(page, 'sam@example.com')).toBeHidden();
  });

  test('someone who signs up later sees the invitation once verified, and joins', async ({
    page,
  }) => {
    const workspace = await createTestWorkspace();
    const email = `${randomUUID()}@tidelane.test`;
    await inviteMember(workspace, email);

    await page.goto('/');
    await getButton(page, 'Create an account').click();
    await getField(page, 'Display name').fill('Pat Doe');
    await getField(page, 'Email').fill(email);
    await getField(page, 'Password').fill('long-enough');
    await getButton(page, 'Create account').click();
    await expect(getVisibleText(page, 'Create your first workspace')).toBeVisible();
    await getButton(page, 'Resend email').click();
    await expect(getVisibleText(page, 'Email sent')).toBeVisible();
    await expect(getButton(page, 'Accept')).toBeHidden();

    await getButton(page, 'Open email').click();
    await getButton(page, 'Verify email').click();
    await getButton(page, 'Accept').click();
    await getButton(page, `Switch workspace, now ${workspace.name}`).click();
    await expect(getButtonByPrefix(page, workspace.name)).toContainText('Member');
  });

  test('the Workspace list omits an expired invitation', async ({ page }) => {
    const invitee = await createTestAccount();
    const expiredWorkspace = await createTestWorkspace({ name: 'Expired' });
    await inviteMember(expiredWorkspace, invitee.email);
    await inviteMember(await createTestWorkspace({ name: 'Current' }), invitee.email);
    const [invitation] = await expiredWorkspace.fetchAll('invitations');
    await expiredWorkspace.seed(({ transaction, now }) =>
      transaction.update('invitations', invitation!, { expires_at: now }),
    );

    await signIn(page, invitee);

    await expect(page.getByRole('group', { name: /^Invitation to/ })).toHaveText([/^Current/]);
  });

  test("a role change and a removal take effect on the member's open screen", async ({ page }) => {
    const workspace = await createTestWorkspace();
    const member = await workspace.addMember('member');
    await openMembers(page, workspace, member);
    await expect(getVisibleText(page, 'Ana Lima')).toBeVisible();
    await expect(getButton(page, 'Invite')).toBeHidden();

    await workspace.admin.execute(workspace.id, 'member.set_role', {
      user_id: member.id,
      role: 'admin',
    });
    await expect(getButton(page, 'Invite')).toBeVisible();

    await workspace.admin.execute(workspace.id, 'member.remove', { user_id: member.id });
    await expect(
      getVisibleText(page, `You no longer have access to ${workspace.name}`),
    ).toBeVisible();
  });

  test('the last admin is told why they cannot leave before any confirmation', async ({ page }) => {
    const workspace = await createTestWorkspace();
    await workspace.addMember('member');
    await openWorkspace(page, workspace);
    await openFromMore(page, 'Members');

    await getButton(page, 'Leave workspace').click();

    await expect(page.getByRole('status')).toContainText('Workspace needs an admin');
  });

  test('a viewer leaves the workspace', async ({ page }) => {
    const workspace = await createTestWorkspace();
    await openMembers(page, workspace, await workspace.addMember('viewer'));

    await getButton(page, 'Leave workspace').click();
    await getButton(page, 'Leave').click();

    await expect(getVisibleText(page, 'Create your first workspace')).toBeVisible();
  });

  test('a password is reset through the development mailbox', async ({ page }) => {
    const { email } = await createTestAccount();
    await page.goto('/');
    await getField(page, 'Email').fill(email);
    await getButton(page, 'Forgot password').click();
    await getButton(page, 'Send reset link').click();

    await getButton(page, 'Open email').click();
    await getField(page, 'New password').fill('a-new-password');
    await Promise.all([
      page.waitForResponse(/accounts:resetPassword/),
      getButton(page, 'Reset password').click(),
    ]);

    await getButton(page, 'Back to sign in').click();
    await submitSignIn(page, { email, password: 'a-new-password' });
    await expect(page.getByRole('heading', { name: 'Workspaces' })).toBeVisible();
  });
});

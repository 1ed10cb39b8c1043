import { LIMITS } from '@tidelane/domain/limits';
import { getInvitationId } from '@tidelane/domain/members/invitations';
import type { Role } from '@tidelane/domain/model/member';
import { range } from 'es-toolkit';
import { fetchDocument } from '../../dev/data/server';
import { createTestAccount, type TestAccount } from '../../dev/data/testAccount';
import { createTestWorkspace, type TestWorkspace } from '../../dev/data/testWorkspace';
import {
  expireInvitationsUntil,
  markExpiredInvitations,
} from '../src/members/markExpiredInvitations';

const DAY_MS = 24 * 60 * 60 * 1000;
const UNAVAILABLE_MESSAGE = 'This invitation is no longer available';

let workspace: TestWorkspace;
let invitee: TestAccount;

beforeEach(async () => {
  [workspace, invitee] = await Promise.all([createTestWorkspace(), createTestAccount()]);
});

function sendInvitations(emails = [invitee.email], role: Role = 'member') {
  return workspace.admin.execute(workspace.id, 'invitation.send', { emails, role });
}

function getReference() {
  return { invitation_id: getInvitationId(workspace.id, invitee.email) };
}

function acceptInvitation(account = invitee) {
  return account.execute(workspace.id, 'invitation.accept', getReference());
}

function fetchInvitation() {
  return fetchDocument('invitations', { id: getReference().invitation_id });
}

function fetchMembership() {
  return fetchDocument('members', { workspace_id: workspace.id, id: invitee.id });
}

function backdateInvitation(dayCount: number) {
  return workspace.seed(({ transaction }) => {
    const invitation = transaction.get('invitations', { id: getReference().invitation_id })!;
    transaction.update('invitations', invitation, {
      sent_at: invitation.sent_at - dayCount * DAY_MS,
      expires_at: invitation.expires_at - dayCount * DAY_MS,
    });
  });
}

describe('sending', () => {
  test('two spellings of an address make one invitation, with the later role', async () => {
    await sendInvitations([' Pat@Example.com '], 'admin');
    await sendInvitations(['pat@example.com'], 'viewer');
    expect(await workspace.fetchAll('invitations')).toMatchObject([
      { email: 'pat@example.com', role: 'viewer', status: 'pending' },
    ]);
  });

  test("a member's address is skipped and reported", async () => {
    expect(await sendInvitations([workspace.admin.email, invitee.email])).toEqual({
      invitation_ids: [getReference().invitation_id],
      skipped_count: 1,
    });
  });

  test('inviting only members is refused', async () => {
    await expect(sendInvitations([workspace.admin.email])).rejects.toThrow(
      'This person is already in the workspace',
    );
  });

  test('renewed and revoked invitations count toward the daily limit', async () => {
    await sendInvitations();
    await workspace.admin.execute(workspace.id, 'invitation.renew', getReference());
    await workspace.admin.execute(workspace.id, 'invitation.revoke', getReference());

    const emails = range(LIMITS.invitationsPerDay - 1).map(index => `guest${index}@example.com`);
    await expect(sendInvitations(emails)).rejects.toThrow(
      'You can send at most 200 invitations a day',
    );
    expect((await sendInvitations(emails.slice(1))).invitation_ids).toHaveLength(198);
  });
});

describe('answering', () => {
  test('accepting grants the invited role', async () => {
    await sendInvitations([invitee.email], 'viewer');
    await acceptInvitation();
    expect(await fetchMembership()).toMatchObject({ role: 'viewer', email: invitee.email });
  });

  test('an unverified account with the invited address cannot accept', async () => {
    invitee = await createTestAccount({ isEmailVerified: false });
    await sendInvitations();
    await expect(acceptInvitation()).rejects.toThrow('Verify your email address first');
  });

  test('another address cannot accept', async () => {
    await sendInvitations();
    await expect(acceptInvitation(await createTestAccount())).rejects.toThrow(UNAVAILABLE_MESSAGE);
  });

  test('an invitation does not admit to another workspace', async () => {
    const [otherWorkspace] = await Promise.all([createTestWorkspace(), sendInvitations()]);
    await expect(
      invitee.execute(otherWorkspace.id, 'invitation.accept', getReference()),
    ).rejects.toThrow(UNAVAILABLE_MESSAGE);
  });

  test('a declined invitation cannot be accepted', async () => {
    await sendInvitations();
    await invitee.execute(workspace.id, 'invitation.decline', getReference());
    await expect(acceptInvitation()).rejects.toThrow(UNAVAILABLE_MESSAGE);
  });

  test('a revoked invitation cannot be accepted', async () => {
    await sendInvitations();
    await workspace.admin.execute(workspace.id, 'invitation.revoke', getReference());
    await expect(acceptInvitation()).rejects.toThrow(UNAVAILABLE_MESSAGE);
  });

  test("another workspace's admin cannot revoke it", async () => {
    const [{ id, admin }] = await Promise.all([createTestWorkspace(), sendInvitations()]);
    await expect(admin.execute(id, 'invitation.revoke', getReference())).rejects.toThrow(
      UNAVAILABLE_MESSAGE,
    );
  });
});

describe('after a removal', () => {
  beforeEach(async () => {
    await sendInvitations();
    await acceptInvitation();
    await workspace.admin.execute(workspace.id, 'member.remove', { user_id: invitee.id });
  });

  test('the accepted invitation cannot be used again', async () => {
    await expect(acceptInvitation()).rejects.toThrow(UNAVAILABLE_MESSAGE);
  });

  test('rejoining clears the former-member lists', async () => {
    await sendInvitations();
    await acceptInvitation();
    const stored = await fetchDocument('workspaces', { id: workspace.id });
    expect([stored?.former_member_ids, stored?.former_member_names]).toEqual([[], {}]);
  });
});

describe('expiry', () => {
  beforeEach(() => sendInvitations());

  test('an invitation can be accepted on day 7', async () => {
    await backdateInvitation(6.9);
    await markExpiredInvitations();
    await acceptInvitation();
    expect(await fetchMembership()).toMatchObject({ role: 'member' });
  });

  test('an invitation cannot be accepted on day 8, even before the scheduled job runs', async () => {
    await backdateInvitation(7);
    await expect(acceptInvitation()).rejects.toThrow('This invitation has expired');
  });

  test('the scheduled job marks an invitation as expired on day 8', async () => {
    await backdateInvitation(7);
    await markExpiredInvitations();
    expect(await fetchInvitation()).toMatchObject({ status: 'expired' });
  });

  test('the scheduled job waits for an expiry that comes before its next run', async () => {
    const expires_at = Date.now() + 1_000;
    await workspace.seed(({ transaction }) => {
      const invitation = transaction.get('invitations', { id: getReference().invitation_id })!;
      transaction.update('invitations', invitation, { expires_at });
    });

    await expireInvitationsUntil(expires_at);

    const invitation = await fetchInvitation();
    expect(invitation?.status).toBe('expired');
    expect(invitation?.updated_at).toBeGreaterThanOrEqual(expires_at);
  });

  test('a renewed invitation can be accepted', async () => {
    await backdateInvitation(30);
    await markExpiredInvitations();
    await workspace.admin.execute(workspace.id, 'invitation.renew', getReference());
    await acceptInvitation();
    expect(await fetchMembership()).toMatchObject({ role: 'member' });
  });
});

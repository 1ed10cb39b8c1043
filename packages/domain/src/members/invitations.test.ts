import { range } from 'es-toolkit';
import { MemoryWorkspace } from '../../../../dev/data/MemoryWorkspace';
import { LIMITS } from '../limits';

function sendInvitations(workspace, count) {
  const emails = range(count).map(index => `guest${index}@example.com`);
  workspace.execute('invitation.send', { emails, role: 'member' });
}

function createWorkspaceAtLimit() {
  const workspace = new MemoryWorkspace(Date.parse('2027-03-10T23:00Z'));
  sendInvitations(workspace, LIMITS.invitationsPerDay);
  return workspace;
}

test('deleting a workspace does not reset the daily limit', () => {
  const workspace = createWorkspaceAtLimit();
  workspace.execute('workspace.delete', {});
  workspace.finishJobs();

  expect(() => sendInvitations(new MemoryWorkspace(workspace.now, workspace.database), 1)).toThrow(
    'You can send at most 200 invitations a day',
  );
});

test('the daily limit resets at midnight UTC', () => {
  const workspace = createWorkspaceAtLimit();
  workspace.now = Date.parse('2027-03-11T00:00Z');

  sendInvitations(workspace, 1);

  expect(workspace.listDocuments('invitations')[0].sent_at).toBe(workspace.now);
});

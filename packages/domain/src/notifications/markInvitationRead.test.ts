import { randomUUID } from 'node:crypto';
import { MemoryWorkspace, getMemoryEmail } from '../../../../dev/data/MemoryWorkspace';
import { getInvitationId } from '../members/invitations';
import { insertNotifications } from './insertNotifications';

const INVITEE_EMAIL = getMemoryEmail('jo');

/** Also writes the notification, as the `notifyOfInvitation` function does. */
function sendInvitation(workspace) {
  workspace.execute('invitation.send', { emails: [INVITEE_EMAIL], role: 'member' });
  const payload = { workspace_id: workspace.id, user_names: {} };
  const notification = { id: randomUUID(), user_id: 'jo', type: 'invited', payload };
  workspace.runSeed('jo', ({ transaction, now }) =>
    insertNotifications(transaction, [notification], now),
  );
}

test.each(['invitation.accept', 'invitation.decline'])(
  '%s marks the notifications of that invitation read',
  type => {
    const workspace = new MemoryWorkspace(Date.parse('2027-03-10T09:00Z'));
    const otherWorkspace = new MemoryWorkspace(workspace.now, workspace.database);
    [workspace, workspace, otherWorkspace].forEach(sendInvitation);

    const invitation_id = getInvitationId(workspace.id, INVITEE_EMAIL);
    workspace.execute(type, { invitation_id }, { userId: 'jo' });

    expect(workspace.listDocuments('notifications').map(({ read }) => read)).toEqual([
      true,
      true,
      false,
    ]);
  },
);

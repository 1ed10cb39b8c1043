import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { MemoryWorkspace } from '../../../../dev/data/MemoryWorkspace';
import { encodeMention } from '../comments/mentions';
import { describeNotification } from './describeNotification';

/** Creates a comment that mentions each of `memberIds`. */
function createFixture(memberIds: string[]) {
  const workspace = new MemoryWorkspace(Date.parse('2027-03-10T09:00Z'));
  memberIds.forEach(id => workspace.addMember(id, 'member'));
  const reference = { ...workspace.addTask(workspace.addProject()), comment_id: randomUUID() };
  workspace.execute('comment.create', {
    ...reference,
    body: memberIds.map(encodeMention).join(' '),
  });
  return { workspace, reference };
}

test('an edit reaches the notifications of members, and not those of former members', () => {
  const { workspace, reference } = createFixture(['jo', 'sam']);
  // `member.remove` would purge the notification.
  const member = workspace.listDocuments('members').find(({ id }) => id === 'sam');
  workspace.runSeed('ana', ({ transaction }) => transaction.delete('members', member));

  workspace.execute('comment.edit', { ...reference, body: 'The new rate is 90' });

  expect(workspace.listDocuments('notifications')).toMatchObject([
    { user_id: 'jo', payload: { comment: { body: 'The new rate is 90' } } },
  ]);
});

describe('the notification of a member who is mentioned after the end of the excerpt', () => {
  // A mention and its space take 32 characters, so an excerpt of 240 holds seven.
  const memberIds = range(20).map(index => `user${index}`.padEnd(28, '_'));
  const recipientId = memberIds.at(-1);

  function createNotification() {
    const notifications = createFixture(memberIds).workspace.listDocuments('notifications');
    return notifications.find(({ user_id }) => user_id === recipientId);
  }

  test('says that they were mentioned', () => {
    expect(describeNotification(createNotification(), 'en-US').headline).toBe('ana mentioned you');
  });

  test('names only the author, the members in the excerpt and its recipient', () => {
    expect(createNotification().named_user_ids).toEqual([
      'ana',
      ...memberIds.slice(0, 7),
      recipientId,
    ]);
  });
});

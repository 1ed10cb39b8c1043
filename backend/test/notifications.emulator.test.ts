import { encodeMention } from '@tidelane/domain/comments/mentions';
import { queryByUser } from '@tidelane/domain/data/scopeQueries';
import { getBoardLink, getTaskLink } from '@tidelane/domain/links';
import { getInvitationId } from '@tidelane/domain/members/invitations';
import type { Task } from '@tidelane/domain/model/task';
import { describeNotification } from '@tidelane/domain/notifications/describeNotification';
import { getNotificationLink } from '@tidelane/domain/notifications/getNotificationLink';
import { END_OF_LIST } from '@tidelane/domain/ordering';
import { getTaskReference } from '@tidelane/domain/tasks/requireTask';
import { randomUUID } from 'node:crypto';
import { fetchNotifications } from '../../dev/data/notifications';
import { database, fetchDocuments } from '../../dev/data/server';
import { addComments } from '../../dev/data/taskContent';
import { buildCommand, createTestAccount, type TestAccount } from '../../dev/data/testAccount';
import { createTestDevice, disposeTestDevices } from '../../dev/data/testDevice';
import { createTestWorkspace, type TestWorkspace } from '../../dev/data/testWorkspace';
import { pollUntil } from '../../dev/process/pollUntil';
import { notifyInvitee } from '../src/notifications/notifyInvitee';

let workspace: TestWorkspace;
let ana: TestAccount;
let jo: TestAccount;

beforeAll(async () => {
  workspace = await createTestWorkspace();
  ana = workspace.admin;
});

beforeEach(async () => {
  jo = await workspace.addMember('member', { name: 'Jo Silva' });
});

afterEach(disposeTestDevices);

async function addTask(assignees: TestAccount[] = [], title = 'Brief') {
  const [task] = await workspace.addTasks([{ title, assignee_ids: assignees.map(({ id }) => id) }]);
  return task!;
}

async function fetchTexts(account: TestAccount) {
  const notifications = await fetchNotifications(account);
  return notifications.map(notification => describeNotification(notification, 'en-US'));
}

async function fetchLinks(account: TestAccount) {
  return (await fetchNotifications(account)).map(getNotificationLink);
}

function buildAssignment(tasks: Task[], assignees: TestAccount[]) {
  const changes = { add_assignee_ids: assignees.map(({ id }) => id) };
  return { edits: tasks.map(task => ({ ...getTaskReference(task), changes })) };
}

describe('assigned', () => {
  test('notifies the added assignee, with a link to the task', async () => {
    const task = await addTask();
    await ana.execute(workspace.id, 'task.bulk_update', buildAssignment([task], [jo]));

    expect(await fetchTexts(jo)).toEqual([
      { headline: 'Ana Lima assigned you a task', subject: 'Brief' },
    ]);
    expect(await fetchLinks(jo)).toEqual([getTaskLink(task)]);
  });

  test('does not notify the actor', async () => {
    await jo.execute(workspace.id, 'task.bulk_update', buildAssignment([await addTask()], [jo]));
    expect(await fetchNotifications(jo)).toEqual([]);
  });

  test('does not notify a user who turned the type off', async () => {
    const pref = { user_id: jo.id, type: 'assigned', enabled: false };
    await database.doc(`users/${jo.id}/prefs/assigned`).set(pref);
    await ana.execute(workspace.id, 'task.bulk_update', buildAssignment([await addTask()], [jo]));
    expect(await fetchNotifications(jo)).toEqual([]);
  });

  test('a command delivered twice notifies once', async () => {
    const payload = buildAssignment([await addTask()], [jo]);
    const command = buildCommand(workspace.id, 'task.bulk_update', payload);
    await ana.sendCommands([command, command]);
    expect(await fetchNotifications(jo)).toMatchObject([{ payload: { task_count: 1 } }]);
  });

  test('a bulk change split into two commands makes one notification', async () => {
    const tasks = await workspace.addTasks(['A', 'B', 'C'].map(title => ({ title })));
    const { commands } = await createTestDevice(ana, workspace.id);

    commands.dispatch('task.bulk_update', buildAssignment(tasks.slice(0, 2), [jo]));
    commands.dispatch('task.bulk_update', buildAssignment(tasks.slice(2), [jo]));
    await commands.waitUntilSent();

    expect(await fetchTexts(jo)).toEqual([
      { headline: 'Ana Lima assigned you 3 tasks', subject: 'A and 2 more' },
    ]);
  });

  test('two separate changes make two notifications', async () => {
    await ana.execute(workspace.id, 'task.bulk_update', buildAssignment([await addTask()], [jo]));
    await ana.execute(workspace.id, 'task.bulk_update', buildAssignment([await addTask()], [jo]));
    expect(await fetchNotifications(jo)).toHaveLength(2);
  });
});

describe('moved', () => {
  function moveTask(task: Task, columnName: string) {
    const column_id = workspace.project.getColumnId(columnName);
    const payload = { ...getTaskReference(task), ...END_OF_LIST, column_id };
    return ana.execute(workspace.id, 'task.move', payload);
  }

  test('notifies the assignees of a move to another column', async () => {
    await moveTask(await addTask([jo]), 'Done');
    expect(await fetchTexts(jo)).toEqual([
      { headline: 'Ana Lima moved a task to Done', subject: 'Brief' },
    ]);
  });

  test('does not notify of a move within a column', async () => {
    const task = await addTask([jo]);
    await addTask();
    await moveTask(task, 'To Do');
    expect(await fetchNotifications(jo)).toEqual([]);
  });

  test('a bulk move makes one notification, with a link to the board', async () => {
    const tasks = [await addTask([jo]), await addTask([jo])];
    await ana.execute(workspace.id, 'task.bulk_move', {
      project_id: workspace.project.id,
      column_id: workspace.project.getColumnId('Done'),
      task_ids: tasks.map(task => task.id),
    });
    expect(await fetchLinks(jo)).toEqual([getBoardLink(workspace.id, workspace.project.id)]);
  });
});

describe('commented', () => {
  async function createComment(author: TestAccount, task: Task, body: string) {
    const reference = { ...getTaskReference(task), comment_id: randomUUID() };
    await author.execute(workspace.id, 'comment.create', { ...reference, body });
    return reference;
  }

  test('notifies assignees, the creator, earlier commenters and mentioned members', async () => {
    const assignee = await workspace.addMember('member');
    const commenter = await workspace.addMember('member');
    const viewer = await workspace.addMember('viewer');
    const task = await addTask([assignee, jo]);
    await addComments(workspace, task, [{ author_id: commenter.id, body: 'First' }]);

    const { comment_id } = await createComment(jo, task, `${encodeMention(viewer.id)} look`);

    const { docs } = await database
      .collectionGroup('notifications')
      .where('comment_id', '==', comment_id)
      .get();
    expect(docs.map(snapshot => snapshot.get('user_id')).sort()).toEqual(
      [ana.id, assignee.id, commenter.id, viewer.id].sort(),
    );
  });

  test('does not notify a former member', async () => {
    const task = await addTask();
    await addComments(workspace, task, [{ author_id: jo.id, body: 'First' }]);
    await jo.execute(workspace.id, 'member.leave', {});
    await createComment(ana, task, 'Second');
    expect(await fetchNotifications(jo)).toEqual([]);
  });

  test('an edit notifies a newly mentioned member', async () => {
    const reference = await createComment(ana, await addTask(), 'Look');
    const body = `Look, ${encodeMention(jo.id)}`;
    await ana.execute(workspace.id, 'comment.edit', { ...reference, body });
    expect(await fetchTexts(jo)).toEqual([
      { headline: 'Ana Lima mentioned you', subject: 'Brief', excerpt: 'Look, @Jo Silva' },
    ]);
  });

  test('an edit replaces the excerpt', async () => {
    const reference = await createComment(ana, await addTask([jo]), 'Draft');
    await ana.execute(workspace.id, 'comment.edit', { ...reference, body: 'Final' });
    expect(await fetchTexts(jo)).toMatchObject([{ excerpt: 'Final' }]);
  });

  test('deleting a comment deletes its notifications', async () => {
    const reference = await createComment(ana, await addTask([jo]), 'Mistake');
    await ana.execute(workspace.id, 'comment.delete', reference);
    expect(await fetchNotifications(jo)).toEqual([]);
  });
});

test('deleting a task deletes its notifications', async () => {
  const reference = getTaskReference(await addTask([jo]));
  await ana.execute(workspace.id, 'comment.create', {
    ...reference,
    comment_id: randomUUID(),
    body: 'The rate is 90',
  });
  expect(await fetchNotifications(jo)).toHaveLength(1);

  await ana.execute(workspace.id, 'task.delete', reference);

  await pollUntil(async () => (await workspace.fetchAll('jobs')).length === 0);
  expect(await fetchNotifications(jo)).toEqual([]);
});

describe('invited', () => {
  async function sendInvitation({ email }: TestAccount) {
    await ana.execute(workspace.id, 'invitation.send', { emails: [email], role: 'member' });
    return getInvitationId(workspace.id, email);
  }

  test('a trigger delivered twice notifies the invitee once', async () => {
    const invitee = await createTestAccount();
    const invitationId = await sendInvitation(invitee);
    await pollUntil(async () => (await fetchNotifications(invitee)).length > 0);

    await notifyInvitee(invitationId);

    expect(await fetchTexts(invitee)).toEqual([
      { headline: 'Ana Lima invited you to a workspace', subject: 'Northlight Studio' },
    ]);
  });

  test('revoking the invitation marks its notification read', async () => {
    const invitee = await createTestAccount();
    const invitation_id = await sendInvitation(invitee);
    await pollUntil(async () => (await fetchNotifications(invitee)).length > 0);

    await ana.execute(workspace.id, 'invitation.revoke', { invitation_id });

    await pollUntil(async () => (await fetchNotifications(invitee)).every(({ read }) => read));
    expect(await fetchNotifications(invitee)).toMatchObject([{ type: 'invited', read: true }]);
  });

  test('does not notify an account whose email is not verified', async () => {
    const invitee = await createTestAccount({ isEmailVerified: false });
    await notifyInvitee(await sendInvitation(invitee));
    expect(await fetchNotifications(invitee)).toEqual([]);
  });
});

test('registering a push token takes it from the previous user', async () => {
  const token = randomUUID();
  for (const [index, { id }] of [ana, jo].entries()) {
    const registration = { user_id: id, token, platform: 'ios', updated_at: new Date(index + 1) };
    await database.doc(`users/${id}/push_tokens/${token}`).set(registration);
  }

  await pollUntil(
    async () => (await fetchDocuments(queryByUser('push_tokens', ana.id))).length === 0,
  );

  expect(await fetchDocuments(queryByUser('push_tokens', jo.id))).toMatchObject([{ token }]);
});

import { DELETE_ACCOUNT_CALLABLE } from '@tidelane/domain/account/deletionPlan';
import { insertAttachment } from '@tidelane/domain/attachments/insertAttachment';
import { encodeMention } from '@tidelane/domain/comments/mentions';
import { getInvitationId } from '@tidelane/domain/members/invitations';
import { COLLECTIONS } from '@tidelane/domain/model/collections';
import { describeNotification } from '@tidelane/domain/notifications/describeNotification';
import { getEditBase } from '@tidelane/domain/taskEdits/editBase';
import { getTaskReference } from '@tidelane/domain/tasks/requireTask';
import { deleteUser } from 'firebase/auth';
import { randomUUID } from 'node:crypto';
import { fetchNotifications } from '../../dev/data/notifications';
import { auth, database, fetchDocument } from '../../dev/data/server';
import { createTestAccount, type TestAccount } from '../../dev/data/testAccount';
import { createTestDevice, disposeTestDevices } from '../../dev/data/testDevice';
import { createTestWorkspace, type TestWorkspace } from '../../dev/data/testWorkspace';
import { pollUntil } from '../../dev/process/pollUntil';
import { requestAccountDeletion } from '../src/account/deleteAccount';

afterEach(disposeTestDevices);

async function hasAuthUser(account: TestAccount) {
  return (await auth.getUsers([{ uid: account.id }])).users.length > 0;
}

async function waitForCleanup(account: TestAccount) {
  const jobs = database.collection('jobs').where('actor_id', '==', account.id);
  await pollUntil(async () => !(await fetchDocument('users', account)));
  await pollUntil(async () => (await jobs.get()).empty);
}

/** Scans every collection, and returns the paths of the documents that contain one of `texts`. */
async function findDocumentsContaining(texts: string[]) {
  const paths = [];
  for (const collection of COLLECTIONS) {
    for (const snapshot of (await database.collectionGroup(collection).get()).docs) {
      const json = JSON.stringify(snapshot.data());
      if (texts.some(text => json.includes(text))) paths.push(snapshot.ref.path);
    }
  }
  return paths;
}

test('a new name and photo reach the membership', async () => {
  const workspace = await createTestWorkspace();
  const profile = { display_name: 'Ana Berg', avatar_url: 'data:image/png;base64,AAAA' };

  await database.doc(`users/${workspace.admin.id}`).update(profile);
  await pollUntil(async () => (await workspace.fetchAll('members'))[0]?.avatar_url !== null);

  expect(await workspace.fetchAll('members')).toMatchObject([profile]);
});

describe('after a deletion that the app does not follow with deleteUser', () => {
  let workspace: TestWorkspace;
  let account: TestAccount;

  beforeAll(async () => {
    workspace = await createTestWorkspace();
    account = await createTestAccount({ name: `Jo ${randomUUID()}` });
    const { id, admin } = workspace;
    const task = (await workspace.addTasks([{ title: 'Brief' }]))[0]!;
    const buildComment = (body: string) => ({
      ...getTaskReference(task),
      comment_id: randomUUID(),
      body,
    });
    const changes = { add_assignee_ids: [account.id] };

    await admin.execute(id, 'invitation.send', { emails: [account.email], role: 'member' });
    await account.execute(id, 'invitation.accept', {
      invitation_id: getInvitationId(id, account.email),
    });
    await admin.execute(id, 'task.update', { ...getEditBase(task), changes });
    await account.execute(id, 'comment.create', buildComment(`Ask ${encodeMention(account.id)}`));
    await admin.execute(id, 'comment.create', buildComment(`Thanks ${encodeMention(account.id)}`));

    const formerWorkspace = await createTestWorkspace();
    await formerWorkspace.addAccount(account, 'member');
    await account.execute(formerWorkspace.id, 'member.leave', {});
    await createTestWorkspace({ admin: account });

    await account.callFunction(DELETE_ACCOUNT_CALLABLE, {});
    await waitForCleanup(account);
  });

  test("no document holds the person's email or name", async () => {
    expect(await findDocumentsContaining([account.email, account.name])).toEqual([]);
  });

  test("the person's own documents are gone", async () => {
    expect(await database.doc(`users/${account.id}`).listCollections()).toEqual([]);
  });

  test('other people\'s notifications say "Deleted user"', async () => {
    const [notification] = await fetchNotifications(workspace.admin);
    expect(describeNotification(notification!, 'en-US')).toMatchObject({
      headline: 'Deleted user commented',
      excerpt: 'Ask @Deleted user',
    });
  });

  test('the team keeps the comments', async () => {
    expect(await workspace.fetchAll('comments')).toHaveLength(2);
  });

  test('open tasks lose the assignee', async () => {
    expect(await workspace.fetchAll('tasks')).toMatchObject([{ assignee_ids: [] }]);
  });

  test('the server deletes the Auth user', async () => {
    await pollUntil(async () => !(await hasAuthUser(account)));
    await expect(auth.getUserByEmail(account.email)).rejects.toThrow('no user record');
  });
});

test('a workspace with no other member is deleted, and the keys of its files are returned', async () => {
  const workspace = await createTestWorkspace();
  const [task] = await workspace.addTasks([{ title: 'Brief' }]);
  const file = { file_name: 'brief.txt', mime: 'text/plain', size_bytes: 1 };
  const attachmentId = randomUUID();
  await workspace.seed(context => insertAttachment(context, task!, attachmentId, file));

  const result = await workspace.admin.callFunction(DELETE_ACCOUNT_CALLABLE, {});
  await waitForCleanup(workspace.admin);

  expect(result).toEqual({ removed_storage_keys: [`${workspace.id}/${task!.id}/${attachmentId}`] });
  expect(await workspace.fetchAll('tasks')).toEqual([]);
});

test('the sole admin of workspaces with other members is refused, with their names', async () => {
  const admin = await createTestAccount();
  for (const name of ['Harbor', 'Northlight']) {
    await (await createTestWorkspace({ admin, name })).addMember('viewer');
  }

  await expect(admin.callFunction(DELETE_ACCOUNT_CALLABLE, {})).rejects.toThrow(
    'You are the only admin of Harbor, Northlight.',
  );
  expect(await fetchDocument('users', admin)).toBeDefined();
});

test('deleting an unverified account keeps the invitations to its address', async () => {
  const workspace = await createTestWorkspace();
  const account = await createTestAccount({ isEmailVerified: false });
  const emails = [account.email];
  await workspace.admin.execute(workspace.id, 'invitation.send', { emails, role: 'member' });

  await account.callFunction(DELETE_ACCOUNT_CALLABLE, {});
  await waitForCleanup(account);

  expect(await workspace.fetchAll('invitations')).toMatchObject([{ status: 'pending' }]);
});

test('a sign-in from an hour ago is refused', async () => {
  const { id, email } = await createTestAccount();
  const authTime = Date.now() - 60 * 60 * 1000;
  await expect(
    requestAccountDeletion({ id, email, isEmailVerified: true }, authTime),
  ).rejects.toThrow('Sign in again');
});

test('deleteUser on its own makes the longest-standing member the admin and owner', async () => {
  const workspace = await createTestWorkspace();
  const viewer = await workspace.addMember('viewer');
  const firstMember = await workspace.addMember('member');
  const secondMember = await workspace.addMember('member');
  const { session, firebase } = await createTestDevice(workspace.admin, workspace.id);
  session.stop();

  await deleteUser(firebase.auth.currentUser!);
  await waitForCleanup(workspace.admin);

  const members = await workspace.fetchAll('members');
  expect(Object.fromEntries(members.map(({ id, role }) => [id, role]))).toEqual({
    [viewer.id]: 'viewer',
    [firstMember.id]: 'admin',
    [secondMember.id]: 'member',
  });
  expect(await fetchDocument('workspaces', workspace)).toMatchObject({
    owner_id: firstMember.id,
    former_member_ids: [],
  });
});

import { encodeMention } from '@tidelane/domain/comments/mentions';
import { randomUUID } from 'node:crypto';
import { fetchDocument } from '../../dev/data/server';
import { createTestTask } from '../../dev/data/taskContent';
import { createTestAccount, type TestAccount } from '../../dev/data/testAccount';
import { createTestWorkspace, type TestWorkspace } from '../../dev/data/testWorkspace';

let workspace: TestWorkspace;
let author: TestAccount;
let otherMember: TestAccount;

beforeAll(async () => {
  workspace = await createTestWorkspace();
  author = await workspace.addMember('member');
  otherMember = await workspace.addMember('member');
});

async function postComment(body = 'First draft') {
  const { reference: taskReference } = await createTestTask(workspace);
  const reference = { ...taskReference, comment_id: randomUUID() };
  await author.execute(workspace.id, 'comment.create', { ...reference, body });
  const key = { ...taskReference, workspace_id: workspace.id, id: reference.comment_id };
  return { reference, fetchComment: () => fetchDocument('comments', key) };
}

test("its author's edit marks a comment as edited", async () => {
  const { reference, fetchComment } = await postComment();
  await author.execute(workspace.id, 'comment.edit', { ...reference, body: 'Second draft' });
  expect(await fetchComment()).toMatchObject({
    body: 'Second draft',
    edited_at: expect.any(Number),
  });
});

test('saving the same body is not an edit', async () => {
  const { reference, fetchComment } = await postComment();
  await author.execute(workspace.id, 'comment.edit', { ...reference, body: 'First draft' });
  expect(await fetchComment()).toMatchObject({ edited_at: null });
});

test("an admin cannot edit someone else's comment", async () => {
  const { reference } = await postComment();
  await expect(
    workspace.admin.execute(workspace.id, 'comment.edit', { ...reference, body: 'Changed' }),
  ).rejects.toThrow('Only its author can edit a comment');
});

test("a member cannot delete someone else's comment", async () => {
  const { reference } = await postComment();
  await expect(otherMember.execute(workspace.id, 'comment.delete', reference)).rejects.toThrow(
    'Only its author or an admin can delete a comment',
  );
});

test("an admin deletes someone else's comment", async () => {
  const { reference, fetchComment } = await postComment();
  await workspace.admin.execute(workspace.id, 'comment.delete', reference);
  expect(await fetchComment()).toBeUndefined();
});

test("a new comment cannot take an existing comment's id", async () => {
  const { reference } = await postComment();
  await expect(
    otherMember.execute(workspace.id, 'comment.create', { ...reference, body: 'Replaced' }),
  ).rejects.toThrow('This has already been created');
});

test('accepts 5,000 characters', async () => {
  const { fetchComment } = await postComment('a'.repeat(5000));
  expect((await fetchComment())?.body).toHaveLength(5000);
});

test.each([
  ['a blank body', ' \n ', 'Enter a comment'],
  ['5,001 characters', 'a'.repeat(5001), 'The comment can have at most 5,000 characters'],
])('refuses %s', async (_name, body, message) => {
  await expect(postComment(body)).rejects.toThrow(message);
});

test('only members of the workspace become mentions', async () => {
  const outsider = await createTestAccount();
  const { fetchComment } = await postComment(
    [otherMember.id, outsider.id].map(encodeMention).join(' '),
  );
  expect((await fetchComment())?.mention_ids).toEqual([otherMember.id]);
});

test("a comment keeps its task's version", async () => {
  const { task, reference } = await createTestTask(workspace);
  await author.execute(workspace.id, 'comment.create', {
    ...reference,
    comment_id: randomUUID(),
    body: 'Hi',
  });
  expect((await workspace.fetchTask(task))?.version).toBe(1);
});

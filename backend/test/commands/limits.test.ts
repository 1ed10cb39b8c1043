import { Refusal } from '@tidelane/domain/commands/Refusal';
import { getInvitationId } from '@tidelane/domain/members/invitations';
import { cloneDeep, range } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import { randomUUID } from 'node:crypto';
import { getMemoryEmail } from '../../../dev/data/MemoryWorkspace';
import { buildTableCommand } from './buildTableCommand';
import { CommandFixture } from './CommandFixture';
import { IMPORT_RECORDS } from './payloadFields';

let fixture;

beforeEach(() => {
  fixture = new CommandFixture('ana');
});

function executeWithValue(type, field, value) {
  const { payload } = buildTableCommand(type, fixture);
  fixture.workspace.execute(type, set(cloneDeep(payload), field, value));
}

function addMember() {
  const userId = randomUUID();
  fixture.workspace.addMember(userId, 'member');
  return userId;
}

function updateTask(changes) {
  fixture.workspace.execute('task.update', { ...fixture.getEditBase(), changes });
}

function inviteUser(userId) {
  executeWithValue('invitation.send', 'emails', [getMemoryEmail(userId)]);
}

function addItemToFirstSubtask() {
  const [subtask] = fixture.workspace.listDocuments('subtasks');
  fixture.addItem(subtask && { ...fixture.task, subtask_id: subtask.id });
}

describe.each([
  ['profile.create', 'display_name', 60],
  ['workspace.rename', 'name', 60],
  ['project.create', 'name', 60],
  ['project.copy', 'name', 60],
  ['project.update', 'name', 60],
  ['column.create', 'name', 60],
  ['column.update', 'name', 60],
  ['label.create', 'name', 60],
  ['label.update', 'name', 60],
  ['category.create', 'name', 60],
  ['category.update', 'name', 60],
  ['task.create', 'title', 500],
  ['task.update', 'changes.title', 500],
  ['subtask.create', 'title', 500],
  ['subtask.rename', 'title', 500],
  ['checklist_item.create', 'text', 500],
  ['checklist_item.rename', 'text', 500],
  ['task.create', 'description', 20_000],
  ['task.update', 'changes.description', 20_000],
  ['comment.create', 'body', 5_000],
  ['comment.edit', 'body', 5_000],
  ['plan.update', 'answers.what', 5_000],
  ['time_entry.create', 'note', 5_000],
  ['time_entry.update', 'note', 5_000],
])('%s with a long %s', (type, field, limit) => {
  test(`is applied at ${limit} characters`, () => {
    expect(() => executeWithValue(type, field, 'a'.repeat(limit))).not.toThrow();
  });

  test(`is refused at ${limit + 1} characters`, () => {
    expect(() => executeWithValue(type, field, 'a'.repeat(limit + 1))).toThrow(
      `at most ${limit.toLocaleString('en-US')} characters`,
    );
  });
});

test.each([
  [20, 'assignees', () => updateTask({ add_assignee_ids: [addMember()] })],
  [30, 'labels', () => updateTask({ add_label_ids: [fixture.addLabel().id] })],
  [200, 'subtasks', () => fixture.addSubtask()],
  [200, 'checklist items', addItemToFirstSubtask],
  [100, 'attachments', () => fixture.addAttachment()],
  [500, 'labels', () => fixture.addLabel()],
  [500, 'categories', () => fixture.addCategory()],
  [200, 'invitations a day', () => inviteUser(randomUUID())],
])('%i %s are accepted and one more is refused', (limit, items, addItem) => {
  range(limit).forEach(addItem);
  expect(addItem).toThrow(`at most ${limit} ${items}`);
});

test('500 projects are accepted and one more is refused', () => {
  const addProject = () => fixture.workspace.addProject();
  range(fixture.workspace.listDocuments('projects').length, 500).forEach(addProject);
  expect(addProject).toThrow('at most 500 projects');
});

test('an attachment of exactly 25 MB is accepted', () => {
  expect(() => executeWithValue('attachment.create', 'size_bytes', 25 * 1024 * 1024)).not.toThrow();
});

describe('the limit of 10,000 imported tasks', () => {
  function importTaskAt(position) {
    executeWithValue('import.add_records', 'records', [{ ...IMPORT_RECORDS[0], position }]);
  }

  test('admits task 10,000', () => {
    expect(() => importTaskAt(10_000)).not.toThrow();
  });

  test('refuses task 10,001', () => {
    expect(() => importTaskAt(10_001)).toThrow(Refusal);
  });
});

describe('the limit of 500 members', () => {
  function acceptInvitationAsMember(memberNumber) {
    const { workspace } = fixture;
    const options = { userId: 'guest' };
    workspace.execute(
      'profile.create',
      buildTableCommand('profile.create', fixture).payload,
      options,
    );
    inviteUser('guest');
    range(workspace.listDocuments('members').length, memberNumber - 1).forEach(addMember);
    const invitation_id = getInvitationId(workspace.id, getMemoryEmail('guest'));
    workspace.execute('invitation.accept', { invitation_id }, options);
  }

  test('admits member 500', () => {
    acceptInvitationAsMember(500);
    expect(fixture.workspace.listDocuments('members')).toHaveLength(500);
  });

  test('refuses member 501', () => {
    expect(() => acceptInvitationAsMember(501)).toThrow('at most 500 members');
  });
});

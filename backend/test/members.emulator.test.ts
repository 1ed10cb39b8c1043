import { JOB_PAGE_SIZE } from '@tidelane/domain/commands/jobs';
import type { Role } from '@tidelane/domain/model/member';
import { END_OF_LIST } from '@tidelane/domain/ordering';
import { getEditBase } from '@tidelane/domain/taskEdits/editBase';
import type { TaskChanges } from '@tidelane/domain/taskEdits/editTask';
import { getTaskReference } from '@tidelane/domain/tasks/requireTask';
import { fetchDocument as fetchAsClient } from '@tidelane/sync/remote/fetchDocument';
import { range } from 'es-toolkit';
import { fetchDocument } from '../../dev/data/server';
import type { TestAccount } from '../../dev/data/testAccount';
import { createTestDevice, disposeTestDevices } from '../../dev/data/testDevice';
import {
  createTestWorkspace,
  type TestTask,
  type TestWorkspace,
} from '../../dev/data/testWorkspace';

const LAST_ADMIN_MESSAGE = 'Workspace needs an admin';

let workspace: TestWorkspace;
let admin: TestAccount;

beforeEach(async () => {
  workspace = await createTestWorkspace();
  admin = workspace.admin;
});

afterEach(disposeTestDevices);

function setRole(actor: TestAccount, target: TestAccount, role: Role) {
  return actor.execute(workspace.id, 'member.set_role', { user_id: target.id, role });
}

function demoteAdmin(actor: TestAccount, target: TestAccount) {
  return setRole(actor, target, 'member');
}

function removeMember(actor: TestAccount, target: TestAccount) {
  return actor.execute(workspace.id, 'member.remove', { user_id: target.id });
}

async function addTask(fields: Partial<TestTask> = {}) {
  return (await workspace.addTasks([{ title: 'Draft', ...fields }]))[0]!;
}

function fetchWorkspace() {
  return fetchDocument('workspaces', { id: workspace.id });
}

describe.each([
  ['demoting', demoteAdmin],
  ['removing', removeMember],
])('%s an admin', (_title, endAdminRole) => {
  test('is refused for the last one', async () => {
    await expect(endAdminRole(admin, admin)).rejects.toThrow(LAST_ADMIN_MESSAGE);
  });

  test('leaves one admin when two do it to each other concurrently', async () => {
    const otherAdmin = await workspace.addMember('admin');
    await Promise.allSettled([endAdminRole(admin, otherAdmin), endAdminRole(otherAdmin, admin)]);

    const admins = (await workspace.fetchAll('members')).filter(({ role }) => role === 'admin');
    expect(admins.map(({ id }) => id)).toEqual([(await fetchWorkspace())?.owner_id]);
  });

  test('passes ownership to the longest-standing other admin', async () => {
    await workspace.addMember('member');
    const seniorAdmin = await workspace.addMember('admin');
    const juniorAdmin = await workspace.addMember('admin');
    await endAdminRole(juniorAdmin, admin);
    expect(await fetchWorkspace()).toMatchObject({ owner_id: seniorAdmin.id });
  });
});

describe('leaving', () => {
  test('is refused for the last admin', async () => {
    await expect(admin.execute(workspace.id, 'member.leave', {})).rejects.toThrow(
      LAST_ADMIN_MESSAGE,
    );
  });

  test('makes a viewer a named former member', async () => {
    const viewer = await workspace.addMember('viewer', { name: 'Vera Novak' });
    await viewer.execute(workspace.id, 'member.leave', {});
    expect(await workspace.fetchAll('members')).toMatchObject([{ id: admin.id }]);
    expect((await fetchWorkspace())?.former_member_names).toEqual({ [viewer.id]: 'Vera Novak' });
  });
});

describe('a removed member', () => {
  let member: TestAccount;

  beforeEach(async () => {
    member = await workspace.addMember('member');
  });

  test('is taken off more open tasks than one job step holds, archived ones included', async () => {
    await workspace.addTasks(
      range(JOB_PAGE_SIZE + 1).map(index => ({
        title: 'Draft',
        position: index,
        archived: index === 0,
        assignee_ids: [member.id],
      })),
    );
    await removeMember(admin, member);
    await workspace.waitForJobs();
    expect((await workspace.fetchAll('tasks')).flatMap(task => task.assignee_ids)).toEqual([]);
  });

  test('stays on a done task until it is reopened', async () => {
    const task = await addTask({ column: 'Done', assignee_ids: [member.id, admin.id] });
    await removeMember(admin, member);
    await workspace.waitForJobs();
    expect((await workspace.fetchTask(task))?.assignee_ids).toEqual([member.id, admin.id]);

    await admin.execute(workspace.id, 'task.move', {
      ...getTaskReference(task),
      ...END_OF_LIST,
      column_id: workspace.project.getColumnId('To Do'),
    });
    expect((await workspace.fetchTask(task))?.assignee_ids).toEqual([admin.id]);
  });

  test('can read the workspace neither from the server nor from the device', async () => {
    const task = await addTask();
    const device = await createTestDevice(member, workspace.id);
    expect(device.tables.tasks.size).toBe(1);

    await removeMember(admin, member);

    await device.waitForTables(tables => tables.tasks.size === 0 && tables.projects.size === 0);
    await expect(fetchAsClient(device.firebase.firestore, 'tasks', task)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});

test('a member who becomes a viewer is taken off open tasks, and the others stay', async () => {
  const member = await workspace.addMember('member');
  const task = await addTask({ assignee_ids: [member.id, admin.id] });
  await setRole(admin, member, 'viewer');
  await workspace.waitForJobs();
  expect(await workspace.fetchTask(task)).toMatchObject({
    assignee_ids: [admin.id],
    version: task.version + 1,
  });
});

describe('a task cannot be given, from another workspace of the same admin,', () => {
  let otherWorkspace: TestWorkspace;

  beforeEach(async () => {
    otherWorkspace = await createTestWorkspace({ admin });
  });

  async function updateTask(changes: TaskChanges) {
    return admin.execute(workspace.id, 'task.update', { ...getEditBase(await addTask()), changes });
  }

  test('an assignee', async () => {
    const { id } = await otherWorkspace.addMember('member');
    await expect(updateTask({ add_assignee_ids: [id] })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('a label', async () => {
    const { id } = await otherWorkspace.addLabel('Design');
    await expect(updateTask({ add_label_ids: [id] })).rejects.toMatchObject({ code: 'not_found' });
  });

  test('a category', async () => {
    const { id } = await otherWorkspace.addCategory('Sales');
    await expect(updateTask({ category_id: id })).rejects.toMatchObject({ code: 'not_found' });
  });

  test('a column', async () => {
    const move = {
      ...getTaskReference(await addTask()),
      ...END_OF_LIST,
      column_id: otherWorkspace.project.getColumnId('Done'),
    };
    await expect(admin.execute(workspace.id, 'task.move', move)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

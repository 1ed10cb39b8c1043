import { NO_WORKSPACE_ID } from '@tidelane/domain/commands/protocol';
import { WORKSPACE_COLLECTIONS } from '@tidelane/domain/model/collections';
import { comparePositions } from '@tidelane/domain/ordering';
import { randomUUID } from 'node:crypto';
import { auth } from '../../dev/data/server';
import { buildCommand, createTestAccount } from '../../dev/data/testAccount';
import { createTestWorkspace } from '../../dev/data/testWorkspace';

const createProjectPayload = (fields = {}) => ({
  project_id: randomUUID(),
  name: 'Rebrand',
  color: '#6366F1',
  client_name: '',
  ...fields,
});

let workspace;
const executeAsAdmin = (type, payload) => workspace.admin.execute(workspace.id, type, payload);

beforeEach(async () => {
  workspace = await createTestWorkspace();
});

describe('the command callable', () => {
  test('returns the receipt for a repeated command id', async () => {
    const command = buildCommand(workspace.id, 'project.create', createProjectPayload());
    const [firstOutcome, secondOutcome] = await workspace.admin.sendCommands([command, command]);
    expect(firstOutcome.status).toBe('applied');
    expect(secondOutcome).toEqual(firstOutcome);
  });

  test("refuses another user's outbox", async () => {
    const request = { user_id: 'another-user', sent_at: Date.now(), commands: [] };
    await expect(workspace.admin.callFunction('executeCommands', request)).rejects.toThrow(
      'These changes belong to another account',
    );
  });

  test("does not recreate the profile from a deleted user's token", async () => {
    const account = await createTestAccount();
    await account.sendCommands([]);
    await auth.deleteUser(account.id);
    const profile = { display_name: 'Pat', avatar_url: null, time_zone: 'UTC' };
    await expect(account.execute(NO_WORKSPACE_ID, 'profile.create', profile)).rejects.toThrow(
      'This account was deleted',
    );
  });
});

describe('a workspace', () => {
  test('cannot be taken over by creating it again', async () => {
    const outsider = await createTestAccount();
    await expect(
      outsider.execute(workspace.id, 'workspace.create', { name: 'Mine' }),
    ).rejects.toMatchObject({ code: 'invalid' });
  });

  test('accepts a second creation by its owner, as after a lost reply', async () => {
    await executeAsAdmin('workspace.create', { name: workspace.name });
    expect(await workspace.fetchAll('members')).toHaveLength(1);
  });

  test('shows its new name in every membership', async () => {
    await workspace.addMember('viewer');
    await executeAsAdmin('workspace.rename', { name: '  Southlight ' });
    const members = await workspace.fetchAll('members');
    expect(members.map(member => member.workspace_name)).toEqual(['Southlight', 'Southlight']);
  });

  test('cannot be deleted by an admin who is not its owner', async () => {
    const secondAdmin = await workspace.addMember('admin');
    await expect(secondAdmin.execute(workspace.id, 'workspace.delete', {})).rejects.toThrow(
      'Only the owner',
    );
  });

  test('loses all of its documents when it is deleted', async () => {
    await workspace.addTasks([{ title: 'Brief' }]);
    await workspace.addLabel('Design');
    await executeAsAdmin('workspace.delete', {});
    await workspace.waitForJobs();
    const documents = await Promise.all(
      WORKSPACE_COLLECTIONS.map(collection => workspace.fetchAll(collection)),
    );
    expect(documents.flat()).toEqual([]);
  });
});

describe('a project', () => {
  test('starts with To Do, In Progress and a done column named Done', async () => {
    const payload = createProjectPayload();
    await executeAsAdmin('project.create', payload);
    const columns = (await workspace.fetchAll('columns')).filter(
      column => column.project_id === payload.project_id,
    );
    expect(columns.sort(comparePositions).map(column => [column.name, column.is_done])).toEqual([
      ['To Do', false],
      ['In Progress', false],
      ['Done', true],
    ]);
  });

  test("takes an existing client's spelling", async () => {
    await executeAsAdmin(
      'project.create',
      createProjectPayload({ client_name: ' harbor COFFEE ' }),
    );
    const projects = await workspace.fetchAll('projects');
    expect(projects.map(project => project.client_name)).toEqual([
      'Harbor Coffee',
      'Harbor Coffee',
    ]);
  });

  test('is read-only while archived', async () => {
    const { project } = workspace;
    await executeAsAdmin('project.set_archived', { project_id: project.id, archived: true });
    const task = {
      project_id: project.id,
      column_id: project.getColumnId('To Do'),
      task_id: randomUUID(),
      title: 'Brief',
    };
    await expect(executeAsAdmin('task.create', task)).rejects.toThrow('This project is archived');
  });

  test('takes only its own tasks with it when it is deleted', async () => {
    const otherProject = await workspace.addProject({ name: 'Rebrand' });
    await workspace.addTasks([{ title: 'Deleted' }]);
    await workspace.addTasks([{ title: 'Kept' }], otherProject);
    await executeAsAdmin('project.delete', { project_id: workspace.project.id });
    await workspace.waitForJobs();
    expect((await workspace.fetchAll('tasks')).map(task => task.title)).toEqual(['Kept']);
  });

  test('cannot reuse the id of a deleted one', async () => {
    const project_id = workspace.project.id;
    await executeAsAdmin('project.delete', { project_id });
    await expect(
      executeAsAdmin('project.create', createProjectPayload({ project_id })),
    ).rejects.toMatchObject({ code: 'invalid' });
  });
});

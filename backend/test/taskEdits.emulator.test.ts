import type { Task } from '@tidelane/domain/model/task';
import { END_OF_LIST } from '@tidelane/domain/ordering';
import { getEditBase } from '@tidelane/domain/taskEdits/editBase';
import type { TaskChanges } from '@tidelane/domain/taskEdits/editTask';
import { getTaskReference } from '@tidelane/domain/tasks/requireTask';
import { randomUUID } from 'node:crypto';
import type { TestAccount } from '../../dev/data/testAccount';
import {
  createTestWorkspace,
  type TestTask,
  type TestWorkspace,
} from '../../dev/data/testWorkspace';

let workspace: TestWorkspace;
let member: TestAccount;

beforeAll(async () => {
  workspace = await createTestWorkspace();
  member = await workspace.addMember('member');
});

async function addTask(fields: Partial<TestTask> = {}, project = workspace.project) {
  const [task] = await workspace.addTasks([{ title: 'Brief', ...fields }], project);
  return task!;
}

function updateTask(task: Task, changes: TaskChanges, account = member) {
  return account.execute(workspace.id, 'task.update', { ...getEditBase(task), changes });
}

function setArchived(task: Task, archived: boolean) {
  return member.execute(workspace.id, 'task.set_archived', { ...getTaskReference(task), archived });
}

async function duplicateTask(task: Task) {
  const id = randomUUID();
  await member.execute(workspace.id, 'task.duplicate', {
    ...getTaskReference(task),
    new_task_id: id,
  });
  return (await workspace.fetchTask({ ...task, id }))!;
}

describe('task.update', () => {
  test('acceptance 5: refuses a deadline before the start', async () => {
    const task = await addTask({ start_date: '2027-05-10' });
    await expect(updateTask(task, { due_date: '2027-05-09' })).rejects.toThrow(
      'The deadline must be on or after the start date',
    );
    expect(await workspace.fetchTask(task)).toMatchObject({ due_date: null, version: 1 });
  });

  test('accepts a deadline on the start day', async () => {
    const task = await addTask({ start_date: '2027-05-10' });
    await updateTask(task, { due_date: '2027-05-10' });
    expect(await workspace.fetchTask(task)).toMatchObject({ due_date: '2027-05-10', version: 2 });
  });

  test('refuses a save of an older version', async () => {
    const task = await addTask();
    await updateTask(task, { title: 'Theirs' }, workspace.admin);
    await expect(updateTask(task, { title: 'Mine' })).rejects.toThrow('Updated by someone else');
    expect(await workspace.fetchTask(task)).toMatchObject({ title: 'Theirs' });
  });

  test("does not conflict with another user's move or comment", async () => {
    const task = await addTask();
    const reference = getTaskReference(task);
    const column_id = workspace.project.getColumnId('Done');
    await workspace.admin.execute(workspace.id, 'task.move', {
      ...reference,
      column_id,
      ...END_OF_LIST,
    });
    await workspace.admin.execute(workspace.id, 'comment.create', {
      ...reference,
      comment_id: randomUUID(),
      body: 'Looks good',
    });
    await updateTask(task, { title: 'Mine' });
    expect(await workspace.fetchTask(task)).toMatchObject({ title: 'Mine', column_id });
  });
});

describe('task.set_archived', () => {
  test('restores a task to its position, with its completion and version', async () => {
    const task = await addTask({ column: 'Done' });
    await setArchived(task, true);
    await setArchived(task, false);
    const { position, completed_at, version } = task;
    expect(await workspace.fetchTask(task)).toMatchObject({
      archived: false,
      position,
      completed_at,
      version,
    });
  });

  test('completes a restored task whose column became a done column', async () => {
    const task = await addTask({ archived: true }, await workspace.addProject({}));
    await workspace.seed(({ transaction }) => {
      const column = transaction.get('columns', { ...task, id: task.column_id })!;
      transaction.update('columns', column, { is_done: true });
    });
    await setArchived(task, false);
    expect(await workspace.fetchTask(task)).toMatchObject({ completed_at: expect.any(Number) });
  });

  test('restores a task to the end of the column that replaced its own', async () => {
    const project = await workspace.addProject({});
    const task = await addTask({ archived: true, column: 'Done' }, project);
    const { column_id, position } = await addTask({ column: 'In Progress' }, project);
    await workspace.seed(({ transaction }) => {
      const column = transaction.get('columns', { ...task, id: task.column_id })!;
      transaction.update('columns', column, { merge_target_id: column_id });
    });
    await setArchived(task, false);
    expect(await workspace.fetchTask(task)).toMatchObject({
      column_id,
      position: position + 1,
      completed_at: null,
    });
  });
});

describe('task.duplicate', () => {
  test('copies the fields to a task at the end of the column', async () => {
    const fields = {
      description: 'Two pages',
      priority: 'high' as const,
      due_date: '2027-07-10',
      assignee_ids: [member.id],
      label_ids: [(await workspace.addLabel('Copy')).id],
      category_id: (await workspace.addCategory('Sales')).id,
    };
    const task = await addTask(fields);
    const lastTask = await addTask();
    expect(await duplicateTask(task)).toMatchObject({
      ...fields,
      title: 'Brief (copy)',
      position: lastTask.position + 1,
      source_task_id: task.id,
      created_by: member.id,
    });
  });

  test('keeps a title of the maximum length unchanged', async () => {
    const title = 'x'.repeat(500);
    expect(await duplicateTask(await addTask({ title }))).toMatchObject({ title });
  });

  test('omits a deleted label that the source still has', async () => {
    const label = await workspace.addLabel('Obsolete');
    const task = await addTask({ label_ids: [label.id] });
    await workspace.seed(({ transaction }) => transaction.delete('labels', label));
    expect(await duplicateTask(task)).toMatchObject({ label_ids: [] });
  });
});

describe('task.delete', () => {
  const PURGED_COLLECTIONS = [
    'subtasks',
    'checklist_items',
    'comments',
    'attachments',
    'plans',
    'activity',
  ] as const;
  let task: Task;
  let otherTask: Task;
  let result: unknown;

  beforeAll(async () => {
    task = await addTask({ description: 'Private notes' });
    otherTask = await addTask();
    await workspace.seed(({ transaction }) => {
      for (const { id, workspace_id, project_id } of [task, otherTask]) {
        const fields = { id, workspace_id, project_id, task_id: id, storage_key: `files/${id}` };
        for (const collection of [...PURGED_COLLECTIONS, 'time_entries'] as const) {
          transaction.create(collection, fields);
        }
      }
    });
    result = await member.execute(workspace.id, 'task.delete', getTaskReference(task));
    await workspace.waitForJobs();
  });

  test('leaves a tombstone without text', async () => {
    expect(await workspace.fetchTask(task)).toMatchObject({
      deleted: true,
      archived: true,
      title: '',
      description: '',
      expires_at: expect.any(Number),
    });
  });

  test.each(PURGED_COLLECTIONS)('removes the %s of that task only', async collection => {
    const taskIds = (await workspace.fetchAll(collection)).map(document => document.task_id);
    expect(taskIds).not.toContain(task.id);
    expect(taskIds).toContain(otherTask.id);
  });

  test('keeps the time entries', async () => {
    expect((await workspace.fetchAll('time_entries')).map(entry => entry.task_id)).toContain(
      task.id,
    );
  });

  test('returns the storage keys of the attachments', () => {
    expect(result).toEqual({ removed_storage_keys: [`files/${task.id}`] });
  });

  test('refuses to restore the tombstone', async () => {
    await expect(setArchived(task, false)).rejects.toThrow('This task was deleted');
  });
});

import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { MemoryWorkspace } from '../../../../dev/data/MemoryWorkspace';
import { LARGE_DOCUMENT_PAGE_SIZE } from '../commands/jobs';
import { getInitialColumnId } from '../projects/insertProject';
import { describeNotification } from './describeNotification';

let workspace;

beforeEach(() => {
  workspace = new MemoryWorkspace(Date.parse('2027-03-10T09:00Z'));
  workspace.addMember('jo', 'member');
});

function addAssignedTask(title, target = workspace) {
  return target.addTask(target.addProject(), { title, assignee_ids: ['jo'] });
}

function createOtherWorkspace() {
  const other = new MemoryWorkspace(workspace.now, workspace.database);
  other.addMember('jo', 'member');
  return other;
}

function editTasks(tasks, changes) {
  workspace.execute('task.bulk_update', { edits: tasks.map(task => ({ ...task, changes })) });
}

function executeWithJobs(type, payload, options = {}) {
  workspace.execute(type, payload, options);
  workspace.finishJobs();
}

function listSubjects() {
  return workspace
    .listDocuments('notifications')
    .map(notification => describeNotification(notification, 'en-US').subject);
}

test.each([
  ['task.delete', 'ana', task => task],
  ['project.delete', 'ana', ({ project_id }) => ({ project_id })],
  ['workspace.delete', 'ana', () => ({})],
  ['member.remove', 'ana', () => ({ user_id: 'jo' })],
  ['member.leave', 'jo', () => ({})],
])('%s deletes more than a page of notifications, and no others', (type, userId, getPayload) => {
  const task = addAssignedTask('Layoffs');
  for (const index of range(LARGE_DOCUMENT_PAGE_SIZE)) {
    workspace.execute('comment.create', { ...task, comment_id: randomUUID(), body: `${index}` });
  }
  addAssignedTask('Brief', createOtherWorkspace());

  executeWithJobs(type, getPayload(task), { userId });

  expect(listSubjects()).toEqual(['Brief']);
});

test.each([
  ['task.delete', task => task],
  ['project.delete', ({ project_id }) => ({ project_id })],
])('%s keeps the notification of another task with the same title', (type, getPayload) => {
  addAssignedTask('Brief');

  executeWithJobs(type, getPayload(addAssignedTask('Brief')));

  expect(listSubjects()).toEqual(['Brief']);
});

test("removing a member keeps other members' notifications", () => {
  workspace.addMember('sam', 'member');
  addAssignedTask('Brief');

  executeWithJobs('member.remove', { user_id: 'sam' });

  expect(listSubjects()).toEqual(['Brief']);
});

test("deleting a task keeps the notification of another workspace's task with its id", () => {
  const { task_id } = addAssignedTask('Brief', createOtherWorkspace());
  const task = { project_id: workspace.addProject(), task_id };
  const column_id = getInitialColumnId(task.project_id, 0);
  workspace.execute('task.create', { ...task, column_id, title: 'Brief' });

  executeWithJobs('task.delete', task);

  expect(listSubjects()).toEqual(['Brief']);
});

describe('a notification about tasks of two projects', () => {
  let first;
  let second;

  beforeEach(() => {
    [first, second] = ['Layoffs', 'Brief'].map(title =>
      workspace.addTask(workspace.addProject(), { title }),
    );
    editTasks([first, second], { add_assignee_ids: ['jo'] });
  });

  test('loses the title of a task that is renamed and deleted', () => {
    editTasks([first], { title: 'Plans' });

    executeWithJobs('task.delete', first);

    expect(listSubjects()).toEqual(['Northlight Studio']);
  });

  test('loses the title of a task whose project is deleted', () => {
    executeWithJobs('project.delete', { project_id: first.project_id });

    expect(listSubjects()).toEqual(['Northlight Studio']);
  });

  test('loses the title also when it was stored without title_source_ids', () => {
    delete workspace.listDocuments('notifications')[0].payload.title_source_ids;

    executeWithJobs('task.delete', first);

    expect(listSubjects()).toEqual(['Northlight Studio']);
  });

  test('keeps the title when its other task is deleted', () => {
    executeWithJobs('task.delete', second);

    expect(listSubjects()).toEqual(['Layoffs and 1 more']);
  });
});

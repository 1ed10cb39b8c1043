import { randomUUID } from 'node:crypto';
import { MemoryWorkspace } from '../../../../dev/data/MemoryWorkspace';
import { deriveId } from './deriveId';

const NOW = Date.parse('2027-03-10T09:00Z');

/** Each function creates a document with `id` in the project of `task`. */
const CREATORS = {
  task: (workspace, task, id) => {
    const { column_id } = workspace.listDocuments('tasks').find(({ id }) => id === task.task_id);
    workspace.execute('task.create', { ...task, column_id, task_id: id, title: 'Brief' });
  },
  'duplicated task': (workspace, task, id) =>
    workspace.execute('task.duplicate', { ...task, new_task_id: id }),
  column: (workspace, { project_id }, id) =>
    workspace.execute('column.create', {
      project_id,
      column_id: id,
      name: 'Review',
      is_done: false,
      wip_limit: null,
    }),
  subtask: (workspace, task, id) =>
    workspace.execute('subtask.create', { ...task, subtask_id: id, title: 'Draft' }),
  'checklist item': (workspace, task, id) => {
    const subtask = { ...task, subtask_id: randomUUID() };
    workspace.execute('subtask.create', { ...subtask, title: 'Draft' });
    workspace.execute('checklist_item.create', { ...subtask, item_id: id, text: 'Proof' });
  },
  comment: (workspace, task, id) =>
    workspace.execute('comment.create', { ...task, comment_id: id, body: 'Approved' }),
  file: (workspace, task, id) =>
    workspace.execute('attachment.create', {
      ...task,
      attachment_id: id,
      file_name: 'brief.pdf',
      mime: 'application/pdf',
      size_bytes: 1,
      storage_key: `${workspace.id}/${task.task_id}/${id}`,
    }),
  'time entry': (workspace, task, id) =>
    workspace.execute('time_entry.create', {
      ...task,
      entry_id: id,
      day: '2027-03-10',
      duration_sec: 60,
      note: '',
      billable: true,
    }),
  timer: (workspace, task, id) =>
    workspace.execute('timer.start', { ...task, entry_id: id, utc_offset_min: 0 }),
};

function createInNewProject(workspace, kind, id) {
  CREATORS[kind](workspace, workspace.addTask(workspace.addProject()), id);
}

test.each(Object.keys(CREATORS))('a %s cannot reuse an id of another project', kind => {
  const workspace = new MemoryWorkspace(NOW);
  const id = randomUUID();
  createInNewProject(workspace, kind, id);

  expect(() => createInNewProject(workspace, kind, id)).toThrow('This has already been created');
});

test("a task cannot reuse the id of another project's tombstone", () => {
  const workspace = new MemoryWorkspace(NOW);
  const task = workspace.addTask(workspace.addProject());
  workspace.execute('task.delete', task);

  expect(() => createInNewProject(workspace, 'task', task.task_id)).toThrow(
    'This has already been created',
  );
});

test.each([
  ['that an import could derive later', deriveId(randomUUID(), 'task/1')],
  ['in upper case', '7D444840-9DC0-41D1-B245-5FFDCE74FAD2'],
])('a task cannot take an id %s', (_title, id) => {
  expect(() => createInNewProject(new MemoryWorkspace(NOW), 'task', id)).toThrow(
    'A new id must be a version 4 UUID in lower case',
  );
});

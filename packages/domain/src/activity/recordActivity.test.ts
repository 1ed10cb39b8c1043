import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { MemoryWorkspace } from '../../../../dev/data/MemoryWorkspace';
import { JOB_PAGE_SIZE } from '../commands/jobs';
import { insertTask } from '../tasks/insertTask';

/** One more than the page that a column command changes itself. */
const TASK_COUNT = JOB_PAGE_SIZE + 1;
const LABEL_ID = randomUUID();
const CATEGORY_ID = randomUUID();

let workspace;

function getColumn(name) {
  return workspace.listDocuments('columns').find(column => column.name === name);
}

function getToDoReference() {
  const { project_id, id } = getColumn('To Do');
  return { project_id, column_id: id };
}

beforeEach(() => {
  workspace = new MemoryWorkspace(Date.parse('2027-03-10T09:00Z'));
  workspace.addMember('jo', 'member');
  workspace.addProject();
  workspace.execute('label.create', { id: LABEL_ID, name: 'Copy', color: '#8B5CF6' });
  workspace.execute('category.create', { id: CATEGORY_ID, name: 'Sales', color: '#8B5CF6' });
  const fields = {
    title: 'Brief',
    assignee_ids: ['jo'],
    label_ids: [LABEL_ID],
    category_id: CATEGORY_ID,
  };
  workspace.runSeed('jo', context =>
    range(TASK_COUNT).forEach(position =>
      insertTask(context, getColumn('To Do'), { ...fields, id: randomUUID(), position }),
    ),
  );
});

test.each([
  ['label.delete', () => ({ id: LABEL_ID }), { field: 'labels', added: [], removed: ['Copy'] }],
  ['category.delete', () => ({ id: CATEGORY_ID }), { field: 'category', from: 'Sales', to: null }],
  ['member.remove', () => ({ user_id: 'jo' }), { field: 'assignees', added: [], removed: ['jo'] }],
  [
    'column.delete',
    () => ({ ...getToDoReference(), target_column_id: getColumn('Done').id }),
    { field: 'column', from: 'To Do', to: 'Done' },
  ],
  [
    'column.update',
    () => ({ ...getToDoReference(), is_done: true }),
    { field: 'completed', to: true },
  ],
])('%s records one entry by its actor on each task', (type, getPayload, expectedChange) => {
  workspace.execute(type, getPayload());
  workspace.finishJobs();

  expect(workspace.listDocuments('activity')).toMatchObject(
    Array(TASK_COUNT).fill({ actor_id: 'ana', changes: [expectedChange] }),
  );
});

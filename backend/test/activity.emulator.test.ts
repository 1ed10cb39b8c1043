import { queryTaskActivity } from '@tidelane/domain/activity/activityQueries';
import type { Task } from '@tidelane/domain/model/task';
import { END_OF_LIST } from '@tidelane/domain/ordering';
import { getEditBase } from '@tidelane/domain/taskEdits/editBase';
import { getTaskReference } from '@tidelane/domain/tasks/requireTask';
import { fetchDocuments } from '../../dev/data/server';
import { buildCommand } from '../../dev/data/testAccount';
import { createTestWorkspace, type TestWorkspace } from '../../dev/data/testWorkspace';

let workspace: TestWorkspace;
let task: Task;

beforeAll(async () => {
  workspace = await createTestWorkspace();
});

beforeEach(async () => {
  task = (await workspace.addTasks([{ title: 'Brief' }, { title: 'Budget' }]))[0]!;
});

function fetchActivity() {
  return fetchDocuments(queryTaskActivity(task));
}

function moveTask(columnName: string) {
  return workspace.admin.execute(workspace.id, 'task.move', {
    ...getTaskReference(task),
    ...END_OF_LIST,
    column_id: workspace.project.getColumnId(columnName),
  });
}

test('records the actor and each changed field, with labels and categories by name', async () => {
  const changes = {
    priority: 'high' as const,
    add_label_ids: [(await workspace.addLabel('Copy')).id],
    category_id: (await workspace.addCategory('Sales')).id,
  };
  await workspace.admin.execute(workspace.id, 'task.update', { ...getEditBase(task), changes });
  expect(await fetchActivity()).toMatchObject([
    {
      actor_id: workspace.admin.id,
      changes: [
        { field: 'priority', from: 'medium', to: 'high' },
        { field: 'labels', added: ['Copy'], removed: [] },
        { field: 'category', from: null, to: 'Sales' },
      ],
    },
  ]);
});

test('records moves to other columns, newest first', async () => {
  await moveTask('In Progress');
  await moveTask('Done');
  expect(await fetchActivity()).toMatchObject([
    { changes: [{ field: 'column', from: 'In Progress', to: 'Done' }] },
    { changes: [{ field: 'column', from: 'To Do', to: 'In Progress' }] },
  ]);
});

test('records nothing for a move within a column', async () => {
  await moveTask('To Do');
  expect(await fetchActivity()).toEqual([]);
});

test('records a repeated command once', async () => {
  const payload = { ...getTaskReference(task), archived: true };
  const command = buildCommand(workspace.id, 'task.set_archived', payload);
  await workspace.admin.sendCommands([command, command]);
  expect(await fetchActivity()).toMatchObject([{ changes: [{ field: 'archived', to: true }] }]);
});

import { enqueueJob, JOB_PAGE_SIZE } from '@tidelane/domain/commands/jobs';
import { removeFromTasksJob } from '@tidelane/domain/labels/removeFromTasksJob';
import { getEditBase } from '@tidelane/domain/taskEdits/editBase';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { writeDocuments } from '../../dev/data/benchWorkspace';
import {
  createTestWorkspace,
  type TestTask,
  type TestWorkspace,
} from '../../dev/data/testWorkspace';

const color = '#22C55E';
let workspace: TestWorkspace;

beforeEach(async () => {
  workspace = await createTestWorkspace({ admin: workspace?.admin });
});

/** Adds one task more than a job step processes. Every second one is archived. */
async function addTasksOverOnePage(fields: Partial<TestTask>) {
  const [task] = await workspace.addTasks([{ title: 'Brief', ...fields }]);
  await writeDocuments(
    'tasks',
    range(JOB_PAGE_SIZE).map(index => ({ ...task!, id: randomUUID(), archived: index % 2 === 0 })),
  );
}

describe.each([
  ['label', 'labels'],
  ['category', 'categories'],
] as const)('%s names', (noun, collection) => {
  async function createLabel(name: string) {
    const id = randomUUID();
    await workspace.admin.execute(workspace.id, `${noun}.create`, { id, name, color });
    return id;
  }

  function renameLabel(id: string, name: string) {
    return workspace.admin.execute(workspace.id, `${noun}.update`, { id, name });
  }

  test('refuses a new name that differs only in case', async () => {
    await createLabel('Ação');
    await expect(createLabel(' AÇÃO ')).rejects.toThrow(`A ${noun} named “Ação” already exists`);
  });

  test("refuses a rename to another one's name", async () => {
    await createLabel('Design');
    await expect(renameLabel(await createLabel('Copy'), 'design')).rejects.toThrow(
      'already exists',
    );
  });

  test('accepts a rename that changes only the case', async () => {
    await renameLabel(await createLabel('seo'), 'SEO');
    expect(await workspace.fetchAll(collection)).toMatchObject([{ name: 'SEO', color }]);
  });
});

test('refuses a label over the limit of the workspace', async () => {
  const label = await workspace.addLabel('First');
  await writeDocuments(
    'labels',
    range(499).map(index => ({ ...label, id: randomUUID(), name: `${index}` })),
  );
  await expect(
    workspace.admin.execute(workspace.id, 'label.create', {
      id: randomUUID(),
      name: 'Extra',
      color,
    }),
  ).rejects.toThrow('A workspace can have at most 500 labels');
});

test('deleting a label takes it off every task without raising versions', async () => {
  const [deleted, kept] = [await workspace.addLabel('Copy'), await workspace.addLabel('Design')];
  await addTasksOverOnePage({ label_ids: [deleted.id, kept.id] });
  await workspace.admin.execute(workspace.id, 'label.delete', { id: deleted.id });
  await workspace.waitForJobs();
  expect(await workspace.fetchAll('tasks')).toMatchObject(
    Array(JOB_PAGE_SIZE + 1).fill({ label_ids: [kept.id], version: 1 }),
  );
});

test('an interrupted removal of a category continues from its stored params', async () => {
  const { id } = await workspace.addCategory('Sales');
  await addTasksOverOnePage({ category_id: id });
  const params = await workspace.seed(context =>
    removeFromTasksJob.runStep(context, { collection: 'categories', id }),
  );
  await workspace.seed(context => enqueueJob(context, removeFromTasksJob, params!));
  await workspace.waitForJobs();
  expect((await workspace.fetchAll('tasks')).filter(task => task.category_id)).toEqual([]);
});

test('a task cannot gain a deleted category', async () => {
  const { id } = await workspace.addCategory('Sales');
  const [task] = await workspace.addTasks([{ title: 'Brief' }]);
  await workspace.admin.execute(workspace.id, 'category.delete', { id });
  await expect(
    workspace.admin.execute(workspace.id, 'task.update', {
      ...getEditBase(task!),
      changes: { category_id: id },
    }),
  ).rejects.toThrow('That category was deleted');
});

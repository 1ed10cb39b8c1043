import { queryByProject, queryByTask } from '@tidelane/domain/data/scopeQueries';
import type { Collection } from '@tidelane/domain/model/collections';
import type { Task } from '@tidelane/domain/model/task';
import { comparePositions } from '@tidelane/domain/ordering';
import { getInitialColumnId } from '@tidelane/domain/projects/insertProject';
import { getTaskReference } from '@tidelane/domain/tasks/requireTask';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { fetchDocuments } from '../../dev/data/server';
import { addPlan, addSubtasks, createTestTask } from '../../dev/data/taskContent';
import { createTestWorkspace, type TestWorkspace } from '../../dev/data/testWorkspace';

async function addContent(workspace: TestWorkspace, task: Task) {
  await addSubtasks(workspace, task, [{ title: 'Write', items: { Proofread: true } }]);
  await addPlan(workspace, task, { why: 'More orders' });
}

/** Expects an unchecked copy of what `addContent` adds. */
async function expectCopiedContent(copy: Task) {
  const subtasks = await fetchDocuments(queryByTask('subtasks', copy));
  expect(copy).toMatchObject({ subtask_count: 1, subtask_done_count: 0 });
  expect(subtasks).toMatchObject([{ title: 'Write', done: false }]);
  expect(await fetchDocuments(queryByTask('checklist_items', copy))).toMatchObject([
    { text: 'Proofread', done: false, subtask_id: subtasks[0]!.id },
  ]);
  expect(await fetchDocuments(queryByTask('plans', copy))).toMatchObject([
    { id: copy.id, why: 'More orders' },
  ]);
}

describe('a task created from another', () => {
  async function duplicateTask(workspace: TestWorkspace, task: Task) {
    const id = randomUUID();
    await workspace.admin.execute(workspace.id, 'task.duplicate', {
      ...getTaskReference(task),
      new_task_id: id,
    });
    await workspace.waitForJobs();
    return (await workspace.fetchTask({ ...task, id }))!;
  }

  test('a duplicate brings the subtasks, unchecked, and the plan', async () => {
    const { workspace, task } = await createTestTask();
    await addContent(workspace, task);
    await expectCopiedContent(await duplicateTask(workspace, task));
  });

  test('a duplicate brings more checklist items than one transaction copies', async () => {
    const { workspace, task } = await createTestTask();
    const items = Object.fromEntries(range(150).map(index => [`Item ${index}`, true]));
    await addSubtasks(
      workspace,
      task,
      range(3).map(index => ({ title: `Step ${index}`, items })),
    );
    const copy = await duplicateTask(workspace, task);
    expect(await fetchDocuments(queryByTask('checklist_items', copy))).toHaveLength(450);
  });

  test('each of several repeating tasks completed together brings its content', async () => {
    const workspace = await createTestWorkspace();
    const recurrence = { frequency: 'daily', anchor_date: '2030-05-10' } as const;
    const tasks = await workspace.addTasks(['A', 'B'].map(title => ({ title, recurrence })));
    await Promise.all(tasks.map(task => addContent(workspace, task)));

    await workspace.admin.execute(workspace.id, 'task.bulk_move', {
      project_id: workspace.project.id,
      task_ids: tasks.map(task => task.id),
      column_id: workspace.project.getColumnId('Done'),
    });
    await workspace.waitForJobs();

    const occurrences = (await workspace.fetchAll('tasks')).filter(task => task.source_task_id);
    expect(occurrences).toHaveLength(2);
    await Promise.all(occurrences.map(expectCopiedContent));
  });
});

describe('project.copy', () => {
  async function copyProject(workspace: TestWorkspace, include_tasks: boolean) {
    const project_id = randomUUID();
    await workspace.admin.execute(workspace.id, 'project.copy', {
      name: 'Autumn launch',
      color: '#6366F1',
      client_name: '',
      project_id,
      source_project_id: workspace.project.id,
      include_tasks,
    });
    await workspace.waitForJobs();
    return {
      getColumnId: (index: number) => getInitialColumnId(project_id, index),
      fetchAll: <C extends Collection>(collection: C) =>
        fetchDocuments(queryByProject(collection, { workspace_id: workspace.id, project_id })),
    };
  }

  test('copies only the columns when include_tasks is false', async () => {
    const workspace = await createTestWorkspace({ project: { columnNames: ['Ideas', 'Done'] } });
    await createTestTask(workspace);
    const copy = await copyProject(workspace, false);
    expect((await copy.fetchAll('columns')).sort(comparePositions)).toMatchObject([
      { name: 'Ideas', is_done: false },
      { name: 'Done', is_done: true },
    ]);
    expect(await copy.fetchAll('tasks')).toEqual([]);
  });

  test('copies an open task into its column, with its fields and content', async () => {
    const workspace = await createTestWorkspace();
    const fields = {
      title: 'Launch email',
      due_date: '2030-05-10',
      label_ids: [(await workspace.addLabel('Copy')).id],
    };
    const [task] = await workspace.addTasks([{ ...fields, column: 'In Progress' }]);
    await addContent(workspace, task!);

    const copy = await copyProject(workspace, true);

    const tasks = await copy.fetchAll('tasks');
    expect(tasks).toMatchObject([{ ...fields, column_id: copy.getColumnId(1) }]);
    await expectCopiedContent(tasks[0]!);
  });

  test('copies a completed task as open and undated, in the first column', async () => {
    const workspace = await createTestWorkspace();
    await workspace.addTasks([{ title: 'Kick-off', column: 'Done', due_date: '2020-05-10' }]);
    const copy = await copyProject(workspace, true);
    expect(await copy.fetchAll('tasks')).toMatchObject([
      { column_id: copy.getColumnId(0), completed_at: null, due_date: null },
    ]);
  });

  test('omits an archived task and its content', async () => {
    const workspace = await createTestWorkspace();
    const [task] = await workspace.addTasks([{ title: 'Old idea', archived: true }]);
    await addContent(workspace, task!);
    const copy = await copyProject(workspace, true);
    for (const collection of ['tasks', 'subtasks', 'checklist_items', 'plans'] as const) {
      expect(await copy.fetchAll(collection)).toEqual([]);
    }
  });

  test('keeps the order of more tasks than one job step copies', async () => {
    const workspace = await createTestWorkspace();
    const sourceTasks = range(120).map(index => ({ title: `Task ${index}`, position: index }));
    await workspace.addTasks(sourceTasks);
    const copy = await copyProject(workspace, true);
    expect((await copy.fetchAll('tasks')).sort(comparePositions)).toMatchObject(sourceTasks);
  });
});

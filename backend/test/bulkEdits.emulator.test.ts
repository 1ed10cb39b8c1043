import { LIMITS } from '@tidelane/domain/limits';
import type { Task } from '@tidelane/domain/model/task';
import { comparePositions } from '@tidelane/domain/ordering';
import type { TaskChanges } from '@tidelane/domain/taskEdits/editTask';
import { getTaskReference } from '@tidelane/domain/tasks/requireTask';
import { pick, range } from 'es-toolkit';
import { buildCommand } from '../../dev/data/testAccount';
import { createTestWorkspace, type TestWorkspace } from '../../dev/data/testWorkspace';

let workspace: TestWorkspace;

beforeEach(async () => {
  workspace = await createTestWorkspace();
});

function addTasks(titles: string[], column = 'To Do') {
  return workspace.addTasks(titles.map(title => ({ title, column })));
}

function getColumnReference(name: string) {
  return { project_id: workspace.project.id, column_id: workspace.project.getColumnId(name) };
}

async function fetchTitles(columnName: string) {
  return (await workspace.fetchAll('tasks'))
    .filter(task => task.column_id === workspace.project.getColumnId(columnName) && !task.archived)
    .sort(comparePositions)
    .map(task => task.title);
}

async function fetchPriorities() {
  return (await workspace.fetchAll('tasks')).map(task => task.priority);
}

function updateTasks(tasks: Task[], changes: TaskChanges) {
  const edits = tasks.map(task => ({ ...getTaskReference(task), changes }));
  return workspace.admin.execute(workspace.id, 'task.bulk_update', { edits });
}

function deleteTask(task: Task) {
  return workspace.admin.execute(workspace.id, 'task.delete', getTaskReference(task));
}

/** Returns the function that undoes the move. */
async function moveTasks(tasks: Task[], columnName: string) {
  const target = getColumnReference(columnName);
  const command = buildCommand(workspace.id, 'task.bulk_move', {
    ...target,
    task_ids: tasks.map(task => task.id),
  });
  expect(await workspace.admin.sendCommands([command])).toMatchObject([{ status: 'applied' }]);
  return () =>
    workspace.admin.execute(workspace.id, 'task.undo_bulk_move', {
      ...target,
      move_id: command.id,
      origins: tasks.map(({ id, column_id, position }) => ({ task_id: id, column_id, position })),
    });
}

function setArchived(tasks: Task[], archived: boolean) {
  const payload = {
    project_id: workspace.project.id,
    task_ids: tasks.map(task => task.id),
    archived,
  };
  return workspace.admin.execute(workspace.id, 'task.bulk_archive', payload);
}

describe('task.bulk_update', () => {
  test('edits tasks of several projects', async () => {
    const otherProject = await workspace.addProject({ name: 'Website' });
    const tasks = [
      ...(await addTasks(['A'])),
      ...(await workspace.addTasks([{ title: 'B' }], otherProject)),
    ];

    await updateTasks(tasks, { priority: 'urgent' });

    expect(await fetchPriorities()).toEqual(['urgent', 'urgent']);
  });

  test('raises the version without checking it', async () => {
    const tasks = await addTasks(['A']);

    await updateTasks(tasks, { priority: 'urgent' });
    await updateTasks(tasks, { priority: 'low' });

    expect(await workspace.fetchTask(tasks[0]!)).toMatchObject({ priority: 'low', version: 3 });
  });

  test('skips a task that was deleted', async () => {
    const [deleted, kept] = await addTasks(['A', 'B']);
    await deleteTask(deleted!);

    await updateTasks([deleted!, kept!], { priority: 'urgent' });

    expect(await workspace.fetchTask(deleted!)).toMatchObject({ priority: 'medium' });
    expect(await workspace.fetchTask(kept!)).toMatchObject({ priority: 'urgent' });
  });

  test('changes no task when one deadline would be before its start', async () => {
    const tasks = await workspace.addTasks([
      { title: 'A' },
      { title: 'B', start_date: '2031-05-10' },
    ]);

    await expect(updateTasks(tasks, { due_date: '2031-05-09' })).rejects.toThrow('start date');

    expect(await workspace.fetchTask(tasks[0]!)).toMatchObject({ due_date: null });
  });

  test('refuses a task that is named twice', async () => {
    const tasks = await addTasks(['A']);

    await expect(updateTasks([...tasks, ...tasks], { priority: 'low' })).rejects.toThrow(
      'only once',
    );
  });

  test('edits as many tasks as the limit allows', async () => {
    const tasks = await workspace.addTasks(
      range(LIMITS.tasksPerCommand).map(position => ({ title: 'A', position })),
    );

    await updateTasks(tasks, { priority: 'low' });

    expect(await fetchPriorities()).toEqual(tasks.map(() => 'low'));
  });

  test('refuses more tasks than the limit', async () => {
    const [task] = await addTasks(['A']);
    const tasks = range(LIMITS.tasksPerCommand + 1).map(() => task!);

    await expect(updateTasks(tasks, { priority: 'low' })).rejects.toThrow('at most 500 tasks');
  });
});

describe('task.bulk_move', () => {
  test('appends the tasks in the given order', async () => {
    const tasks = await addTasks(['A', 'B']);
    await addTasks(['X'], 'In Progress');

    await moveTasks(tasks.reverse(), 'In Progress');

    expect(await fetchTitles('In Progress')).toEqual(['X', 'B', 'A']);
  });

  test('completes the tasks that enter a done column', async () => {
    const tasks = await addTasks(['A']);

    await moveTasks(tasks, 'Done');

    expect(await workspace.fetchTask(tasks[0]!)).toMatchObject({
      completed_at: expect.any(Number),
      completed_by_ids: [workspace.admin.id],
    });
  });
});

describe('task.undo_bulk_move', () => {
  test('restores the order of the column', async () => {
    const [first, , last] = await addTasks(['A', 'B', 'C']);
    const undoMove = await moveTasks([first!, last!], 'In Progress');

    await undoMove();

    expect(await fetchTitles('To Do')).toEqual(['A', 'B', 'C']);
  });

  test.each([
    ['Done', 'To Do'],
    ['To Do', 'Done'],
  ])('restores the completion of a task moved from %s to %s', async (origin, target) => {
    const [task] = await addTasks(['A'], origin);
    const undoMove = await moveTasks([task!], target);

    await undoMove();

    expect(await workspace.fetchTask(task!)).toMatchObject(
      pick(task!, ['completed_at', 'completed_by_ids']),
    );
  });

  test('leaves a task that was moved again', async () => {
    const tasks = await addTasks(['A']);
    const undoMove = await moveTasks(tasks, 'In Progress');
    await moveTasks(tasks, 'Done');

    await undoMove();

    expect(await fetchTitles('Done')).toEqual(['A']);
  });
});

describe('task.bulk_reorder', () => {
  test('reorders only the tasks that are still in the column', async () => {
    const tasks = [...(await addTasks(['A', 'B'])), ...(await addTasks(['X', 'Y'], 'Done'))];

    await workspace.admin.execute(workspace.id, 'task.bulk_reorder', {
      ...getColumnReference('To Do'),
      positions: tasks.map(task => ({ task_id: task.id, position: -task.position })),
    });

    expect(await fetchTitles('To Do')).toEqual(['B', 'A']);
    expect(await fetchTitles('Done')).toEqual(['X', 'Y']);
  });
});

describe('task.bulk_archive', () => {
  test('restores archived tasks at their positions', async () => {
    const [first, , last] = await addTasks(['A', 'B', 'C']);
    await setArchived([first!, last!], true);
    expect(await fetchTitles('To Do')).toEqual(['B']);

    await setArchived([first!, last!], false);

    expect(await fetchTitles('To Do')).toEqual(['A', 'B', 'C']);
  });

  test('does not restore a deleted task', async () => {
    const tasks = await addTasks(['A']);
    await deleteTask(tasks[0]!);

    await expect(setArchived(tasks, false)).rejects.toThrow('These tasks were deleted');

    expect(await fetchTitles('To Do')).toEqual([]);
  });
});

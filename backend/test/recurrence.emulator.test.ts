import type { Task } from '@tidelane/domain/model/task';
import { END_OF_LIST } from '@tidelane/domain/ordering';
import { getEditBase } from '@tidelane/domain/taskEdits/editBase';
import { isOpen } from '@tidelane/domain/tasks/progress';
import { getTaskReference } from '@tidelane/domain/tasks/requireTask';
import { randomUUID } from 'node:crypto';
import { createTestDevice, disposeTestDevices } from '../../dev/data/testDevice';
import {
  createTestWorkspace,
  type TestTask,
  type TestWorkspace,
} from '../../dev/data/testWorkspace';

const MONTHLY_TASK: TestTask = {
  title: 'Send invoices',
  due_date: '2027-01-31',
  recurrence: { frequency: 'monthly', anchor_date: '2027-01-31' },
};

let workspace: TestWorkspace;

beforeEach(async () => {
  workspace = await createTestWorkspace();
});

afterEach(disposeTestDevices);

async function addMonthlyTask(overrides: Partial<TestTask> = {}) {
  const [task] = await workspace.addTasks([{ ...MONTHLY_TASK, ...overrides }]);
  return task!;
}

function createMove(task: Task, columnName: string) {
  const column_id = workspace.project.getColumnId(columnName);
  return { ...getTaskReference(task), ...END_OF_LIST, column_id };
}

function moveTask(task: Task, columnName: string) {
  return workspace.admin.execute(workspace.id, 'task.move', createMove(task, columnName));
}

async function moveTasks(tasks: Task[], columnName: string) {
  await workspace.admin.execute(workspace.id, 'task.bulk_move', {
    project_id: workspace.project.id,
    column_id: workspace.project.getColumnId(columnName),
    task_ids: tasks.map(task => task.id),
  });
  await workspace.waitForJobs();
}

function addSubtask(task: Task) {
  const payload = { ...getTaskReference(task), subtask_id: randomUUID(), title: 'Check hours' };
  return workspace.admin.execute(workspace.id, 'subtask.create', payload);
}

async function markColumnDone(columnName: string) {
  await workspace.admin.execute(workspace.id, 'column.update', {
    project_id: workspace.project.id,
    column_id: workspace.project.getColumnId(columnName),
    is_done: true,
  });
  await workspace.waitForJobs();
}

async function fetchNextTasks(task: Task) {
  const tasks = await workspace.fetchAll('tasks');
  return tasks.filter(({ source_task_id, deleted }) => source_task_id === task.id && !deleted);
}

/** Returns the next occurrence. */
async function completeTask(task: Task) {
  await moveTask(task, 'Done');
  const [nextTask] = await fetchNextTasks(task);
  return nextTask!;
}

describe('setting a frequency', () => {
  async function setFrequency(task: Task, frequency: 'monthly' | null) {
    const payload = { ...getEditBase(task), frequency };
    await workspace.admin.execute(workspace.id, 'task.set_recurrence', payload);
  }

  test('monthly from 31 January gives the last day of February, then 31 March', async () => {
    const january = await addMonthlyTask({ recurrence: null });
    await setFrequency(january, 'monthly');
    const february = await completeTask(january);
    const march = await completeTask(february);
    expect([february.due_date, march.due_date]).toEqual(['2027-02-28', '2027-03-31']);
  });

  test('null ends the series', async () => {
    const task = await addMonthlyTask();
    await setFrequency(task, null);
    expect(await completeTask(task)).toBeUndefined();
  });

  test('is refused for an outdated version', async () => {
    const task = await addMonthlyTask();
    await setFrequency(task, null);
    await expect(setFrequency(task, 'monthly')).rejects.toThrow('Updated by someone else');
  });
});

describe('completing a repeating task', () => {
  test('creates the next in the first open column, with the same fields and people', async () => {
    const fields = {
      description: 'One per client',
      priority: 'high' as const,
      assignee_ids: [workspace.admin.id],
      label_ids: [(await workspace.addLabel('Client')).id],
      category_id: (await workspace.addCategory('Sales')).id,
    };
    const task = await addMonthlyTask({
      ...fields,
      column: 'In Progress',
      start_date: '2027-01-29',
    });
    expect(await completeTask(task)).toMatchObject({
      ...MONTHLY_TASK,
      ...fields,
      start_date: '2027-02-26',
      due_date: '2027-02-28',
      column_id: workspace.project.getColumnId('To Do'),
      completed_at: null,
    });
  });

  test('copies the subtasks', async () => {
    const task = await addMonthlyTask();
    await addSubtask(task);
    expect(await completeTask(task)).toMatchObject({ subtask_count: 1, subtask_done_count: 0 });
  });

  test('leaves out people, labels and a category that are no longer valid', async () => {
    const viewer = await workspace.addMember('viewer');
    const task = await addMonthlyTask();
    const references = {
      assignee_ids: [viewer.id, 'former-member'],
      label_ids: [randomUUID()],
      category_id: randomUUID(),
    };
    await workspace.seed(({ transaction }) => transaction.update('tasks', task, references));
    const expected = { assignee_ids: [], label_ids: [], category_id: null };
    expect(await completeTask(task)).toMatchObject(expected);
  });

  test('in a bulk move creates one next task each, at distinct positions', async () => {
    const tasks = await workspace.addTasks(Array(40).fill(MONTHLY_TASK));
    await moveTasks(tasks, 'Done');
    const nextTasks = (await workspace.fetchAll('tasks')).filter(isOpen);
    expect(nextTasks).toHaveLength(40);
    expect(new Set(nextTasks.map(task => task.position)).size).toBe(40);
  });

  test('by marking its column as done creates the next in the remaining open column', async () => {
    const task = await addMonthlyTask();
    await markColumnDone('To Do');
    const expected = { column_id: workspace.project.getColumnId('In Progress') };
    expect(await fetchNextTasks(task)).toMatchObject([expected]);
  });

  test('on a board with only done columns succeeds without a next task', async () => {
    await addMonthlyTask();
    await markColumnDone('In Progress');
    await markColumnDone('To Do');
    expect(await workspace.fetchAll('tasks')).toMatchObject([{ completed_at: expect.any(Number) }]);
  });

  test('on two offline devices makes the one next task that both showed', async () => {
    const task = await addMonthlyTask();
    const accounts = [workspace.admin, await workspace.addMember('member')];
    const devices = await Promise.all(
      accounts.map(account => createTestDevice(account, workspace.id)),
    );
    const predictedIds = devices.map(device => {
      device.session.setOnline(false);
      device.commands.dispatch('task.move', createMove(task, 'Done'));
      return device.tables.tasks.get(task.id)?.next_task_id;
    });

    devices.forEach(device => device.session.setOnline(true));
    await Promise.all(devices.map(device => device.commands.waitUntilSent()));

    const nextIds = (await fetchNextTasks(task)).map(({ id }) => id);
    expect(predictedIds).toEqual([...nextIds, ...nextIds]);
  });
});

describe('reopening a completed repeating task', () => {
  test('deletes an untouched next task with its copied subtasks', async () => {
    const task = await addMonthlyTask();
    await addSubtask(task);
    await completeTask(task);
    await moveTask(task, 'To Do');
    await workspace.waitForJobs();
    expect(await fetchNextTasks(task)).toEqual([]);
    expect(await workspace.fetchAll('subtasks')).toMatchObject([{ task_id: task.id }]);
  });

  test('deletes the next tasks of a bulk move, whose subtasks a job copied', async () => {
    const tasks = await workspace.addTasks([MONTHLY_TASK, MONTHLY_TASK]);
    for (const task of tasks) await addSubtask(task);
    await moveTasks(tasks, 'Done');
    await moveTasks(tasks, 'To Do');
    expect(await Promise.all(tasks.map(fetchNextTasks))).toEqual([[], []]);
  });

  test('and completing it again makes one next task', async () => {
    const task = await addMonthlyTask();
    for (const columnName of ['Done', 'To Do', 'Done', 'To Do', 'Done']) {
      await moveTask(task, columnName);
    }
    expect(await fetchNextTasks(task)).toMatchObject([{ due_date: '2027-02-28' }]);
  });

  const ACTIONS: Record<string, (task: Task) => Promise<unknown>> = {
    edited: task =>
      workspace.admin.execute(workspace.id, 'task.update', {
        ...getEditBase(task),
        changes: { priority: 'low' },
      }),
    moved: task => moveTask(task, 'In Progress'),
    'commented on': task =>
      workspace.admin.execute(workspace.id, 'comment.create', {
        ...getTaskReference(task),
        comment_id: randomUUID(),
        body: 'Started',
      }),
    timed: task =>
      workspace.admin.execute(workspace.id, 'timer.start', {
        ...getTaskReference(task),
        entry_id: randomUUID(),
        utc_offset_min: 0,
      }),
    async ticked(task) {
      const subtask = (await workspace.fetchAll('subtasks')).find(
        ({ task_id }) => task_id === task.id,
      );
      const payload = { ...getTaskReference(task), subtask_id: subtask!.id, done: true };
      await workspace.admin.execute(workspace.id, 'subtask.set_done', payload);
    },
  };

  test.each(Object.entries(ACTIONS))(
    'keeps a next task that was %s, and completing again adds none',
    async (_, performAction) => {
      const task = await addMonthlyTask();
      await addSubtask(task);
      const nextTask = await completeTask(task);
      await performAction(nextTask);
      await moveTask(task, 'To Do');
      await moveTask(task, 'Done');
      expect(await fetchNextTasks(task)).toMatchObject([{ id: nextTask.id }]);
    },
  );
});

import { deleteProjectDocuments } from './selectProjectWithoutTriggers';
import { JOB_PAGE_SIZE } from '@tidelane/domain/commands/jobs';
import { comparePositions } from '@tidelane/domain/ordering';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { writeDocuments } from '../../dev/data/benchWorkspace';
import { buildCommand } from '../../dev/data/testAccount';
import { createTestWorkspace } from '../../dev/data/testWorkspace';
import { executeCommand } from '../src/commands/executeCommand';
import { resumeStalledJobs, runJobStep } from '../src/jobs/runJob';

const TASK_COUNT = Number(process.env.LARGE_CHANGE_TASKS ?? 2 * JOB_PAGE_SIZE + 1);
const TIMEOUT_PER_TASK_MS = 100;
const TITLES = range(TASK_COUNT).map(index => `Task ${index}`);

let workspace;
let member;
let label;
let firstColumn;

jest.setTimeout(TASK_COUNT * TIMEOUT_PER_TASK_MS);

beforeEach(async () => {
  workspace = await createTestWorkspace();
  member = await workspace.addMember('member');
  label = await workspace.addLabel('Design');
  const [task] = await workspace.addTasks([
    { title: 'Template', assignee_ids: [member.id], label_ids: [label.id] },
  ]);
  firstColumn = { project_id: task.project_id, column_id: task.column_id };
  await writeDocuments(
    'tasks',
    TITLES.map((title, position) => ({
      ...task,
      id: position === 0 ? task.id : randomUUID(),
      title,
      position,
    })),
  );
});

afterEach(deleteProjectDocuments);

/** Stops the command's job after one step, lets the scheduled function finish it, and reads the tasks. */
async function executeWithInterruption(type, payload) {
  const account = { id: workspace.admin.id, email: workspace.admin.email, isEmailVerified: true };
  const outcome = await executeCommand(buildCommand(workspace.id, type, payload), account);
  expect(outcome.status).toBe('applied');

  const [job] = await workspace.fetchAll('jobs');
  const hasMoreSteps = await runJobStep(job.id);
  expect(hasMoreSteps).toBe(true);

  await resumeStalledJobs(Date.now() + 1_000);
  expect(await workspace.fetchAll('jobs')).toEqual([]);
  return workspace.fetchAll('tasks');
}

describe(`with ${TASK_COUNT} tasks and an interrupted job`, () => {
  test('deleting a column moves every task, in order', async () => {
    const target_column_id = workspace.project.getColumnId('In Progress');
    const tasks = await executeWithInterruption('column.delete', {
      ...firstColumn,
      target_column_id,
    });
    const movedTasks = tasks.filter(task => task.column_id === target_column_id);
    expect(movedTasks.sort(comparePositions).map(task => task.title)).toEqual(TITLES);
  });

  test('a drop into a gap below 1e-6 renumbers the column', async () => {
    const [moved, previous, next] = (await workspace.fetchAll('tasks')).sort(comparePositions);
    await writeDocuments('tasks', [{ ...next, position: previous.position + 1e-7 }]);
    const tasks = await executeWithInterruption('task.move', {
      ...firstColumn,
      task_id: moved.id,
      previous_id: previous.id,
      next_id: next.id,
    });
    const expectedTitles = [previous.title, moved.title, ...TITLES.slice(2)];
    expect(tasks.sort(comparePositions).map(task => [task.position, task.title])).toEqual(
      expectedTitles.map((title, index) => [index + 1, title]),
    );
  });

  test('marking a column done completes every task', async () => {
    const tasks = await executeWithInterruption('column.update', { ...firstColumn, is_done: true });
    expect(tasks.filter(task => task.completed_at !== null).length).toBe(TASK_COUNT);
  });

  test('deleting a label removes it from every task', async () => {
    const tasks = await executeWithInterruption('label.delete', { id: label.id });
    expect(tasks.filter(task => task.label_ids.length === 0).length).toBe(TASK_COUNT);
  });

  test('removing a member unassigns every task', async () => {
    const tasks = await executeWithInterruption('member.remove', { user_id: member.id });
    expect(tasks.filter(task => task.assignee_ids.length === 0).length).toBe(TASK_COUNT);
  });

  test('deleting a project deletes every task', async () => {
    const tasks = await executeWithInterruption('project.delete', {
      project_id: workspace.project.id,
    });
    expect(tasks.length).toBe(0);
  });

  test('deleting a workspace deletes every task', async () => {
    const tasks = await executeWithInterruption('workspace.delete', {});
    expect(tasks.length).toBe(0);
  });
});

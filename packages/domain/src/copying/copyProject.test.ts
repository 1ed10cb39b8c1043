import { randomUUID } from 'node:crypto';
import { range, sumBy } from 'es-toolkit';
import { MemoryWorkspace } from '../../../../dev/data/MemoryWorkspace';
import { Transaction } from '../data/Transaction';
import { insertPlan } from '../plans/insertPlan';
import { insertSubtask } from '../subtasks/insertSubtask';
import { insertTask } from '../tasks/insertTask';

function copyProject(workspace, source_project_id) {
  const project_id = randomUUID();
  const fields = { name: 'Copy', color: '#04B6B1', client_name: '', include_tasks: true };
  workspace.execute('project.copy', { ...fields, project_id, source_project_id });
  return project_id;
}

/** Each of the `taskCount` tasks has a subtask, a checklist item and a plan. */
function startCopy(taskCount) {
  const workspace = new MemoryWorkspace(Date.parse('2027-03-10T09:00Z'));
  const sourceId = workspace.addProject();
  const [column] = workspace.listDocuments('columns');
  workspace.runSeed('ana', context => {
    for (const position of range(taskCount)) {
      const task = insertTask(context, column, { id: randomUUID(), title: 'Brief', position });
      const items = [{ text: 'Proof', done: false }];
      insertSubtask(context, task, { id: randomUUID(), title: 'Draft', position: 1, items });
      insertPlan(context, task, { what: 'Send it' });
    }
  });
  return { workspace, sourceId, targetId: copyProject(workspace, sourceId) };
}

function countResults(spy) {
  return sumBy(spy.mock.results, result => result.value.length);
}

afterEach(() => jest.restoreAllMocks());

test.each([200, 2_000])('a copy of %d tasks costs 9 reads and 5 writes a task', taskCount => {
  const { workspace } = startCopy(taskCount);
  const readSpies = ['getMany', 'query'].map(method => jest.spyOn(workspace.reader, method));
  const writeSpy = jest.spyOn(Transaction.prototype, 'listWrites');

  workspace.finishJobs();

  expect(sumBy(readSpies, countResults) / taskCount).toBeCloseTo(9, 0);
  expect(countResults(writeSpy) / taskCount).toBeCloseTo(5, 0);
});

test('a project cannot be deleted while it is being copied', () => {
  const { workspace, sourceId } = startCopy(1);

  expect(() => workspace.execute('project.delete', { project_id: sourceId })).toThrow(
    'This project is still being copied',
  );
});

test('a finished copy keeps its tasks when its source is deleted', () => {
  const { workspace, sourceId, targetId } = startCopy(1);
  workspace.finishJobs();

  workspace.execute('project.delete', { project_id: sourceId });
  workspace.finishJobs();

  expect(workspace.listDocuments('tasks')).toMatchObject([{ project_id: targetId }]);
});

test('an unfinished copy cannot be copied', () => {
  const { workspace, targetId } = startCopy(1);

  expect(() => copyProject(workspace, targetId)).toThrow('That project is still being filled');
});

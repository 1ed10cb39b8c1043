import { v4 as createUuid } from 'uuid';
import { MemoryBoard } from '../../test/MemoryBoard';
import { END_OF_LIST } from '../ordering';

/** Completes a weekly task that has a subtask and a plan. */
function createFixture() {
  const board = new MemoryBoard();
  const recurrence = { frequency: 'weekly', anchor_date: '2027-03-10' };
  board.seedTasks('To Do', [{ title: 'Report', recurrence }]);
  const task_id = board.getTask('Report').id;
  const moveTask = columnName =>
    board.execute('task.move', {
      task_id,
      column_id: board.getColumn(columnName).id,
      ...END_OF_LIST,
    });
  board.execute('subtask.create', { task_id, subtask_id: createUuid(), title: 'Collect figures' });
  board.execute('plan.update', { task_id, answers: { what: 'Send the figures' } });
  moveTask('Done');
  return { board, moveTask, occurrenceId: board.tables.tasks.get(task_id).next_task_id };
}

function deleteSubtask(board, task_id) {
  const subtask = [...board.tables.subtasks.values()].find(
    candidate => candidate.task_id === task_id,
  );
  board.execute('subtask.delete', { task_id, subtask_id: subtask.id });
}

function clearPlan(board, task_id) {
  board.execute('plan.update', { task_id, answers: { what: '' } });
}

test('reopening a task deletes its unchanged next occurrence', () => {
  const { board, moveTask, occurrenceId } = createFixture();

  moveTask('Review');

  expect(board.tables.tasks.get(occurrenceId).deleted).toBe(true);
});

test.each([
  ['subtask was deleted', deleteSubtask],
  ['plan was cleared', clearPlan],
])('reopening a task keeps a next occurrence whose %s', (_description, deleteContent) => {
  const { board, moveTask, occurrenceId } = createFixture();
  deleteContent(board, occurrenceId);

  moveTask('Review');

  expect(board.tables.tasks.get(occurrenceId).deleted).toBe(false);
});

import { v4 as createUuid } from 'uuid';
import { MemoryBoard } from '../../test/MemoryBoard';
import { END_OF_LIST } from '../ordering';
import { getEditBase } from '../taskEdits/editBase';
import { computeProgress } from './progress';

function moveToLane(board, columnName, undone_move_id) {
  return board.execute('task.move_to_lane', {
    undone_move_id,
    ...getEditBase(board.getTask('Brief')),
    add_assignee_ids: ['ana'],
    remove_assignee_ids: [],
    destination: { column_id: board.getColumn(columnName).id, ...END_OF_LIST },
  });
}

test.each([
  ['a move', board => board.moveTask('Brief', 'Done', 'top')],
  ['a diagonal lane drag', board => moveToLane(board, 'Done')],
  ["its column's deletion", board => board.deleteColumn('Review', 'Done')],
  ['marking its column done', board => board.updateColumn('Review', { is_done: true })],
])('%s completes a task', (_description, complete) => {
  const board = new MemoryBoard();
  board.seedTasks('To Do', ['Other']);
  board.seedTasks('Review', ['Brief']);

  complete(board);

  expect(board.getTask('Brief')).toMatchObject({
    completed_at: board.now,
    completed_by_ids: ['ana'],
  });
  expect(computeProgress(board.listTasks()).fraction).toBe(0.5);
});

test.each([
  ['a move', board => board.moveTask('Brief', 'Review', 'top')],
  ['a diagonal lane drag', board => moveToLane(board, 'Review')],
  ["its column's deletion", board => board.deleteColumn('Done', 'Review')],
  ['unmarking its column', board => board.updateColumn('Done', { is_done: false })],
])('%s reopens a task', (_description, reopen) => {
  const board = new MemoryBoard();
  board.seedTasks('Done', ['Brief']);

  reopen(board);

  expect(board.getTask('Brief')).toMatchObject({ completed_at: null, completed_by_ids: [] });
  expect(computeProgress(board.listTasks()).fraction).toBe(0);
});

test.each([
  ['a move', (board, columnName, moveId) => board.moveTask('Brief', columnName, 'top', moveId)],
  ['a diagonal lane drag', moveToLane],
])('undoing %s out of a done column restores completed_at', (_description, moveTask) => {
  const board = new MemoryBoard();
  board.seedTasks('Done', ['Brief']);
  const { completed_at } = board.getTask('Brief');
  const moveId = moveTask(board, 'Review');

  moveTask(board, 'Done', moveId);

  expect(board.listColumnTasks('Done')).toMatchObject([{ completed_at }]);
});

test('a task that is created in a done column is completed', () => {
  const board = new MemoryBoard();

  board.execute('task.create', {
    task_id: createUuid(),
    column_id: board.getColumn('Done').id,
    title: 'Brief',
  });

  expect(board.getTask('Brief').completed_at).toBe(board.now);
});

test.each([
  ['a move', board => board.moveTask('Brief', 'Review', 'top')],
  ["a column's deletion", board => board.deleteColumn('Done', 'Review')],
])('%s from one done column to another keeps completed_at', (_description, move) => {
  const board = new MemoryBoard();
  board.seedTasks('Done', ['Brief']);
  board.updateColumn('Review', { is_done: true });
  const { completed_at } = board.getTask('Brief');

  move(board);

  expect(board.listColumnTasks('Review')).toMatchObject([{ completed_at }]);
});

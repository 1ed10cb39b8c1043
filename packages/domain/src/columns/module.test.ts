import { range } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { MemoryBoard } from '../../test/MemoryBoard';
import { JOB_PAGE_SIZE } from '../commands/jobs';
import { LIMITS } from '../limits';
import { computeProgress } from '../tasks/progress';

function createTitles(prefix, count) {
  return range(count).map(index => `${prefix} ${index}`);
}

function createColumn(board, name, column_id = createUuid()) {
  board.execute('column.create', { column_id, name, is_done: false, wip_limit: null });
}

describe('column.create', () => {
  test('adds the column last', () => {
    const board = new MemoryBoard();

    createColumn(board, ' Invoiced ');

    expect(board.listColumnNames()).toEqual(['To Do', 'Review', 'Done', 'Invoiced']);
  });

  test('refuses a column past the limit', () => {
    const board = new MemoryBoard(createTitles('Column', LIMITS.columnsPerProject));

    expect(() => createColumn(board, 'Extra')).toThrow('A project can have at most 50 columns');
  });

  test('does not count deleted columns toward the limit', () => {
    const board = new MemoryBoard(createTitles('Column', LIMITS.columnsPerProject));
    board.deleteColumn('Column 0', 'Column 1');

    createColumn(board, 'Extra');

    expect(board.listColumnNames()).toHaveLength(LIMITS.columnsPerProject);
  });

  test("refuses a deleted column's id", () => {
    const board = new MemoryBoard();
    board.deleteColumn('Review', 'To Do');

    expect(() => createColumn(board, 'Again', board.getColumn('Review').id)).toThrow(
      'already been created',
    );
  });
});

describe('column.update', () => {
  test('changes only the fields that it names', () => {
    const board = new MemoryBoard();

    board.updateColumn('Done', { wip_limit: 4 });

    expect(board.getColumn('Done')).toMatchObject({ is_done: true, wip_limit: 4 });
  });

  test.each([0, 1.5, 1000])('refuses the WIP limit %d', wip_limit => {
    expect(() => new MemoryBoard().updateColumn('Review', { wip_limit })).toThrow(
      'Enter a whole number from 1 to 999',
    );
  });

  test('a WIP limit never refuses a move', () => {
    const board = new MemoryBoard();
    board.seedTasks('To Do', ['A']);
    board.seedTasks('Review', ['B']);
    board.updateColumn('Review', { wip_limit: 1 });

    board.moveTask('A', 'Review', 'bottom');

    expect(board.listTitles('Review')).toEqual(['B', 'A']);
  });

  test('marking a column of 10,000 tasks done completes them all', () => {
    const board = new MemoryBoard();
    board.seedTasks('Review', createTitles('Card', 10_000));

    board.updateColumn('Review', { is_done: true });
    board.finishJobs();

    expect(computeProgress(board.listTasks()).doneCount).toBe(10_000);
  });

  test('unmarking a column while its job runs reopens every task', () => {
    const board = new MemoryBoard();
    board.seedTasks('Review', createTitles('Card', 3 * JOB_PAGE_SIZE));
    board.updateColumn('Review', { is_done: true });
    board.stepJobs();

    board.updateColumn('Review', { is_done: false });
    board.finishJobs();

    expect(computeProgress(board.listTasks()).doneCount).toBe(0);
  });
});

test('column.move puts the column between its neighbors', () => {
  const board = new MemoryBoard();

  board.execute('column.move', {
    column_id: board.getColumn('Done').id,
    previous_id: board.getColumn('To Do').id,
    next_id: board.getColumn('Review').id,
  });

  expect(board.listColumnNames()).toEqual(['To Do', 'Done', 'Review']);
});

describe('column.delete', () => {
  test("appends an ordinary column's cards to the target, in order and without a job", () => {
    const board = new MemoryBoard();
    board.seedTasks('To Do', ['A', 'B']);
    board.seedTasks('Review', ['C', 'D']);

    board.deleteColumn('Review', 'To Do');

    expect(board.listColumnNames()).toEqual(['To Do', 'Done']);
    expect(board.listTitles('To Do')).toEqual(['A', 'B', 'C', 'D']);
    expect(board.tables.jobs.size).toBe(0);
  });

  test('moves archived cards too', () => {
    const board = new MemoryBoard();
    board.seedTasks('Review', [{ title: 'Old', archived: true }]);

    board.deleteColumn('Review', 'To Do');

    expect(board.getTask('Old')).toMatchObject({
      archived: true,
      column_id: board.getColumn('To Do').id,
    });
  });

  test.each(['To Do', 'Done'])('keeps the last column when the target is %s', targetName => {
    const board = new MemoryBoard(['To Do', 'Done']);
    board.deleteColumn('Done', 'To Do');

    expect(() => board.deleteColumn('To Do', targetName)).toThrow();
    expect(board.listColumnNames()).toEqual(['To Do']);
  });

  test('shows 10,000 cards in their final order before, during and after the job', () => {
    const board = new MemoryBoard();
    const titles = createTitles('Card', 10_000);
    board.seedTasks('To Do', ['First']);
    board.seedTasks('Review', titles);
    const expected = ['First', ...titles];

    board.deleteColumn('Review', 'To Do');
    expect(board.listTitles('To Do')).toEqual(expected);
    board.stepJobs();
    expect(board.listTitles('To Do')).toEqual(expected);
    board.finishJobs();

    expect(board.listTitles('To Do')).toEqual(expected);
    expect(new Set(board.listTasks().map(task => task.column_id)).size).toBe(1);
  });

  test('keeps the order when the target is deleted while the job runs', () => {
    const board = new MemoryBoard(['A', 'B', 'C']);
    const [titlesA, titlesB] = ['A', 'B'].map(name => createTitles(name, 3 * JOB_PAGE_SIZE));
    board.seedTasks('A', titlesA);
    board.seedTasks('B', titlesB);

    board.deleteColumn('A', 'B');
    board.deleteColumn('B', 'C');
    board.finishJobs();

    expect(board.listTitles('C')).toEqual([...titlesB, ...titlesA]);
    expect(new Set(board.listTasks().map(task => task.column_id)).size).toBe(1);
  });
});

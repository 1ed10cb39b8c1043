import { range, without } from 'es-toolkit';
import fc from 'fast-check';
import { MemoryBoard } from '../test/MemoryBoard';
import { comparePositions, getNeighborsAt } from './ordering';

const COLUMN_NAMES = ['To Do', 'Review', 'Done'];

function createBoard(titles) {
  const board = new MemoryBoard(COLUMN_NAMES);
  board.seedTasks('To Do', titles);
  return board;
}

function getNeighbors(board, previousTitle, nextTitle) {
  return { previous_id: board.getTask(previousTitle).id, next_id: board.getTask(nextTitle).id };
}

/** Sends the neighbors as they are, as a command that was queued earlier does. */
function replayMove(board, title, neighbors) {
  board.execute('task.move', {
    task_id: board.getTask(title).id,
    column_id: board.getColumn('To Do').id,
    ...neighbors,
  });
}

function moveToIndex(board, title, columnName, index) {
  const siblings = board.listColumnTasks(columnName).filter(task => task.title !== title);
  board.moveTask(title, columnName, getNeighborsAt(siblings, index));
}

test('equal positions sort by id', () => {
  const items = [
    { id: 'b', position: 1 },
    { id: 'a', position: 1 },
  ];

  expect(items.sort(comparePositions).map(item => item.id)).toEqual(['a', 'b']);
});

test("a dropped card takes the midpoint of its neighbors' positions", () => {
  const board = createBoard(['A', 'B', 'C']);

  moveToIndex(board, 'C', 'To Do', 1);

  expect(board.getTask('C').position).toBe(1.5);
});

test('a gap below 1e-6 renumbers the column from 1', () => {
  const board = createBoard(['A', { title: 'B', position: 1 + 9e-7 }, { title: 'C', position: 7 }]);

  moveToIndex(board, 'C', 'To Do', 1);

  expect(board.listColumnTasks('To Do')).toMatchObject([
    { title: 'A', position: 1 },
    { title: 'C', position: 2 },
    { title: 'B', position: 3 },
  ]);
});

test('100 cards that are dropped into the same gap keep their order', () => {
  const titles = range(100).map(index => `Card ${index}`);
  const board = createBoard(['A', 'B', ...titles]);

  titles.forEach(title => moveToIndex(board, title, 'To Do', 1));

  expect(board.listTitles('To Do')).toEqual(['A', ...titles.reverse(), 'B']);
});

test('a drop between cards that have hidden cards between them ties with none', () => {
  const board = createBoard(['A', 'x', 'B', 'y', 'C']);

  board.moveTask('C', 'To Do', getNeighbors(board, 'A', 'B'));

  expect(board.listTitles('To Do')).toEqual(['A', 'C', 'x', 'B', 'y']);
  expect(board.getTask('C').position).toBe(1.5);
});

test.each([
  { goneTitles: ['B'], expected: ['A', 'E', 'C', 'D'] },
  { goneTitles: ['C'], expected: ['A', 'B', 'E', 'D'] },
  { goneTitles: ['B', 'C'], expected: ['A', 'D', 'E'] },
])('a queued move between B and C ignores the departed $goneTitles', ({ goneTitles, expected }) => {
  const board = createBoard(['E', 'A', 'B', 'C', 'D']);
  goneTitles.forEach(title => board.moveTask(title, 'Review', 'top'));

  replayMove(board, 'E', getNeighbors(board, 'B', 'C'));

  expect(board.listTitles('To Do')).toEqual(expected);
});

test('a queued move whose neighbors have swapped follows the previous one', () => {
  const board = createBoard(['E', 'B', 'A', 'C']);

  replayMove(board, 'E', getNeighbors(board, 'A', 'B'));

  expect(board.listTitles('To Do')).toEqual(['B', 'A', 'E', 'C']);
});

test('any sequence of moves orders the cards as it orders plain arrays', () => {
  const titles = range(8).map(index => `Card ${index}`);
  const moveArbitrary = fc.record({
    title: fc.constantFrom(...titles),
    columnName: fc.constantFrom('To Do', ...COLUMN_NAMES),
    slot: fc.nat(),
  });
  // The smaller gap makes a few moves enough to cause a renumbering.
  const gapArbitrary = fc.constantFrom(1, 1.5e-6);

  const property = fc.property(
    gapArbitrary,
    fc.array(moveArbitrary, { minLength: 30, maxLength: 60 }),
    (gap, moves) => {
      const board = createBoard(
        titles.map((title, index) => ({ title, position: 1 + index * gap })),
      );
      const expected = { 'To Do': titles, Review: [], Done: [] };
      for (const { title, columnName, slot } of moves) {
        COLUMN_NAMES.forEach(name => (expected[name] = without(expected[name], title)));
        const index = slot % (expected[columnName].length + 1);
        expected[columnName].splice(index, 0, title);
        moveToIndex(board, title, columnName, index);
        expect(board.listTitles(columnName)).toEqual(expected[columnName]);
      }
    },
  );

  fc.assert(property, { seed: 3, numRuns: 40 });
});

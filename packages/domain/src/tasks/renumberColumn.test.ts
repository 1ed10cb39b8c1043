import { range } from 'es-toolkit';
import { MemoryBoard } from '../../test/MemoryBoard';
import { JOB_PAGE_SIZE } from '../commands/jobs';
import { getNeighborsAt } from '../ordering';

const COLUMN_NAME = 'To Do';
const TIED_INDEX = 500;

/** The task at `TIED_INDEX` has the position of the one before it. */
function createBoard(taskCount, getPosition) {
  const board = new MemoryBoard();
  const tasks = range(taskCount).map(index => ({
    title: `Card ${index}`,
    position: getPosition(index === TIED_INDEX ? index - 1 : index),
  }));
  board.seedTasks(COLUMN_NAME, tasks);
  return board;
}

/** Returns the titles in the order that the move should give. */
function moveByIndex(board, fromIndex, toIndex) {
  const tasks = board.listColumnTasks(COLUMN_NAME);
  const [task] = tasks.splice(fromIndex, 1);
  board.moveTask(task.title, COLUMN_NAME, getNeighborsAt(tasks, toIndex));
  tasks.splice(toIndex, 0, task);
  return tasks.map(({ title }) => title);
}

function countTaskWrites(board, commitChange) {
  const earlierTasks = new Set(board.listTasks());
  commitChange();
  return board.listTasks().filter(task => !earlierTasks.has(task)).length;
}

test('no commit of a renumbering of 10,000 cards writes more than a page and the moved card', () => {
  const board = createBoard(10_000, index => index / 3);

  const writeCounts = [countTaskWrites(board, () => moveByIndex(board, 0, TIED_INDEX - 1))];
  while (board.tables.jobs.size > 0)
    writeCounts.push(countTaskWrites(board, () => board.stepJobs()));

  expect(Math.max(...writeCounts)).toBe(JOB_PAGE_SIZE + 1);
  expect(board.listColumnTasks(COLUMN_NAME).map(task => task.position)).toEqual(range(1, 10_001));
});

describe.each([
  ['below their numbers', index => index / 3 - 100],
  ['above their numbers', index => index * 3 + 100],
  ['on both sides of their numbers', index => 600 + index / 100],
  ['equal in groups of seven', index => 5 * Math.floor(index / 7) + 200],
])('1,300 cards whose positions are %s', (_title, getPosition) => {
  const TASK_COUNT = 1_300;

  test('are renumbered 1, 2, 3, …', () => {
    const board = createBoard(TASK_COUNT, getPosition);
    const expectedTitles = moveByIndex(board, 0, TIED_INDEX - 1);

    board.finishJobs();

    expect(board.listColumnTasks(COLUMN_NAME).map(task => [task.position, task.title])).toEqual(
      expectedTitles.map((title, index) => [index + 1, title]),
    );
  });

  test('are in order after every step, with moves between the steps', () => {
    const board = createBoard(TASK_COUNT, getPosition);
    let expectedTitles = moveByIndex(board, 0, TIED_INDEX - 1);

    // These slots include the boundary of each page that the job has just processed.
    for (const toIndex of [899, 499, 99, 0, 400, 800, 1_200, 1_299]) {
      board.stepJobs();
      expect(board.listTitles(COLUMN_NAME)).toEqual(expectedTitles);
      expectedTitles = moveByIndex(board, (toIndex + 650) % TASK_COUNT, toIndex);
    }
    board.finishJobs();

    expect(board.listTitles(COLUMN_NAME)).toEqual(expectedTitles);
  });
});

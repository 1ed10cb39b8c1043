import { getNewColumnIndex } from './getNewColumnIndex';

const OPEN = { is_done: false };
const DONE = { is_done: true };

test('an open column goes before the done columns that end the board', () => {
  expect(getNewColumnIndex([OPEN, OPEN, DONE, DONE], false)).toBe(2);
});

test('an open column goes last when the board ends with an open one', () => {
  expect(getNewColumnIndex([OPEN, DONE, OPEN], false)).toBe(3);
});

test('a done column goes last', () => {
  expect(getNewColumnIndex([OPEN, DONE], true)).toBe(2);
});

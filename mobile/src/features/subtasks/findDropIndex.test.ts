import { findDropIndex } from './findDropIndex';

const HEIGHTS = [44, 44, 132, 44];

test.each([
  [0, 1],
  [66, 1],
  [67, 2],
  [155, 3],
  [1000, 3],
  [-23, 0],
  [-1000, 0],
])('a translation of %d moves row 1 to index %d', (translation, expected) => {
  expect(findDropIndex(HEIGHTS, 1, translation)).toBe(expected);
});

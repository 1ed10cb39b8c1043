import { getStripLayout, getStripOptionIndex } from './stripLayout';

const PHONE_WIDTH = 390;

test.each([
  [4, 4],
  [6, 3],
  [50, 25],
])('%d options make rows of %d on a phone', (optionCount, expected) => {
  expect(getStripLayout(optionCount, PHONE_WIDTH).optionsPerRow).toBe(expected);
});

test('50 options stay wide enough for a thumb', () => {
  expect(getStripLayout(50, PHONE_WIDTH).optionWidth).toBeGreaterThanOrEqual(44);
});

test.each([
  [{ x: 0, y: 0 }, 0],
  [{ x: 195, y: 55 }, 1],
  [{ x: 60, y: 110 }, 3],
  [{ x: 390, y: 400 }, 5],
])('the point %j is on option %d of six', (point, expected) => {
  expect(getStripOptionIndex(getStripLayout(6, PHONE_WIDTH), point)).toBe(expected);
});

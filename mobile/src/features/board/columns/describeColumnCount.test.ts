import { describeColumnCount } from './describeColumnCount';

test.each([
  [null, 1, null, { text: '1', label: '1 card', tone: null }],
  [null, 9, 2, { text: '2 of 9', label: '2 of 9 cards', tone: null }],
  [4, 3, null, { text: '3 / 4', label: '3 cards, under the limit of 4', tone: null }],
  [4, 4, null, { text: '4 / 4', label: '4 cards, at the limit of 4', tone: 'warning' }],
  [4, 5, 0, { text: '0 of 5 / 4', label: '0 of 5 cards, over the limit of 4', tone: 'danger' }],
])('limit %p, total %p and matches %p', (wipLimit, totalCount, matchCount, expected) => {
  expect(describeColumnCount(wipLimit, totalCount, matchCount)).toEqual(expected);
});

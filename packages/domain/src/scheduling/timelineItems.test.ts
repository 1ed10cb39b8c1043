import { buildTask } from '../../test/buildTask';
import { listTimelineItems, overlapsRange } from './timelineItems';

const WEEK = { from: '2027-05-10', to: '2027-05-16' };

test.each([
  ['2027-05-01', '2027-05-09', false],
  ['2027-05-01', '2027-05-10', true],
  ['2027-05-01', '2027-05-31', true],
  ['2027-05-16', null, true],
  ['2027-05-01', null, false],
  [null, '2027-05-17', false],
  [null, null, false],
])('a task from %s to %s overlaps 10 to 16 May: %s', (start_date, due_date, expected) => {
  expect(overlapsRange(buildTask({ start_date, due_date }), WEEK)).toBe(expected);
});

test('orders a group by first date', () => {
  const marker = buildTask({ id: 'marker', due_date: '2027-05-12' });
  const bar = buildTask({ id: 'bar', start_date: '2027-05-11', due_date: '2027-05-15' });
  const items = listTimelineItems([{ id: 'todo', name: 'To Do', tasks: [marker, bar] }]);
  expect(items.map(item => item.key)).toEqual(['todo', 'todo/bar', 'todo/marker']);
});

test('leaves out an empty group', () => {
  expect(listTimelineItems([{ id: 'done', name: 'Done', tasks: [] }])).toEqual([]);
});

import { shiftRangePart } from './taskRange';

const dates = { start_date: '2027-05-10', due_date: '2027-05-13' };

test.each([
  ['both', 2, '2027-05-12', '2027-05-15'],
  ['start', -1, '2027-05-09', '2027-05-13'],
  ['start', 9, '2027-05-13', '2027-05-13'],
  ['end', 1, '2027-05-10', '2027-05-14'],
  ['end', -9, '2027-05-10', '2027-05-10'],
] as const)('shifting %s by %i gives %s to %s', (part, dayCount, start_date, due_date) => {
  expect(shiftRangePart(dates, part, dayCount)).toEqual({ start_date, due_date });
});

test('a task with one date keeps one date', () => {
  expect(shiftRangePart({ ...dates, start_date: null }, 'both', -5)).toEqual({
    start_date: null,
    due_date: '2027-05-08',
  });
});

import { expandToWholeWeeks, formatPeriod, getPeriodRange } from './periods';

const MAY = { from: '2027-05-01', to: '2027-05-31' };

test.each([
  ['Sunday', 0, '2027-04-25', '2027-06-05'],
  ['Monday', 1, '2027-04-26', '2027-06-06'],
  ['Saturday', 6, '2027-05-01', '2027-06-04'],
])('a month grid starts on %s where the region does', (_, firstDayOfWeek, from, to) => {
  expect(expandToWholeWeeks(MAY, firstDayOfWeek)).toEqual({ from, to });
});

test.each([
  ['Sunday', 0, '2027-05-16', '2027-05-22'],
  ['Monday', 1, '2027-05-10', '2027-05-16'],
])('a week starts on %s where the region does', (_, firstDayOfWeek, from, to) => {
  expect(getPeriodRange('2027-05-16', 'week', firstDayOfWeek)).toEqual({ from, to });
});

test.each([
  [MAY, 'May 2027'],
  [{ from: '2027-05-31', to: '2027-06-06' }, 'May – Jun 2027'],
])('formats %j as "%s"', (range, expected) => {
  expect(formatPeriod(range, 'en-GB')).toBe(expected);
});

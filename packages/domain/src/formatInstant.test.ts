import { formatInstant } from './formatInstant';

test.each([
  ['2027-05-10T14:05', 'Today, 14:05'],
  ['2027-05-09T23:59', 'Yesterday, 23:59'],
  ['2027-05-06T14:05', '6 May, 14:05'],
  ['2026-05-06T14:05', '6 May 2026, 14:05'],
])('formats local time %s as "%s"', (localTime, expected) => {
  expect(formatInstant(Date.parse(localTime), '2027-05-10', 'en-GB')).toBe(expected);
});

import { formatClockSeconds, formatDuration, formatHours } from './durations';
import { durationTextSchema } from './entryRules';

test.each(['1:30', '1h30', '1h 30m', '90m', '1.5', '1,5', '1.5h', ' 1 Hour 30 min '])(
  '"%s" is 90 minutes',
  text => {
    expect(durationTextSchema.parse(text)).toBe(90 * 60);
  },
);

test.each([
  ['1m', 60],
  ['24h', 86_400],
])('the limit "%s" is accepted', (text, expectedSeconds) => {
  expect(durationTextSchema.parse(text)).toBe(expectedSeconds);
});

test.each([
  ['', 'Enter a duration'],
  ['0', 'at least 1 minute'],
  ['25h', 'at most 24 hours'],
  ['abc', 'not a duration'],
  ['-1', 'not a duration'],
  ['1:75', 'not a duration'],
])('"%s" is refused with "%s"', (text, expectedMessage) => {
  expect(durationTextSchema.safeParse(text).error?.issues[0].message).toContain(expectedMessage);
});

test.each([
  [0, '0m'],
  [20, '20s'],
  [2700, '45m'],
  [3599, '1h'],
  [8100, '2h 15m'],
  [21_900, '6h 05m'],
])('%d seconds are written as "%s"', (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});

test('a running timer is written as hours, minutes and seconds', () => {
  expect(formatClockSeconds(25 * 3600 + 2 * 60 + 7)).toBe('25:02:07');
});

test('hours are rounded to a tenth and use the decimal separator', () => {
  expect(formatHours(69 * 60, ',')).toBe('1,2');
});

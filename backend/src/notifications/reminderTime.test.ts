import { isDayInRange } from '@tidelane/domain/days';
import { range } from 'es-toolkit';
import { getReminderRange, isReminderDue } from './reminderTime';

const DUE_DATE = '2027-05-10';

test.each([
  ['2027-05-09T08:59+05:45', false],
  ['2027-05-09T09:00+05:45', true],
  ['2027-05-10T23:59+05:45', true],
  ['2027-05-11T00:00+05:45', false],
])('at %s in Kathmandu, isReminderDue is %s', (isoTime, expected) => {
  expect(isReminderDue(DUE_DATE, 'Asia/Kathmandu', Date.parse(isoTime))).toBe(expected);
});

test.each([
  ['2027-05-09T08:59Z', false],
  ['2027-05-09T09:00Z', true],
])('at %s in an unknown time zone, isReminderDue is %s', (isoTime, expected) => {
  expect(isReminderDue(DUE_DATE, 'Mars/Olympus', Date.parse(isoTime))).toBe(expected);
});

test.each(['Etc/GMT+12', 'UTC', 'Pacific/Kiritimati'])(
  'getReminderRange holds the deadline whenever its reminder is due in %s',
  timeZone => {
    const runTimes = range(Date.parse('2027-05-07'), Date.parse('2027-05-13'), 15 * 60_000);
    const dueTimes = runTimes.filter(now => isReminderDue(DUE_DATE, timeZone, now));
    expect(dueTimes).not.toEqual([]);
    expect(dueTimes.filter(now => !isDayInRange(DUE_DATE, getReminderRange(now)))).toEqual([]);
  },
);

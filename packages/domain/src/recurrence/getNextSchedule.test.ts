import type { Frequency } from '../model/recurrence';
import { getNextSchedule, type Schedule } from './getNextSchedule';

function createSchedule(frequency: Frequency, deadline: string): Schedule {
  return { start_date: null, due_date: deadline, recurrence: { frequency, anchor_date: deadline } };
}

function listNextDeadlines(first: Schedule, count: number) {
  let schedule = first;
  return Array.from({ length: count }, () => {
    schedule = getNextSchedule(schedule, '2027-01-01');
    return schedule.due_date;
  });
}

test('monthly from 31 January gives the last day of February, then 31 March', () => {
  const deadlines = listNextDeadlines(createSchedule('monthly', '2027-01-31'), 3);
  expect(deadlines).toEqual(['2027-02-28', '2027-03-31', '2027-04-30']);
});

test.each<[Frequency, string, string[]]>([
  ['daily', '2027-12-30', ['2027-12-31', '2028-01-01']],
  ['weekdays', '2027-05-13', ['2027-05-14', '2027-05-17']],
  ['weekdays', '2027-05-15', ['2027-05-17', '2027-05-18']],
  ['weekly', '2027-03-08', ['2027-03-15', '2027-03-22']],
  ['biweekly', '2027-05-12', ['2027-05-26', '2027-06-09']],
  ['monthly', '2028-01-30', ['2028-02-29', '2028-03-30']],
])('%s from %s', (frequency, deadline, expected) => {
  expect(listNextDeadlines(createSchedule(frequency, deadline), 2)).toEqual(expected);
});

test('follows a rescheduled deadline', () => {
  const schedule = { ...createSchedule('monthly', '2027-01-10'), due_date: '2027-01-31' };
  expect(listNextDeadlines(schedule, 2)).toEqual(['2027-02-28', '2027-03-31']);
});

test.each<[Frequency, string]>([
  ['daily', '2027-05-15'],
  ['weekdays', '2027-05-17'],
  ['weekly', '2027-05-17'],
  ['biweekly', '2027-05-24'],
  ['monthly', '2027-04-01'],
])('%s from 1 March, completed on 15 May, is next due on %s', (frequency, expected) => {
  const schedule = createSchedule(frequency, '2027-03-01');
  expect(getNextSchedule(schedule, '2027-05-15').due_date).toBe(expected);
});

test.each([
  ['both dates', ['2027-05-10', '2027-05-12'], ['2027-05-17', '2027-05-19']],
  ['only a start', ['2027-05-10', null], ['2027-05-17', null]],
  ['no dates', [null, null], [null, '2027-05-18']],
] as const)('repeats a task with %s', (_, [start_date, due_date], expected) => {
  const schedule = { ...createSchedule('weekly', '2027-05-01'), start_date, due_date };
  const next = getNextSchedule(schedule, '2027-05-11');
  expect([next.start_date, next.due_date]).toEqual(expected);
});

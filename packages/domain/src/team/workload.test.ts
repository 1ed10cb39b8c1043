import { range } from 'es-toolkit';
import { buildTask } from '../../test/buildTask';
import type { Task } from '../model/task';
import { getPeriod, getWorkloadCell, type WorkloadColumn } from './workload';

/** A Wednesday. */
const TODAY = '2027-05-12';
const SUNDAY = 0;
const MONDAY = 1;

const getDay = (index: number) => getPeriod('day', index, TODAY, MONDAY);
const getWeek = (index: number, firstDayOfWeek = MONDAY) =>
  getPeriod('week', index, TODAY, firstDayOfWeek);
const buildTasksDue = (count: number, due_date: string) =>
  range(count).map(() => buildTask({ due_date }));

/** Returns the counts for overdue, today, the next three days and undated. */
function countRow(task: Task) {
  const columns: WorkloadColumn[] = [
    { kind: 'overdue' },
    ...range(4).map(getDay),
    { kind: 'undated' },
  ];
  return columns.map(column => getWorkloadCell([task], column, TODAY).tasks.length);
}

test.each([
  ['a start and a deadline', '2027-05-13', '2027-05-14', [0, 0, 1, 1, 0, 0]],
  ['a past start and a deadline today', '2027-05-01', TODAY, [0, 1, 0, 0, 0, 0]],
  ['only a deadline', null, '2027-05-14', [0, 0, 0, 1, 0, 0]],
  ['only a start', '2027-05-13', null, [0, 0, 1, 0, 0, 0]],
  ['a past deadline', '2027-05-01', '2027-05-11', [1, 0, 0, 0, 0, 0]],
  ['no dates', null, null, [0, 0, 0, 0, 0, 1]],
  ['only a past start', '2027-05-11', null, [0, 0, 0, 0, 0, 1]],
])('counts a task with %s', (_title, start_date, due_date, expectedCounts) => {
  expect(countRow(buildTask({ start_date, due_date }))).toEqual(expectedCounts);
});

test.each([
  [4, false],
  [5, true],
])('isHeavy for a day with %i tasks is %s', (taskCount, expected) => {
  expect(getWorkloadCell(buildTasksDue(taskCount, TODAY), getDay(0), TODAY).isHeavy).toBe(expected);
});

describe('weeks', () => {
  test('the current week starts today', () => {
    expect(getWeek(0)).toMatchObject({ from: TODAY, to: '2027-05-16' });
  });

  test.each([
    [MONDAY, '2027-05-17', '2027-05-23'],
    [SUNDAY, '2027-05-16', '2027-05-22'],
  ])('the next week starts on weekday %i', (firstDayOfWeek, from, to) => {
    expect(getWeek(1, firstDayOfWeek)).toMatchObject({ from, to });
  });

  test('a task counts once in each week that it covers', () => {
    const tasks = [buildTask({ start_date: '2027-05-14', due_date: '2027-05-19' })];
    const counts = range(3).map(
      index => getWorkloadCell(tasks, getWeek(index), TODAY).tasks.length,
    );
    expect(counts).toEqual([1, 1, 0]);
  });

  test('a week with a heavy day is heavy', () => {
    expect(getWorkloadCell(buildTasksDue(5, '2027-05-16'), getWeek(0), TODAY).isHeavy).toBe(true);
  });

  test('a week whose tasks are spread out is not heavy', () => {
    const tasks = [...buildTasksDue(4, '2027-05-13'), ...buildTasksDue(4, '2027-05-14')];
    expect(getWorkloadCell(tasks, getWeek(0), TODAY).isHeavy).toBe(false);
  });
});

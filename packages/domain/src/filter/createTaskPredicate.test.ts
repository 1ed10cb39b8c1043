import { buildTask } from '../../test/buildTask';
import type { Task } from '../model/task';
import { createTaskPredicate } from './createTaskPredicate';
import { EMPTY_FILTER, NONE_ID, type DueFilter, type TaskFilter } from './taskFilter';

const WEDNESDAY = '2031-07-09';
const DEADLINES = ['2031-07-06', '2031-07-07', WEDNESDAY, '2031-07-13', '2031-07-14', null];

function matchesFilter(filter: Partial<TaskFilter>, task: Partial<Task>, firstDayOfWeek = 1) {
  const predicate = createTaskPredicate(
    { ...EMPTY_FILTER, ...filter },
    { today: WEDNESDAY, firstDayOfWeek },
  );
  return predicate(buildTask(task));
}

function buildDueFilter(due: Partial<DueFilter>) {
  return { due: { ...EMPTY_FILTER.due, ...due } };
}

function listMatchingDeadlines(due: Partial<DueFilter>, firstDayOfWeek?: number) {
  return DEADLINES.filter(due_date =>
    matchesFilter(buildDueFilter(due), { due_date }, firstDayOfWeek),
  );
}

test('an empty filter matches any task', () => {
  expect(matchesFilter({}, {})).toBe(true);
});

test('any value within a field is enough', () => {
  const filter = { label_ids: ['copy', 'design'] };

  expect(matchesFilter(filter, { label_ids: ['design', 'web'] })).toBe(true);
  expect(matchesFilter(filter, { label_ids: ['web'] })).toBe(false);
});

test('every field with values must match', () => {
  const filter: Partial<TaskFilter> = { priorities: ['high'], category_ids: ['sales'] };

  expect(matchesFilter(filter, { priority: 'high', category_id: 'sales' })).toBe(true);
  expect(matchesFilter(filter, { priority: 'high' })).toBe(false);
  expect(matchesFilter(filter, { category_id: 'sales' })).toBe(false);
});

test.each([
  ['assignee_ids', { assignee_ids: ['ana'] }],
  ['label_ids', { label_ids: ['copy'] }],
  ['category_ids', { category_id: 'sales' }],
])('NONE_ID in %s matches only a task without a value', (field, taskWithValue) => {
  expect(matchesFilter({ [field]: [NONE_ID] }, {})).toBe(true);
  expect(matchesFilter({ [field]: [NONE_ID] }, taskWithValue)).toBe(false);
});

test.each<[Partial<DueFilter>, (string | null)[]]>([
  [{ kind: ['overdue'] }, ['2031-07-06', '2031-07-07']],
  [{ kind: ['today'] }, [WEDNESDAY]],
  [{ kind: ['this_week'] }, ['2031-07-07', WEDNESDAY, '2031-07-13']],
  [{ kind: ['none'] }, [null]],
  [{ kind: ['today', 'none'] }, [WEDNESDAY, null]],
  [{ from: '2031-07-07', to: WEDNESDAY }, ['2031-07-07', WEDNESDAY]],
  [{ from: '2031-07-13' }, ['2031-07-13', '2031-07-14']],
  [{ to: '2031-07-06' }, ['2031-07-06']],
  [{ kind: ['today'], from: '2031-07-14' }, [WEDNESDAY, '2031-07-14']],
])('due filter %j matches the deadlines %j', (due, expected) => {
  expect(listMatchingDeadlines(due)).toEqual(expected);
});

test('this_week starts on firstDayOfWeek', () => {
  expect(listMatchingDeadlines({ kind: ['this_week'] }, 0)).toEqual([
    '2031-07-06',
    '2031-07-07',
    WEDNESDAY,
  ]);
});

test('overdue excludes a completed task', () => {
  const task = { due_date: '2031-07-06', completed_at: 1 };

  expect(matchesFilter(buildDueFilter({ kind: ['overdue'] }), task)).toBe(false);
});

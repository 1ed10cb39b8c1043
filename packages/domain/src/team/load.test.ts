import { buildTask } from '../../test/buildTask';
import type { Column } from '../model/column';
import { countByPriority, isUnderWay } from './load';

const COLUMNS = [{ id: 'to-do' }, { id: 'review' }, { id: 'done' }] as Column[];

test('counts tasks from urgent to low, without unused priorities', () => {
  const tasks = (['low', 'urgent', 'low'] as const).map(priority => buildTask({ priority }));
  expect(countByPriority(tasks)).toEqual([
    { priority: 'urgent', count: 1 },
    { priority: 'low', count: 2 },
  ]);
});

test.each([
  [{ column_id: 'to-do' }, false],
  [{ column_id: 'review' }, true],
  [{ column_id: 'done', completed_at: 1 }, false],
])('isUnderWay for a task with %j is %s', (fields, expected) => {
  expect(isUnderWay(buildTask(fields), COLUMNS)).toBe(expected);
});

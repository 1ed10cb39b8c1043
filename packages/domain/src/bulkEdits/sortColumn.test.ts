import { buildTask } from '../../test/buildTask';
import type { Task } from '../model/task';
import { comparePositions } from '../ordering';
import { sortColumn, type SortField } from './sortColumn';

function buildColumn(tasks: Partial<Task>[]) {
  return tasks.map((fields, position) => buildTask({ position, ...fields }));
}

function listSortedTitles(tasks: Task[], field: SortField) {
  const positions = new Map(sortColumn(tasks, field).map(({ task, position }) => [task, position]));
  return tasks
    .map(task => ({ ...task, position: positions.get(task) ?? task.position }))
    .sort(comparePositions)
    .map(task => task.title);
}

test('sorts by deadline, with undated tasks last', () => {
  const tasks = buildColumn([
    { title: 'Undated' },
    { title: 'Late', due_date: '2031-08-01' },
    { title: 'Early', due_date: '2031-07-01' },
  ]);

  expect(listSortedTitles(tasks, 'deadline')).toEqual(['Early', 'Late', 'Undated']);
});

test('sorts by priority, and ties keep their order', () => {
  const tasks = buildColumn([
    { title: 'Low', priority: 'low' },
    { title: 'First medium' },
    { title: 'Urgent', priority: 'urgent' },
    { title: 'Second medium' },
  ]);

  expect(listSortedTitles(tasks, 'priority')).toEqual([
    'Urgent',
    'First medium',
    'Second medium',
    'Low',
  ]);
});

test('keeps the last position of the column', () => {
  const tasks = buildColumn([{ position: 0.25 }, { position: 0.5, priority: 'high' }]);

  expect(sortColumn(tasks, 'priority').map(change => change.position)).toEqual([-0.5, 0.5]);
});

test('changes nothing in a sorted column', () => {
  const tasks = buildColumn([{ priority: 'high' }, { position: 7 }]);

  expect(sortColumn(tasks, 'priority')).toEqual([]);
});

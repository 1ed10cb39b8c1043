import { buildTask } from '../../test/buildTask';
import { groupByDeadline, listOpenPriorities, sortDayTasks } from './calendarTasks';

const lowTask = buildTask({ priority: 'low' });
const highTask = buildTask({ priority: 'high' });
const doneTask = buildTask({ priority: 'urgent', completed_at: 1 });

test('lists a task on its deadline, not on its start', () => {
  const task = buildTask({ start_date: '2027-05-10', due_date: '2027-05-12' });
  expect(groupByDeadline([task]).tasksByDay).toEqual({ '2027-05-12': [task] });
});

test('only open tasks count as unscheduled', () => {
  expect(groupByDeadline([lowTask, doneTask]).unscheduledTasks).toEqual([lowTask]);
});

test('sorts a day by priority, with done tasks last', () => {
  expect(sortDayTasks([doneTask, lowTask, highTask])).toEqual([highTask, lowTask, doneTask]);
});

test('marks each priority of the open tasks once', () => {
  expect(listOpenPriorities([lowTask, doneTask, highTask, lowTask])).toEqual(['high', 'low']);
});

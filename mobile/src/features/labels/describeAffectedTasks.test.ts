import { describeAffectedTasks } from './describeAffectedTasks';

test.each([
  [0, 0, 'No task uses it.'],
  [1, 1, 'It will be taken off 1 task.'],
  [3, 5, 'It will be taken off 5 tasks, including 2 archived.'],
  [3, null, 'It will be taken off 3 tasks, and off any archived ones.'],
])('describes %s unarchived tasks of %s', (unarchivedCount, totalCount, expected) => {
  expect(describeAffectedTasks(unarchivedCount, totalCount)).toBe(expected);
});

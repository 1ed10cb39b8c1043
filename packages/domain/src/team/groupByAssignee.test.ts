import { buildTask } from '../../test/buildTask';
import { groupByAssignee } from './groupByAssignee';

test('a task with two assignees is listed under both', () => {
  const task = buildTask({ assignee_ids: ['ana', 'jo'] });
  expect([...groupByAssignee([task], ['ana', 'jo', 'rui'])]).toEqual([
    ['ana', [task]],
    ['jo', [task]],
    ['rui', []],
    [null, []],
  ]);
});

test('a task with no assignee is unassigned', () => {
  const task = buildTask();
  expect(groupByAssignee([task], ['ana']).get(null)).toEqual([task]);
});

test('a task whose only assignee is not a member is unassigned', () => {
  const task = buildTask({ assignee_ids: ['former'] });
  expect(groupByAssignee([task], ['ana']).get(null)).toEqual([task]);
});

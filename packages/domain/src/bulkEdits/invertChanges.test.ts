import { buildTask } from '../../test/buildTask';
import { invertChanges } from './invertChanges';

const task = buildTask({ priority: 'low', label_ids: ['copy'], assignee_ids: ['ana'] });

test('restores the previous values, null included', () => {
  expect(invertChanges(task, { priority: 'high', due_date: '2031-07-10' })).toEqual({
    priority: 'low',
    due_date: null,
  });
});

test('removes only the ids that the changes added', () => {
  const changes = { add_label_ids: ['copy', 'web'], add_assignee_ids: ['ana', 'jo'] };

  expect(invertChanges(task, changes)).toEqual({
    remove_label_ids: ['web'],
    remove_assignee_ids: ['jo'],
  });
});

test('adds only the ids that the changes removed', () => {
  const changes = { remove_label_ids: ['copy', 'web'], remove_assignee_ids: ['ana', 'jo'] };

  expect(invertChanges(task, changes)).toEqual({
    add_label_ids: ['copy'],
    add_assignee_ids: ['ana'],
  });
});

test('is empty when the changes have no effect', () => {
  expect(invertChanges(task, { priority: 'low', add_label_ids: ['copy'] })).toStrictEqual({});
});

import { describeConflict } from './describeConflict';

const label = {
  id: 'copy',
  workspace_id: 'w',
  name: 'Copy',
  color: '',
  updated_at: 0,
  revision: 0,
};
const tables = { labels: new Map([[label.id, label]]), categories: new Map(), members: new Map() };

function describePayload(type: string, payload: object) {
  const command = { id: 'c', workspace_id: 'w', issued_at: 0, type, payload };
  return describeConflict(command, tables, day => day);
}

test('lists only the fields that the save changes', () => {
  const changes = { priority: 'urgent', add_label_ids: ['copy'] };
  expect(describePayload('task.update', { changes })).toEqual([
    'Priority: Urgent',
    'Add label: Copy',
  ]);
});

test('shows a cleared field as None', () => {
  const changes = { due_date: null, description: '' };
  expect(describePayload('task.update', { changes })).toEqual([
    'Deadline: None',
    'Description: None',
  ]);
});

test('describes a removed recurrence', () => {
  expect(describePayload('task.set_recurrence', { frequency: null })).toEqual(['Repeat: Never']);
});

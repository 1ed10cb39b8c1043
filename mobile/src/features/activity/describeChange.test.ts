import type { ActivityChange } from '@tidelane/domain/model/activity';
import { describeChange } from './describeChange';

test.each<[string, ActivityChange]>([
  ['set the category to Sales', { field: 'category', from: null, to: 'Sales' }],
  ['changed the category from Sales to Legal', { field: 'category', from: 'Sales', to: 'Legal' }],
  ['removed the category (Sales)', { field: 'category', from: 'Sales', to: null }],
  ['moved this task from To Do to Done', { field: 'column', from: 'To Do', to: 'Done' }],
  ['added a description', { field: 'description', from: null, to: 'Two pages' }],
  ['removed the description', { field: 'description', from: 'Two pages', to: null }],
  ['added the labels Copy, Web', { field: 'labels', added: ['Copy', 'Web'], removed: [] }],
  ['assigned Jo and unassigned Rui', { field: 'assignees', added: ['Jo'], removed: ['Rui'] }],
  ['completed this task', { field: 'completed', to: true }],
  ['reopened this task', { field: 'completed', to: false }],
  ['restored this task', { field: 'archived', to: false }],
])('describes a change as "%s"', (expected, change) => {
  expect(describeChange(change, (_field, value) => value)).toBe(expected);
});

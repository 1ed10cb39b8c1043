import { getDueGroup } from './dueGroups';

test.each([
  ['2027-12-29', 'overdue'],
  ['2027-12-30', 'today'],
  ['2027-12-31', 'upcoming'],
  ['2028-01-06', 'upcoming'],
  ['2028-01-07', 'later'],
  [null, 'undated'],
])('on 2027-12-30, the deadline %s is in the group %s', (dueDate, expectedGroup) => {
  expect(getDueGroup(dueDate, '2027-12-30')).toBe(expectedGroup);
});

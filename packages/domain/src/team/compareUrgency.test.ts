import { buildTask } from '../../test/buildTask';
import { compareUrgency } from './compareUrgency';

test('orders by deadline, then priority, then position', () => {
  const expected = [
    buildTask({ due_date: '2027-05-10', priority: 'low' }),
    buildTask({ due_date: '2027-05-11', priority: 'urgent', position: 9 }),
    buildTask({ due_date: '2027-05-11', priority: 'high', position: 1 }),
    buildTask({ due_date: '2027-05-11', priority: 'high', position: 2 }),
    buildTask({ due_date: null, priority: 'urgent' }),
  ];
  expect([...expected].reverse().sort(compareUrgency)).toEqual(expected);
});

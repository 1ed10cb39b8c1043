import { describeRecurrence } from './describeRecurrence';

test.each([
  ['daily', '2027-02-28', 'Daily'],
  ['weekly', undefined, 'Weekly'],
  ['biweekly', '2027-02-26', 'Every two weeks on Friday'],
  ['monthly', '2027-02-28', 'Monthly on the 31st'],
  ['monthly', '2027-02-22', 'Monthly on the 22nd'],
] as const)('describes %s, due on %s, as "%s"', (frequency, day, expected) => {
  expect(describeRecurrence({ frequency, anchor_date: '2027-01-31' }, day)).toBe(expected);
});

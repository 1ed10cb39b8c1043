import {
  createLocalPeriod,
  getPreviousRange,
  listRangePresets,
  periodSchema,
  reportRangeSchema,
} from './periods';

test.each([
  ['a week', '2027-05-03', '2027-05-09', '2027-04-26', '2027-05-02'],
  ['a day', '2027-05-01', '2027-05-01', '2027-04-30', '2027-04-30'],
  ['a month', '2027-03-01', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['a quarter', '2027-01-01', '2027-03-31', '2026-10-01', '2026-12-31'],
])('the period before %s', (_, from, to, expectedFrom, expectedTo) => {
  expect(getPreviousRange({ from, to })).toEqual({ from: expectedFrom, to: expectedTo });
});

test('presets follow the calendar and the first day of the week', () => {
  expect(listRangePresets('2027-03-31', 0)).toEqual([
    { label: 'This week', range: { from: '2027-03-28', to: '2027-04-03' } },
    { label: 'Last week', range: { from: '2027-03-21', to: '2027-03-27' } },
    { label: 'This month', range: { from: '2027-03-01', to: '2027-03-31' } },
    { label: 'Last month', range: { from: '2027-02-01', to: '2027-02-28' } },
  ]);
});

test.each([
  ['2027-05-02', '2027-05-01', 'The last day cannot be before the first day'],
  ['2027-01-01', '2028-01-02', 'A report can cover at most 366 days'],
])('the range %s to %s is refused', (from, to, expectedMessage) => {
  expect(reportRangeSchema.safeParse({ from, to }).error?.issues[0].message).toBe(expectedMessage);
});

test('a period whose instants do not match its days is refused', () => {
  const period = createLocalPeriod({ from: '2027-05-03', to: '2027-05-09' });

  expect(periodSchema.safeParse({ ...period, starts_at: 0 }).success).toBe(false);
});

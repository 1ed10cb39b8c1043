import { countMonthsBetween, getDayInTimeZone, listDays } from './days';

test.each([
  ['Asia/Tokyo', '2027-05-13'],
  ['America/Sao_Paulo', '2027-05-12'],
  ['Unknown/Zone', '2027-05-12'],
])('22:00 UTC on 12 May is in %s on %s', (timeZone, expected) => {
  expect(getDayInTimeZone(Date.parse('2027-05-12T22:00:00Z'), timeZone)).toBe(expected);
});

test('counts calendar months across a year, whatever the days', () => {
  expect(countMonthsBetween('2027-12-31', '2028-02-01')).toBe(2);
});

test('lists a range with both of its ends', () => {
  const days = listDays({ from: '2028-02-28', to: '2028-03-01' });
  expect(days).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
});

import { getDeadlineChanges } from './deadline';

const dates = { start_date: '2027-05-10', due_date: '2027-05-13' };

test('a deadline before the start shifts the start and keeps the length', () => {
  expect(getDeadlineChanges(dates, '2027-05-02')).toEqual({
    start_date: '2027-04-29',
    due_date: '2027-05-02',
  });
});

test('a first deadline before the start moves the start to the same day', () => {
  expect(getDeadlineChanges({ ...dates, due_date: null }, '2027-05-02')).toEqual({
    start_date: '2027-05-02',
    due_date: '2027-05-02',
  });
});

test.each(['2027-05-10', '2027-05-20', null])('the deadline %s keeps the start', deadline => {
  expect(getDeadlineChanges(dates, deadline)).toEqual({ due_date: deadline });
});

import { getInitials } from './getInitials';

test.each([
  ['Ana Lima', 'AL'],
  ['ana', 'A'],
  ['  Rui  de  Matos ', 'RM'],
  ['𠮷田 花子', '𠮷花'],
  ['', '?'],
])('the initials of "%s" are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

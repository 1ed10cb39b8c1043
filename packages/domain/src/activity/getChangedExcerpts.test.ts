import { getChangedExcerpts } from './getChangedExcerpts';

test('keeps short texts whole', () => {
  expect(getChangedExcerpts('Two pages', 'Three pages')).toEqual(['Two pages', 'Three pages']);
});

test('cuts long texts around their first difference', () => {
  const [prefix, suffix] = ['a'.repeat(10_000), 'z'.repeat(9_000)];
  expect(getChangedExcerpts(`${prefix}1${suffix}`, `${prefix}2${suffix}`)).toEqual([
    `…${'a'.repeat(40)}1${'z'.repeat(119)}…`,
    `…${'a'.repeat(40)}2${'z'.repeat(119)}…`,
  ]);
});

test('includes text that was appended to a long text', () => {
  const text = 'a'.repeat(500);
  expect(getChangedExcerpts(text, `${text} PS`)[1]).toBe(`…${'a'.repeat(40)} PS`);
});

test('does not split a surrogate pair', () => {
  expect(getChangedExcerpts('', `a${'🌊'.repeat(200)}`)).toEqual(['', `a${'🌊'.repeat(159)}…`]);
});

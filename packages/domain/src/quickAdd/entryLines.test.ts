import { findLimitError, findTitleError, splitEntryLines } from './entryLines';

test('drops blank lines and list markers', () => {
  const text = '- Posters\r\n\r\n2. Flyers\n* [ ] Menus\n3 banners\n';
  expect(splitEntryLines(text)).toEqual(['Posters', 'Flyers', 'Menus', '3 banners']);
});

test('keeps the marker of a single line', () => {
  expect(splitEntryLines('1. Kickoff')).toEqual(['1. Kickoff']);
});

test('accepts 100 lines and refuses 101', () => {
  expect(findLimitError(Array(100).fill('Card'))).toBeUndefined();
  expect(findLimitError(Array(101).fill('Card'))).toBe('You can add at most 100 cards at once');
});

test('names the line that is too long', () => {
  expect(findLimitError(['Card', 'x'.repeat(501)])).toBe(
    'Line 2: The title can have at most 500 characters',
  );
});

test('requires a title', () => {
  expect(findTitleError([])).toBe('Enter a title');
});

import { listSuggestions } from './listSuggestions';
import { createVocabulary } from './vocabulary';

const vocabulary = createVocabulary(
  [
    { id: 'sam', display_name: 'Sam Lee', email: 'sam@example.com' },
    { id: 'jo-1', display_name: 'Jo Silva', email: 'jo@example.com' },
    { id: 'jo-2', display_name: 'Jo Silva', email: 'silva@example.com' },
  ],
  [{ id: 'social', name: 'Social' }],
);

function listCompletions(text: string, caretIndex = text.length) {
  return listSuggestions({ text, caretIndex }, vocabulary).map(({ completion }) => completion.text);
}

test.each([
  ['Call @sa', 'Call @Sam Lee '],
  ['Call @le', 'Call @Sam Lee '],
  ['Post #', 'Post #Social '],
  ['Post !u', 'Post !urgent '],
])('completes "%s"', (text, expected) => {
  expect(listCompletions(text)).toEqual([expected]);
});

test('tells members with the same name apart by email', () => {
  expect(listCompletions('@jo')).toEqual(['@jo@example.com ', '@silva@example.com ']);
});

test('replaces the word at the caret and keeps the text after it', () => {
  expect(listCompletions('Post #soxx today', 8)).toEqual(['Post #Social today']);
});

test.each(['Mail pat@s', 'Fix issue #42', 'Call @sa ', 'Post #social'])(
  'suggests nothing for "%s"',
  text => {
    expect(listCompletions(text)).toEqual([]);
  },
);

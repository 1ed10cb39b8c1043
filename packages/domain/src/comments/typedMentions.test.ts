import { encodeMentions, findMentionQuery, matchesMentionQuery } from './typedMentions';

const USERS = [
  { userId: 'ana', name: 'Ana' },
  { userId: 'lima', name: 'Ana Lima' },
  { userId: 'namesake', name: 'Ana Lima' },
  { userId: 'jo', name: 'Jo (design)' },
];

test.each([
  ['@Ana, look', '<@ana>, look'],
  ['@Ana Lima @Ana', '<@lima> <@ana>'],
  ['ask (@Jo (design))', 'ask (<@jo>)'],
  ['@Anabel and @Anaïs', '@Anabel and @Anaïs'],
  ['me@Ana.example https://example.com/@Ana', 'me@Ana.example https://example.com/@Ana'],
])('encodes "%s" as "%s"', (text, expected) => {
  expect(encodeMentions(text, USERS)).toBe(expected);
});

test.each([
  ['Hi @', ''],
  ['Hi @Ana L', 'Ana L'],
  ['Meet @ noon', undefined],
  ['ana@example', undefined],
  ['@Ana\nNext line', undefined],
])('the mention query of %j is %j', (textBeforeCaret, expected) => {
  expect(findMentionQuery(textBeforeCaret)).toBe(expected);
});

test.each([
  ['joao', true],
  ['SIL', true],
  ['oão', false],
  ['João Silva ', false],
])('the query "%s" matches "João Silva": %s', (query, expected) => {
  expect(matchesMentionQuery('João Silva', query)).toBe(expected);
});

import { encodeMention } from '../comments/mentions';
import { getCommentExcerpt } from './getCommentExcerpt';

function getExcerptBody(body: string) {
  return getCommentExcerpt({ body, mention_ids: ['jo'] }, 'jo').body;
}

test('keeps a body of 240 characters whole', () => {
  expect(getExcerptBody('a'.repeat(240))).toBe('a'.repeat(240));
});

test.each([236, 237, 238, 239])('drops a mention at index %i, which the limit splits', index => {
  const prefix = 'a'.repeat(index);
  expect(getExcerptBody(prefix + encodeMention('jo'))).toBe(`${prefix}…`);
});

test('does not split a surrogate pair', () => {
  expect(getExcerptBody(`a${'😀'.repeat(300)}`)).toBe(`a${'😀'.repeat(239)}…`);
});

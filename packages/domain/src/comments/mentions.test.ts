import { commentBodySchema } from './commentSchemas';
import { formatCommentBody } from './mentions';

test("writes a mention with the user's current name", () => {
  const comment = { body: 'Thanks <@ana>!', mention_ids: ['ana'] };
  expect(formatCommentBody(comment, () => 'Ana Lima')).toBe('Thanks @Ana Lima!');
});

test('keeps text that only resembles a mention', () => {
  const comment = { body: 'Use <@handle> in the template', mention_ids: [] };
  expect(formatCommentBody(comment, () => 'Deleted user')).toBe(comment.body);
});

test("a mention's user id does not count toward the length limit", () => {
  expect(commentBodySchema.safeParse(`<@${'u'.repeat(28)}>${'a'.repeat(4999)}`).success).toBe(true);
});

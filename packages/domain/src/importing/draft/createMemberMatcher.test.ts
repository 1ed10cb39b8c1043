import { createMemberMatcher } from './createMemberMatcher';

const findMember = createMemberMatcher([
  { id: 'ana', display_name: 'Ana Lima', email: 'ana@tidelane.test' },
  { id: 'anaReis', display_name: 'Ana Reis', email: 'reis@tidelane.test' },
  { id: 'joao', display_name: 'João Silva', email: 'joao@tidelane.test' },
]);

test.each([
  ['ANA@tidelane.test', 'ana'],
  ['Ana Lima <reis@tidelane.test>', 'anaReis'],
  ['joao  silva', 'joao'],
  ['João', 'joao'],
  ['Ana', undefined],
  ['João Costa', undefined],
  ['other@tidelane.test', undefined],
])('matches %s to %s', (person, userId) => {
  expect(findMember(person)?.id).toBe(userId);
});

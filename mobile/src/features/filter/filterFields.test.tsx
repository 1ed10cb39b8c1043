import { listAssigneeOptions } from './filterFields';

test.each([
  ['member', false],
  ['viewer', true],
])('for a %s, isHidden of the option "Me" is %s', (role, isHidden) => {
  const [firstOption] = listAssigneeOptions([{ user_id: 'jo', role }], 'jo');
  expect(firstOption).toEqual({ value: 'jo', label: 'Me', isHidden });
});

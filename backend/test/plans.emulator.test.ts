import type { CommandPayload } from '@tidelane/domain/commands/registry';
import { createTestTask } from '../../dev/data/taskContent';

type Answers = CommandPayload<'plan.update'>['answers'];

async function createEmptyPlan() {
  const { workspace, reference } = await createTestTask();
  const saveAnswers = (answers: Answers, account = workspace.admin) =>
    account.execute(workspace.id, 'plan.update', { ...reference, answers });
  return { workspace, saveAnswers };
}

test('two people who fill in different answers at once both keep theirs', async () => {
  const { workspace, saveAnswers } = await createEmptyPlan();
  const member = await workspace.addMember('member');
  await Promise.all([
    saveAnswers({ why: 'More orders' }),
    saveAnswers({ where: 'Online' }, member),
  ]);
  expect(await workspace.fetchAll('plans')).toMatchObject([
    { why: 'More orders', where: 'Online' },
  ]);
});

test("stores an amount with its currency's fraction digits", async () => {
  const { workspace, saveAnswers } = await createEmptyPlan();
  await saveAnswers({ how_much: { amount: '1500', currency: 'BRL' } });
  expect(await workspace.fetchAll('plans')).toMatchObject([
    { how_much_amount: '1500.00', how_much_currency: 'BRL' },
  ]);
});

test('clearing the last answer deletes the plan', async () => {
  const { workspace, saveAnswers } = await createEmptyPlan();
  await saveAnswers({ what: 'Three emails' });
  await saveAnswers({ what: '' });
  expect(await workspace.fetchAll('plans')).toEqual([]);
});

test.each<[string, Answers]>([
  ['JPY has no decimals', { how_much: { amount: '10.5', currency: 'JPY' } }],
  ['Choose a currency', { how_much: { amount: '10', currency: 'ABC' } }],
  ['Who must be a member of this workspace', { who_id: 'outsider' }],
  ['The answer can have at most 5,000 characters', { how: 'a'.repeat(5001) }],
])('refuses with "%s"', async (message, answers) => {
  const { saveAnswers } = await createEmptyPlan();
  await expect(saveAnswers(answers)).rejects.toThrow(message);
});

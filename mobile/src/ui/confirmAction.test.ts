import { confirmAction, resolveConfirmation } from './confirmAction';

const OPTIONS = { title: 'Delete task?', confirmLabel: 'Delete' };

test.each([true, false])('resolves to the answer %s', async answer => {
  const result = confirmAction(OPTIONS);
  resolveConfirmation(answer);
  await expect(result).resolves.toBe(answer);
});

test('confirming a second request does not confirm the one that it replaced', async () => {
  const results = Promise.all([confirmAction(OPTIONS), confirmAction(OPTIONS)]);
  resolveConfirmation(true);
  await expect(results).resolves.toEqual([false, true]);
});

import type { Page } from '@playwright/test';
import { getLocalDay, getWeekRange } from '@tidelane/domain/days';
import { createTestWorkspace } from '../../dev/data/testWorkspace';
import { expectCardTitles, openCardComposer } from './support/board';
import { expect, test } from './support/fixtures';
import { getButton, getField, openBoard } from './support/navigation';

const SATURDAY = 6;

async function openComposer(page: Page) {
  const workspace = await createTestWorkspace();
  const sam = await workspace.addMember('member', { name: 'Sam Lee' });
  const label = await workspace.addLabel('Design');
  await openBoard(page, workspace);
  await openCardComposer(page, 'To Do');
  const field = getField(page, 'Card title');
  // A click waits for the sheet to settle. Just after mounting, react-native-web resets the caret.
  await field.click();
  return { workspace, sam, label, field };
}

function getChips(page: Page) {
  return page.getByRole('group', { name: 'Card details' }).getByRole('button');
}

test.describe('one-line entry', { tag: '@dates' }, () => {
  test('sets the deadline, assignee, label and priority, and stays open', async ({ page }) => {
    const { workspace, sam, label, field } = await openComposer(page);

    await field.fill('Send proposal friday @sam #design !high');
    await expect(getChips(page)).toHaveText([
      /^(Today|Tomorrow|\d+ \w+)/,
      /Sam Lee/,
      'Design',
      'High',
    ]);
    await field.press('Enter');

    await expect(field).toHaveValue('');
    await expect(field).toBeFocused();
    const expected = {
      title: 'Send proposal',
      due_date: getWeekRange(getLocalDay(Date.now()), SATURDAY).to,
      assignee_ids: [sam.id],
      label_ids: [label.id],
      priority: 'high',
    };
    await expect.poll(() => workspace.fetchAll('tasks')).toMatchObject([expected]);
  });

  test('a suggestion becomes a chip, and a tapped chip becomes text again', async ({ page }) => {
    const { workspace, sam, field } = await openComposer(page);

    await field.fill('Plan Black Friday ');
    await page.keyboard.type('@s');
    await getButton(page.getByRole('group', { name: 'Suggestions' }), 'Sam Lee').click();
    await getChips(page).first().click();
    await getButton(page, 'Add card').click();

    const expected = { title: 'Plan Black Friday', due_date: null, assignee_ids: [sam.id] };
    await expect.poll(() => workspace.fetchAll('tasks')).toMatchObject([expected]);
  });

  test('pasted lines outlast closing the sheet and become one card each', async ({ page }) => {
    const { field } = await openComposer(page);

    await field.fill('- Posters\n\n- Fix issue #42\n- Flyers !low');
    await getButton(page, 'Close').click();
    await expect(field).toBeHidden();
    await openCardComposer(page, 'To Do');
    await getButton(page, 'Add 3 cards').click();
    await getButton(page, 'Close').click();

    await expectCardTitles(page, 'To Do', ['Posters', 'Fix issue #42', 'Flyers']);
  });
});

import { addPlan, createTestTask } from '../../dev/data/taskContent';
import { createTestWorkspace } from '../../dev/data/testWorkspace';
import { chooseOption } from './support/board';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getButtonByPrefix,
  getField,
  getVisibleText,
  goBack,
  openBoard,
} from './support/navigation';
import { chooseCurrency, getGroup, openTestTask } from './support/taskContent';
import { closeTask, openSection, openTask } from './support/taskDetail';

test.describe('5W2H plans', { tag: '@inside' }, () => {
  test('acceptance 8: all seven answers, with 1500 BRL, show again after reopening the task', async ({
    page,
  }) => {
    const { workspace, task } = await createTestTask();
    const typedAnswers = {
      What: 'Three emails',
      Why: 'More orders',
      Where: 'Newsletter',
      How: 'Draft, then test',
    };
    await openTestTask(page, workspace, '5W2H');
    await getButton(page, 'Write the plan').click();
    for (const [label, text] of Object.entries(typedAnswers))
      await getField(page, label).fill(text);
    await getButtonByPrefix(page, 'When: ').click();
    await page.getByLabel('Pick a date').fill('2030-05-13');
    await getButtonByPrefix(page, 'Who: ').click();
    await page.getByRole('radio', { name: 'Ana Lima' }).click();
    await getField(page, 'How much').fill('1500');
    await chooseCurrency(page, 'BRL');
    await getButton(page, 'Save').click();
    await expect
      .poll(() => workspace.fetchAll('plans'))
      .toMatchObject([{ how_much_amount: '1500.00', how_much_currency: 'BRL' }]);

    await closeTask(page);
    await openTask(page, task.title);
    await openSection(page, '5W2H');

    await expect(getVisibleText(page, '7 of 7 answered')).toBeVisible();
    const expectedTexts = {
      ...typedAnswers,
      When: '13 May 2030',
      Who: 'Ana Lima',
      'How much': 'R$1,500.00',
    };
    for (const [label, text] of Object.entries(expectedTexts)) {
      await expect(getGroup(page, label)).toContainText(text);
    }
  });

  test("a plan started from its task keeps a teammate's concurrent answer, and is shared as text", async ({
    page,
  }) => {
    const workspace = await createTestWorkspace();
    const [task] = await workspace.addTasks([
      { title: 'Launch email', due_date: '2030-05-13', assignee_ids: [workspace.admin.id] },
    ]);
    await openTestTask(page, workspace, '5W2H');
    await getButton(page, 'Write the plan').click();
    await getButton(page, 'Start from the task').click();
    await getField(page, 'Where').fill('Newsletter');

    await addPlan(workspace, task!, { why: 'More orders' });
    await expect(getField(page, 'Why')).toHaveValue('More orders');
    await goBack(page);
    await getButton(page, 'Keep editing').click();
    await getButton(page, 'Save').click();

    await expect(getVisibleText(page, '5 of 7 answered')).toBeVisible();
    await getButton(page, 'Share the plan').click();
    await expect(page.getByRole('dialog', { name: 'Share' }).getByRole('paragraph')).toHaveText(
      '5W2H plan: Launch email What: Launch email Why: More orders Where: Newsletter When: 13 May 2030 Who: Ana Lima',
    );
  });

  test('"1.500" follows the region and shows what was understood, and JPY has no decimals', async ({
    openDevice,
  }) => {
    const { workspace } = await createTestTask();
    const page = await openDevice({ locale: 'pt-BR' });
    await openTestTask(page, workspace, '5W2H');
    await getButton(page, 'Write the plan').click();

    await getField(page, 'How much').fill('1.500');
    await expect(getVisibleText(page, 'Understood as R$1.500,00')).toBeVisible();

    await getField(page, 'How much').fill('1500,50');
    await chooseCurrency(page, 'JPY');
    await getButton(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText('JPY has no decimals');
    await chooseCurrency(page, 'EUR');
    await expect(getVisibleText(page, 'Understood as €1.500,50')).toBeVisible();
  });

  test('the Action plan lists every plan with a total for each currency', async ({ page }) => {
    const workspace = await createTestWorkspace();
    const [ads, emails, print] = await workspace.addTasks(
      ['Ads', 'Emails', 'Print'].map(title => ({ title })),
    );
    await addPlan(workspace, ads!, { how_much: { amount: '1500.00', currency: 'BRL' } });
    await addPlan(workspace, emails!, { how_much: { amount: '250.50', currency: 'BRL' } });
    await addPlan(workspace, print!, { how_much: { amount: '90.00', currency: 'EUR' } });
    await openBoard(page, workspace);

    await chooseOption(page, workspace.project.name, 'Action plan');

    await expect(getGroup(page, 'Total in BRL')).toContainText('R$1,750.50');
    await expect(getGroup(page, 'Total in EUR')).toContainText('€90.00');
    await getButtonByPrefix(page, 'Emails').click();
    await expect(getGroup(page, 'How much')).toContainText('R$250.50');
  });
});

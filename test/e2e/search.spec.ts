import { createTestWorkspace } from '../../dev/data/testWorkspace';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getButtonByPrefix,
  getField,
  getVisibleText,
  openWorkspace,
} from './support/navigation';

test.describe('search', { tag: '@fields' }, () => {
  test('"acao" finds "Ação" in every project, offline too', async ({ page, context }) => {
    const workspace = await createTestWorkspace();
    const otherProject = await workspace.addProject({ name: 'Website' });
    await workspace.addTasks([{ title: 'Ação' }, { title: 'Budget' }]);
    await workspace.addTasks([{ title: 'Brief', description: 'Plano de AÇÃO' }], otherProject);
    await openWorkspace(page, workspace);
    await getButton(page, 'Search').click();
    await page.getByRole('searchbox').fill('b');
    await expect(getVisibleText(page, /^2 tasks found$/)).toBeVisible();
    await context.setOffline(true);

    await page.getByRole('searchbox').fill('acao');

    await expect(getButtonByPrefix(page, 'Ação')).toBeVisible();
    await expect(getButtonByPrefix(page, 'Brief')).toContainText('Plano de AÇÃO');
    await expect(getButtonByPrefix(page, 'Budget')).toBeHidden();
  });

  test('a result with emoji, right-to-left text and markup opens as typed', async ({ page }) => {
    const title = '<b>Launch</b> 👩‍👩‍👧 مرحبا بالعالم';
    const workspace = await createTestWorkspace();
    await workspace.addTasks([{ title }]);
    await openWorkspace(page, workspace);
    await getButton(page, 'Search').click();

    await page.getByRole('searchbox').fill('مرحبا <b>');
    await getButtonByPrefix(page, title).click();

    await expect(getField(page, 'Title')).toHaveValue(title);
  });
});

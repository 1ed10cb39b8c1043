import { expect, test } from './support/fixtures';

test('the browser entry renders the app without errors', async ({ page }) => {
  await page.goto('/');

  await expect(page.locator('#root')).toContainText(/\w/);
});

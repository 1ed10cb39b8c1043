import { expect, test } from '../../test/e2e/support/fixtures';
import { getButton, getField, getVisibleText } from '../../test/e2e/support/navigation';
import { getOfflineBanner } from '../../test/e2e/support/offline';
import { openTestTask } from '../../test/e2e/support/taskContent';
import { createTestTask } from '../data/taskContent';
import { captureScreen } from './captureScreen';

test('an unsent change that waits, then is refused', async ({ page, context }) => {
  const { workspace, reference } = await createTestTask();
  await openTestTask(page, workspace, 'Comments');
  await context.setOffline(true);
  await getField(page, 'Write a comment').fill('The client prefers the second subject line.');
  await getButton(page, 'Send').click();
  await getOfflineBanner(page).click();
  await captureScreen(page, 'unsent-waiting');

  await workspace.admin.execute(workspace.id, 'task.delete', reference);
  await context.setOffline(false);
  await expect(getVisibleText(page, '1 change was not saved')).toBeVisible();
  await captureScreen(page, 'unsent-refused');
});

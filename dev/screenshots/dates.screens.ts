import { addDays, getLocalDay, getMonthRange } from '@tidelane/domain/days';
import { getCard, openCardComposer, switchView } from '../../test/e2e/support/board';
import { getCalendarDay, getTimelineRow } from '../../test/e2e/support/dates';
import { test } from '../../test/e2e/support/fixtures';
import { getCenter, longPress } from '../../test/e2e/support/gestures';
import {
  getButton,
  getButtonByPrefix,
  getField,
  goBack,
  openBoard,
  openFromMore,
} from '../../test/e2e/support/navigation';
import { getFieldRow, openTask } from '../../test/e2e/support/taskDetail';
import { createDemoWorkspace } from '../data/demo/createDemoWorkspace';
import { createTestWorkspace } from '../data/testWorkspace';
import { captureScreen } from './captureScreen';

const TODAY = getLocalDay(Date.now());

test('calendar and timeline', async ({ page }) => {
  const { workspace } = await createDemoWorkspace();
  await openBoard(page, workspace);
  await switchView(page, 'Calendar');
  await captureScreen(page, 'calendar');
  await getButtonByPrefix(page, 'No deadline').click();
  const cardPointer = await longPress(page, getCard(page, 'Order window posters'));
  await cardPointer.moveTo(getCalendarDay(page, addDays(getMonthRange(TODAY).from, 20)));
  await captureScreen(page, 'calendar-drag');
  await cardPointer.moveTo(getCard(page, 'Order window posters'));
  await cardPointer.release();

  await switchView(page, 'Timeline');
  await captureScreen(page, 'timeline');
  const row = getTimelineRow(page, 'Landing page hero and pricing');
  const center = await getCenter(row);
  const barPointer = await longPress(page, center);
  await barPointer.moveTo({ ...center, x: center.x + 100 });
  await captureScreen(page, 'timeline-drag');
  await barPointer.release();
  await page.getByRole('tab', { name: 'Month' }).click();
  await page.getByRole('tab', { name: 'Person' }).click();
  await captureScreen(page, 'timeline-month');
  await row.click();
  await captureScreen(page, 'timeline-menu');
  await getButton(page, 'Close').click();

  await goBack(page);
  await openFromMore(page, 'Calendar');
  await captureScreen(page, 'calendar-all-projects');
});

test('one-line entry and Repeat', async ({ page }) => {
  const { workspace } = await createDemoWorkspace();
  await openBoard(page, workspace);
  await openCardComposer(page, 'To Do');
  await captureScreen(page, 'composer');
  const field = getField(page, 'Card title');
  await field.fill('Send proposal friday @jo #design !high');
  await captureScreen(page, 'composer-chips');
  await getButton(page, 'Assign someone').click();
  await captureScreen(page, 'composer-suggestions');
  await field.fill('- Print flyers tomorrow #design\n- Book the venue @rui\n- Order cups');
  await captureScreen(page, 'composer-lines');
  await field.press('Enter');
  await captureScreen(page, 'composer-added');
  await getButton(page, 'Close').click();
  await openTask(page, 'Press release draft');
  await getFieldRow(page, 'Repeat').click();
  await captureScreen(page, 'repeat');
});

test('a viewer, offline, with long titles', async ({ page, context }) => {
  const workspace = await createTestWorkspace();
  const title = 'Translate the spring menu for every branch and check it with the client '.repeat(
    4,
  );
  await workspace.addTasks([
    { title, start_date: addDays(TODAY, -20), due_date: TODAY },
    { title: 'Order window posters' },
  ]);
  await openBoard(page, workspace, await workspace.addMember('viewer'));
  await getCard(page, 'Order window posters').waitFor();
  await context.setOffline(true);
  await switchView(page, 'Calendar');
  await page.getByRole('button', { name: 'show one week' }).click();
  await captureScreen(page, 'calendar-viewer-week');
  await switchView(page, 'Timeline');
  await captureScreen(page, 'timeline-viewer');
  await getButton(page, 'Next week').click();
  await captureScreen(page, 'timeline-empty');
});

test('small and rotated windows', async ({ page }) => {
  const { workspace } = await createDemoWorkspace();
  await openBoard(page, workspace);
  const viewports = {
    'small-phone': { width: 320, height: 568 },
    'landscape-phone': { width: 844, height: 390 },
    'portrait-tablet': { width: 820, height: 1180 },
  };
  for (const [name, viewport] of Object.entries(viewports)) {
    await page.setViewportSize(viewport);
    await switchView(page, 'Calendar');
    await captureScreen(page, `calendar-${name}`);
    await switchView(page, 'Timeline');
    await captureScreen(page, `timeline-${name}`);
  }
});

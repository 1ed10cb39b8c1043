import { getLocalDay } from '@tidelane/domain/days';
import { REPORT_CALLABLE } from '@tidelane/domain/reports/reportProtocol';
import { expect, test } from '../../test/e2e/support/fixtures';
import {
  getButton,
  getButtonByPrefix,
  getField,
  getVisibleText,
  goBack,
  openFromMore,
  openProject,
  openTab,
  openWorkspace,
} from '../../test/e2e/support/navigation';
import { openSection, openTask } from '../../test/e2e/support/taskDetail';
import {
  chooseRadio,
  getChart,
  getReportTile,
  getTimerTabButton,
} from '../../test/e2e/support/time';
import { createDemoWorkspace } from '../data/demo/createDemoWorkspace';
import { createTestWorkspace } from '../data/testWorkspace';
import { addRunningTimer, addTimeEntries } from '../data/timeEntries';
import { captureScreen } from './captureScreen';

const MINUTE_MS = 60_000;

test('timer, My time and the Time panel', async ({ page }) => {
  const { workspace, people, getTask } = await createDemoWorkspace();
  await addRunningTimer(
    workspace,
    people.ana,
    getTask('Landing page hero and pricing'),
    Date.now() - 42 * MINUTE_MS,
  );
  await openWorkspace(page, workspace);
  await openTab(page, 'Team');
  await expect(getVisibleText(page, /h this week/).first()).toBeVisible();
  await captureScreen(page, 'time-team');
  await getTimerTabButton(page).click();
  await expect(getVisibleText(page, /^This week: /)).toBeVisible();
  await captureScreen(page, 'time-my-time');
  await getButton(page, 'Switch task').click();
  await captureScreen(page, 'time-task-picker');
  await getButton(page, 'Close').click();
  await getButton(page, 'Close').click();
  await openTab(page, 'Projects');
  await openProject(page, 'Spring launch');
  await page
    .getByRole('img', { name: /^Timer running/ })
    .first()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'time-board');
  await openTask(page, 'Write launch email sequence');
  await openSection(page, 'Time');
  await getVisibleText(page, /in total$/).evaluate(element =>
    element.scrollIntoView({ block: 'center' }),
  );
  await captureScreen(page, 'time-panel');
  await getButton(page, 'Add time').click();
  await getField(page, 'Duration').fill('1,5');
  await captureScreen(page, 'time-entry-form');
  await getField(page, 'Duration').fill('25h');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'time-entry-form-error');
});

test('Reports', async ({ page }) => {
  const { workspace } = await createDemoWorkspace();
  await openWorkspace(page, workspace);
  await openFromMore(page, 'Reports');
  await expect(getChart(page, 'Hours per day')).toBeVisible();
  await captureScreen(page, 'reports');
  await getReportTile(page, 'Hours').click();
  await expect(getVisibleText(page, /^Today · /).first()).toBeVisible();
  await captureScreen(page, 'reports-entries');
  await goBack(page);
  await getReportTile(page, 'Completed').click();
  await expect(getVisibleText(page, /^\d+ tasks · /)).toBeVisible();
  await captureScreen(page, 'reports-completed');
  await goBack(page);
  await getButtonByPrefix(page, 'Status summary').scrollIntoViewIfNeeded();
  await captureScreen(page, 'reports-end');
  await getButtonByPrefix(page, 'Status summary').click();
  await expect(getButton(page, 'Share summary')).toBeVisible();
  await captureScreen(page, 'reports-summary');
  await getButton(page, 'Close').click();
  await getButtonByPrefix(page, '1 entry to review').click();
  await captureScreen(page, 'reports-review');
  await goBack(page);
  await chooseRadio(page, 'Last month');
  await expect(getChart(page, 'Hours per day')).toBeVisible();
  await captureScreen(page, 'reports-month');
  await chooseRadio(page, 'Range…');
  await captureScreen(page, 'reports-range');
});

test('empty, error and offline states', async ({ page, context }) => {
  await openWorkspace(page, await createTestWorkspace());
  await getTimerTabButton(page).click();
  await expect(getVisibleText(page, 'This week: 0m')).toBeVisible();
  await captureScreen(page, 'time-my-time-empty');
  await getButton(page, 'Close').click();
  await openFromMore(page, 'Reports');
  await expect(getVisibleText(page, 'No time in this range')).toBeVisible();
  await captureScreen(page, 'reports-empty');
  await page.route(`**/${REPORT_CALLABLE}`, route => route.abort());
  await chooseRadio(page, 'This month');
  await captureScreen(page, 'reports-loading');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'reports-error');
  await context.setOffline(true);
  await chooseRadio(page, 'Last week');
  await captureScreen(page, 'reports-offline');
});

test('long text, as a viewer', async ({ page }) => {
  const name = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de Alcântara'.slice(0, 60);
  const title = 'Coordinate the international rollout of the loyalty program. '.repeat(4).trim();
  const workspace = await createTestWorkspace({ project: { name, client_name: name } });
  const user = await workspace.addMember('member', { name });
  const tasks = await workspace.addTasks([{ title }]);
  const day = getLocalDay(Date.now());
  await addTimeEntries(
    workspace,
    tasks.map(task => ({ task, user, day, minutes: 23 * 60 + 59, note: title, billable: false })),
  );
  await openWorkspace(page, workspace, await workspace.addMember('viewer'));
  await captureScreen(page, 'time-viewer');
  await getButton(page, 'Open Reports').click();
  await getChart(page, 'Hours per client').scrollIntoViewIfNeeded();
  await captureScreen(page, 'reports-long-text');
  await getButtonByPrefix(page, '1 entry to review').click();
  await captureScreen(page, 'reports-review-long-text');
});

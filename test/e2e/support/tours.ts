import { expect, type Locator, type Page } from '@playwright/test';
import type { TestWorkspace } from '../../../dev/data/testWorkspace';
import { chooseOption, getCard, switchView } from './board';
import { chooseFile, getImportButton, openImport } from './importing';
import {
  chooseMenuItem,
  getButton,
  getButtonByPrefix,
  goBack,
  openBoard,
  openFromMore,
  openTab,
  openWorkspace,
} from './navigation';
import { getBell } from './notifications';
import { selectCards } from './selection';
import { getFieldRow, openSection, openTask } from './taskDetail';
import { getChart, getReportTile, getTimerTabButton } from './time';

const TASK_TITLE = 'Write launch email sequence';
const FIRST_CARD_TITLE = 'Get budget sign-off for paid ads';

interface TourContext {
  page: Page;
  /** The demo workspace. No tour changes it, so they can share one. */
  workspace: TestWorkspace;
  /** Called on each screen and sheet once it has loaded. */
  onScreen(name: string): Promise<void>;
}

async function visitScreen({ page, onScreen }: TourContext, name: string): Promise<void> {
  await expect(page.getByRole('progressbar', { name: /^Loading/ })).toHaveCount(0);
  await onScreen(name);
}

/** Visits the sheet that is opening, and closes it. */
async function visitOpenSheet(context: TourContext, name: string): Promise<void> {
  const sheets = context.page.getByRole('dialog');
  const closeButton = sheets
    .last()
    .getByRole('button', { name: /^(Close|Cancel|Done)$/ })
    .first();
  // A trial waits until the sheet is at rest.
  await closeButton.click({ trial: true });
  await visitScreen(context, name);
  await closeButton.click();
  await expect(sheets).toHaveCount(0);
}

async function visitSheet(context: TourContext, name: string, trigger: Locator): Promise<void> {
  await trigger.click();
  await visitOpenSheet(context, name);
}

async function visitAndGoBack(context: TourContext, name: string): Promise<void> {
  await getButton(context.page, 'Back').waitFor();
  await visitScreen(context, name);
  await goBack(context.page);
}

async function visitImport(context: TourContext): Promise<void> {
  const { page } = context;
  await openImport(page);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await visitScreen(context, 'import');
  await chooseFile(page, 'Campaign.csv', 'Task,Status,Owner\nBrief,To Do,Jo Silva\nAds,Done,Zoe');
  await getImportButton(page).waitFor();
  await visitAndGoBack(context, 'import-preview');
  await goBack(page);
}

async function tourSignedOutScreens(context: TourContext): Promise<void> {
  const { page } = context;
  await page.goto('/');
  await getButton(page, 'Sign in').waitFor();
  await visitScreen(context, 'sign-in');
  await getButton(page, 'Forgot password').click();
  await visitScreen(context, 'forgot-password');
  await getButton(page, 'Back to sign in').click();
  await getButton(page, 'Create an account').click();
  await getButton(page, 'Create account').click();
  await visitScreen(context, 'sign-up-errors');
}

async function tourTabs(context: TourContext): Promise<void> {
  const { page, workspace } = context;
  await openWorkspace(page, workspace);
  await expect(getButtonByPrefix(page, workspace.project.name)).toContainText('% done');
  await visitScreen(context, 'projects');
  await visitSheet(context, 'new-project', getButton(page, 'New project'));
  await visitImport(context);
  await visitSheet(context, 'my-time', getTimerTabButton(page));
  await getButtonByPrefix(page, 'Overdue').click();
  await visitAndGoBack(context, 'overdue-tasks');
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill('launch');
  await visitAndGoBack(context, 'search');
  await getBell(page).click();
  await visitAndGoBack(context, 'notifications');
  await openTab(page, 'My work');
  await visitScreen(context, 'my-work');
  await openTab(page, 'Team');
  await visitScreen(context, 'team');
  await getButtonByPrefix(page, 'Jo Silva').click();
  await visitAndGoBack(context, 'person');
  await page.getByRole('tab', { name: 'Workload' }).click();
  await visitScreen(context, 'workload');
  await page.context().setOffline(true);
  await getButtonByPrefix(page, 'Offline').click();
  await visitScreen(context, 'unsent-changes');
}

async function tourBoard(context: TourContext): Promise<void> {
  const { page, workspace } = context;
  await openBoard(page, workspace);
  await getCard(page, FIRST_CARD_TITLE).waitFor();
  for (const view of ['People', 'Calendar', 'Timeline', 'Board'] as const) {
    await switchView(page, view);
    await visitScreen(context, `view-${view.toLowerCase()}`);
  }
  await visitSheet(context, 'filter', getButtonByPrefix(page, 'Filter'));
  await visitSheet(context, 'composer', getButton(page, 'Add a card to To Do'));
  await chooseOption(page, 'To Do', 'Edit column');
  await visitOpenSheet(context, 'column-form');
  await chooseOption(page, workspace.project.name, 'Archived tasks');
  await visitAndGoBack(context, 'archive');
  await chooseOption(page, workspace.project.name, 'Action plan');
  await visitScreen(context, 'action-plan');
  await getButtonByPrefix(page, TASK_TITLE).click();
  await getButton(page, 'Edit the plan').click();
  await visitAndGoBack(context, 'plan-editor');
  await visitAndGoBack(context, 'plan');
  await goBack(page);
  await selectCards(page, [FIRST_CARD_TITLE]);
  await visitScreen(context, 'selection');
}

async function tourTask(context: TourContext): Promise<void> {
  const { page, workspace } = context;
  await openBoard(page, workspace);
  await openTask(page, TASK_TITLE);
  await visitScreen(context, 'task');
  for (const field of ['Assignees', 'Deadline', 'Repeat'] as const) {
    await visitSheet(context, `task-${field.toLowerCase()}`, getFieldRow(page, field));
  }
  await getButton(page, 'Task menu').click();
  await page.getByRole('menuitem').first().click({ trial: true });
  await visitScreen(context, 'task-menu');
  await chooseMenuItem(page, 'Move to…');
  await visitOpenSheet(context, 'task-move');
  for (const name of ['Subtasks', 'Attachments', '5W2H', 'Comments', 'Activity', 'Time'] as const) {
    await openSection(page, name);
    await page.getByRole('tab', { name, exact: true }).evaluate(tab => tab.scrollIntoView());
    await visitScreen(context, `task-${name.toLowerCase()}`);
  }
  await visitSheet(context, 'time-entry-form', getButton(page, 'Add time'));
}

async function tourMore(context: TourContext): Promise<void> {
  const { page, workspace } = context;
  await openWorkspace(page, workspace);
  await openTab(page, 'More');
  await visitScreen(context, 'more');

  await openFromMore(page, 'Reports');
  await getChart(page, 'Hours per day').waitFor();
  await visitScreen(context, 'reports');
  await getReportTile(page, 'Hours').click();
  await visitAndGoBack(context, 'report-entries');
  await getReportTile(page, 'Completed').click();
  await visitAndGoBack(context, 'report-tasks');
  await getButtonByPrefix(page, '1 entry to review').click();
  await visitAndGoBack(context, 'time-review');
  await visitSheet(context, 'status-summary', getButtonByPrefix(page, 'Status summary'));
  await visitAndGoBack(context, 'reports-end');

  await openFromMore(page, 'Calendar');
  await visitAndGoBack(context, 'calendar');

  await openFromMore(page, 'Members');
  await visitSheet(context, 'invite', getButton(page, 'Invite'));
  await visitSheet(context, 'member', getButtonByPrefix(page, 'Jo Silva'));
  await visitAndGoBack(context, 'members');

  await openFromMore(page, 'Labels and categories');
  await visitSheet(context, 'label-form', getButtonByPrefix(page, 'Design'));
  await visitAndGoBack(context, 'labels');

  await openFromMore(page, 'Settings');
  await visitScreen(context, 'settings');
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Open workspaces').waitFor();
  await visitScreen(context, 'delete-account');
  await getButton(page, 'Open workspaces').click();
  await visitScreen(context, 'workspaces');
}

/** Together they open every screen and the main sheets. Each starts on a blank page. */
export const TOURS = {
  'the signed-out screens': tourSignedOutScreens,
  'the tabs': tourTabs,
  'a board': tourBoard,
  'a task': tourTask,
  'the screens of More': tourMore,
};

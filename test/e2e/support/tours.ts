import { expect, type Locator, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { chooseOption, getCard, switchView } from './board';
import { getTimelineRow } from './dates';
import { getFilterOption } from './filter';
import { chooseFile, getImportButton, openImport } from './importing';
import {
  getButton,
  getButtonByPrefix,
  goBack,
  openBoard,
  openFromMore,
  openTab,
  openWorkspace,
} from './navigation';
import { getBell } from './notifications';
import { getSelectionBar, selectCards } from './selection';
import { attachFile, createPhoto } from './taskContent';
import { getFieldRow, openSection, openTask } from './taskDetail';
import { getChart, getReportTile, getTimerTabButton } from './time';
import {
  closeTopSheet,
  enterSheet,
  visitAndGoBack,
  visitMenu,
  visitNestedSheet,
  visitOpenSheet,
  visitScreen,
  visitSheet,
  type TourContext,
} from './tourSteps';

const INVITEE_EMAIL = 'pat@harbor.test';
const TASK_TITLE = 'Write launch email sequence';
const FIRST_CARD_TITLE = 'Get budget sign-off for paid ads';

function getOptionsButton(page: Page, ownerName: string): Locator {
  return getButton(page, `Options for ${ownerName}`);
}

async function visitImport(context: TourContext): Promise<void> {
  const { page } = context;
  await openImport(page);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await visitScreen(context, 'import');
  await chooseFile(page, 'Campaign.csv', 'Task,Status,Owner\nBrief,To Do,Jo Silva\nAds,Done,Zoe');
  await visitSheet(context, 'import-form', getImportButton(page));
  await visitScreen(context, 'import-preview');
  await page.getByRole('tab', { name: 'Columns' }).click();
  await visitScreen(context, 'import-columns');
  await page.getByRole('tab', { name: '1 note' }).click();
  await visitAndGoBack(context, 'import-notes');
  await goBack(page);
}

async function visitFilter(context: TourContext): Promise<void> {
  const { page } = context;
  await getButtonByPrefix(page, 'Filter').click();
  await getFilterOption(page, 'Urgent').click();
  await enterSheet(context, 'filter');
  await visitNestedSheet(context, 'filter-range', getButton(page, 'Range…'));
  await visitNestedSheet(context, 'save-view', getButton(page, 'Save view'));
  await closeTopSheet(page);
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
  await visitMenu(
    context,
    'project-menu',
    getOptionsButton(page, workspace.project.name),
    'Edit project',
  );
  await visitOpenSheet(context, 'project-form');
  await getTimerTabButton(page).click();
  await enterSheet(context, 'my-time');
  await visitNestedSheet(context, 'task-picker', getButton(page, 'Start a timer'));
  await closeTopSheet(page);
  await getButtonByPrefix(page, 'Overdue').click();
  await visitAndGoBack(context, 'overdue-tasks');
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill('posters');
  await openTask(page, 'Order window posters');
  await visitAndGoBack(context, 'task-empty');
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
  for (const view of ['People', 'Calendar', 'Timeline'] as const) {
    await switchView(page, view);
    await visitScreen(context, `view-${view.toLowerCase()}`);
  }
  await visitSheet(context, 'schedule', getTimelineRow(page, FIRST_CARD_TITLE));
  await switchView(page, 'Board');
  await visitScreen(context, 'view-board');
  await visitFilter(context);
  await visitSheet(context, 'composer', getButton(page, 'Add a card to To Do'));
  await visitMenu(context, 'column-menu', getOptionsButton(page, 'To Do'), 'Edit column');
  await visitOpenSheet(context, 'column-form');
  await chooseOption(page, 'To Do', 'Delete column');
  await visitOpenSheet(context, 'column-deletion');
  await visitMenu(
    context,
    'board-menu',
    getOptionsButton(page, workspace.project.name),
    'Archived tasks',
  );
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
  await visitSheet(context, 'selection-move', getButton(getSelectionBar(page), 'Move'));
}

async function tourTask(context: TourContext): Promise<void> {
  const { page, workspace } = context;
  await openBoard(page, workspace);
  await openTask(page, TASK_TITLE);
  await visitScreen(context, 'task');
  for (const field of ['Assignees', 'Priority', 'Deadline', 'Repeat', 'Labels'] as const) {
    await visitSheet(context, `task-${field.toLowerCase()}`, getFieldRow(page, field));
  }
  await visitMenu(context, 'task-menu', getButton(page, 'Task menu'), 'Move to…');
  await visitOpenSheet(context, 'task-move');
  await visitSheet(context, 'row-menu', getOptionsButton(page, 'Audience list'));
  for (const name of ['Subtasks', 'Attachments', '5W2H', 'Comments', 'Activity', 'Time'] as const) {
    await openSection(page, name);
    await page.getByRole('tab', { name, exact: true }).evaluate(tab => tab.scrollIntoView());
    await visitScreen(context, `task-${name.toLowerCase()}`);
  }
  await visitSheet(context, 'time-entry-form', getButton(page, 'Add time'));
  await openSection(page, 'Attachments');
  // The file store belongs to the browser context, so only this run's photo can be opened.
  const photoName = `${randomUUID()}.jpg`;
  await attachFile(page, 'Photos', await createPhoto(page, photoName, 'skyblue'));
  await visitSheet(context, 'image-viewer', getButtonByPrefix(page, photoName));
}

async function tourMore(context: TourContext): Promise<void> {
  const { page, workspace } = context;
  await workspace.admin.execute(workspace.id, 'invitation.send', {
    emails: [INVITEE_EMAIL],
    role: 'viewer',
  });
  await openWorkspace(page, workspace);
  await openTab(page, 'More');
  await visitScreen(context, 'more');

  await openFromMore(page, 'Reports');
  await getChart(page, 'Hours per day').waitFor();
  await visitScreen(context, 'reports');
  await visitSheet(context, 'report-range', page.getByRole('radio', { name: 'Range…' }));
  await getReportTile(page, 'Hours').click();
  await visitAndGoBack(context, 'report-entries');
  await getReportTile(page, 'Completed').click();
  await visitAndGoBack(context, 'report-tasks');
  await getButtonByPrefix(page, '1 entry to review').click();
  await visitAndGoBack(context, 'time-review');
  await visitSheet(context, 'status-summary', getButtonByPrefix(page, 'Status summary'));
  await visitAndGoBack(context, 'reports-end');

  await openFromMore(page, 'Calendar');
  await visitSheet(context, 'project-chooser', getButtonByPrefix(page, 'Add a task on'));
  await visitAndGoBack(context, 'calendar');

  await openFromMore(page, 'Members');
  await visitSheet(context, 'invite', getButton(page, 'Invite'));
  await visitSheet(context, 'member', getButtonByPrefix(page, 'Jo Silva'));
  await visitSheet(context, 'invitation-menu', getButtonByPrefix(page, INVITEE_EMAIL));
  await visitAndGoBack(context, 'members');

  await openFromMore(page, 'Labels and categories');
  await getButtonByPrefix(page, 'Design').click();
  await enterSheet(context, 'label-form');
  await visitNestedSheet(context, 'confirmation', getButton(page, 'Delete'));
  await closeTopSheet(page);
  await visitAndGoBack(context, 'labels');

  await openFromMore(page, 'Settings');
  await visitScreen(context, 'settings');
  await visitSheet(context, 'name-form', getButton(page, 'Edit name'));
  await visitSheet(context, 'photo-menu', getButton(page, 'Change photo'));
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Open workspaces').waitFor();
  await visitScreen(context, 'delete-account');
  await getButton(page, 'Open workspaces').click();
  await visitScreen(context, 'workspaces');
  await visitMenu(
    context,
    'workspace-menu',
    getOptionsButton(page, workspace.name),
    'Rename workspace',
  );
  await visitOpenSheet(context, 'workspace-form');
}

/** Together they open every screen and every kind of sheet. Each starts on a blank page. */
export const TOURS = {
  'the signed-out screens': tourSignedOutScreens,
  'the tabs': tourTabs,
  'a board': tourBoard,
  'a task': tourTask,
  'the screens of More': tourMore,
};

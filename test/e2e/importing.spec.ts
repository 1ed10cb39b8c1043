import type { Page } from '@playwright/test';
import { createTestWorkspace, type TestWorkspace } from '../../dev/data/testWorkspace';
import {
  createWorkbook,
  generateCsv,
  previewContent,
} from '../../packages/domain/test/importSamples';
import { chooseOption, expectCardTitles, getCard } from './support/board';
import { expect, test } from './support/fixtures';
import {
  chooseFile,
  dropLaterChunks,
  getImportButton,
  getPreviewColumn,
  openImport,
  readExport,
  startImport,
} from './support/importing';
import {
  getButton,
  getButtonByPrefix,
  getField,
  getVisibleText,
  goBack,
  openBoard,
  openFromMore,
  openTab,
  openWorkspace,
} from './support/navigation';

const TWO_CHUNK_ROW_COUNT = 410;

async function openImportAsAdmin(page: Page) {
  const workspace = await createTestWorkspace();
  await openWorkspace(page, workspace);
  await openImport(page);
  return workspace;
}

async function pasteRows(page: Page, text: string) {
  await getField(page, 'Pasted rows').fill(text);
  await getButton(page, 'Preview rows').click();
}

async function interruptImport(page: Page) {
  const workspace = await openImportAsAdmin(page);
  await dropLaterChunks(page);
  await chooseFile(page, 'Backlog.csv', generateCsv(TWO_CHUNK_ROW_COUNT));
  await startImport(page);
  await expect(getVisibleText(page, 'The import stopped')).toBeVisible();
  await page.unrouteAll();
  return workspace;
}

async function expectOneCompleteImport(page: Page, workspace: TestWorkspace) {
  await expect(getCard(page, 'Task 1')).toBeVisible();
  expect(await workspace.fetchAll('projects')).toMatchObject([
    { archived: false },
    { archived: false },
  ]);
  expect(await workspace.fetchAll('tasks')).toHaveLength(TWO_CHUNK_ROW_COUNT);
}

test.describe('Import and export', { tag: '@import' }, () => {
  test('a workbook is corrected in the preview and becomes a board', async ({ page }) => {
    const workspace = await openImportAsAdmin(page);
    const rows = [
      ['Task', 'Progress', 'Owner'],
      ['Promoção', 'Open', 'Ana Lima'],
      ['Invoice', 'Paid', 'Zoe'],
    ];
    await chooseFile(page, 'Harbor.xlsx', createWorkbook({ Tasks: rows }));

    await page.getByRole('tab', { name: '1 note' }).click();
    await expect(getVisibleText(page, 'Row 3')).toBeVisible();
    await page.getByRole('tab', { name: 'Columns' }).click();
    await getButtonByPrefix(page, 'Progress becomes').click();
    await page.getByRole('radio', { name: 'Status' }).click();
    await page.getByRole('tab', { name: 'Board' }).click();
    await getPreviewColumn(page, 'Paid').getByRole('checkbox', { name: 'Means done' }).click();
    await startImport(page);

    await expectCardTitles(page, 'Open', ['Promoção']);
    expect(await workspace.fetchAll('tasks')).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ title: 'Promoção', assignee_ids: [workspace.admin.id] }),
        expect.objectContaining({ description: 'Assignee: Zoe', completed_at: expect.any(Number) }),
      ]),
    );
  });

  test('pasted rows with ambiguous dates wait for an answer', async ({ page }) => {
    const workspace = await openImportAsAdmin(page);
    await pasteRows(page, 'Task\tDue\nPoster\t03/04/2027');
    await expect(getImportButton(page)).toBeDisabled();
    await page.getByRole('radio', { name: '3 April 2027' }).click();
    await startImport(page, 'Pasted');

    await expect(getCard(page, 'Poster')).toBeVisible();
    expect(await workspace.fetchAll('tasks')).toMatchObject([{ due_date: '2027-04-03' }]);
  });

  test('going back from the preview keeps the pasted rows', async ({ page }) => {
    await openImportAsAdmin(page);
    await pasteRows(page, 'Poster');
    await getImportButton(page).waitFor();
    await goBack(page);
    await expect(getField(page, 'Pasted rows')).toHaveValue('Poster');
  });

  test('a Trello board is imported after a wrong file was refused', async ({ page }) => {
    await openImportAsAdmin(page);
    await chooseFile(page, 'brief.pdf', '%PDF-1.7');
    await expect(page.getByRole('alert')).toContainText('not a spreadsheet or a Trello export');
    await chooseFile(page, 'trello.json');
    await startImport(page);

    await expectCardTitles(page, 'Ideas', ['Poster', 'Teaser video']);
    await expect(page.getByRole('heading', { name: 'Autumn campaign' })).toBeVisible();
  });

  test('a dropped connection and a retry give one complete project', async ({ page }) => {
    const workspace = await interruptImport(page);
    await getButton(page, 'Try again').click();
    await expectOneCompleteImport(page, workspace);
  });

  test('after a restart an import is marked unfinished, and continues', async ({ page }) => {
    const workspace = await interruptImport(page);
    await page.reload();
    await expect(getVisibleText(page, 'Import not finished')).toBeVisible();
    await getButton(page, 'Continue').click();
    await chooseFile(page, 'Backlog.csv', generateCsv(TWO_CHUNK_ROW_COUNT));
    await startImport(page);
    await expectOneCompleteImport(page, workspace);
  });

  test('a retry with other choices replaces the unfinished import', async ({ page }) => {
    const workspace = await interruptImport(page);
    await goBack(page);
    await getPreviewColumn(page, 'In Progress').getByRole('checkbox').click();
    await startImport(page);
    await expect(getCard(page, 'Task 1')).toBeVisible();
    const projects = await workspace.fetchAll('projects');
    expect(projects.filter(project => project.name === 'Backlog')).toMatchObject([
      { archived: false },
    ]);
  });

  test('a viewer exports a project, but not the workspace', async ({ page }) => {
    const workspace = await createTestWorkspace();
    const tasks = [
      { title: 'Promoção', due_date: '2027-05-10' },
      { title: '=1+1', archived: true },
    ];
    await workspace.addTasks(tasks);
    await openBoard(page, workspace, await workspace.addMember('viewer'));
    const csv = await readExport(page, () => chooseOption(page, 'Spring launch', 'Export as CSV'));
    expect(csv).toMatch(/^\uFEFFTitle,/);
    expect(previewContent(csv).tasks).toMatchObject(tasks);

    await goBack(page);
    await openTab(page, 'More');
    await expect(getButtonByPrefix(page, 'Reports')).toBeVisible();
    await expect(getButtonByPrefix(page, 'Export workspace')).toBeHidden();
  });

  test('an admin exports the workspace as JSON', async ({ page }) => {
    const workspace = await createTestWorkspace();
    await workspace.addTasks([{ title: 'Poster' }]);
    await openWorkspace(page, workspace);
    const json = await readExport(page, () => openFromMore(page, 'Export workspace'));
    expect(JSON.parse(json)).toMatchObject({
      workspace: { name: workspace.name },
      members: [{ display_name: 'Ana Lima' }],
      projects: [{ name: 'Spring launch' }],
      tasks: [{ title: 'Poster', created_at: expect.stringMatching(/Z$/) }],
      time_entries: [],
    });
  });
});

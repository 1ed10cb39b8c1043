import { readFile } from 'node:fs/promises';
import { addDays, getLocalDay } from '@tidelane/domain/days';
import { getTaskReference } from '@tidelane/domain/tasks/requireTask';
import Papa from 'papaparse';
import { writeDocuments } from '../../dev/data/benchWorkspace';
import { createTestWorkspace } from '../../dev/data/testWorkspace';
import { addTimeEntries } from '../../dev/data/timeEntries';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getButtonByPrefix,
  getField,
  getVisibleText,
  goBack,
  openFromMore,
  openWorkspace,
} from './support/navigation';
import { chooseRadio, getChart, getReportTile, getSheet } from './support/time';

/** Today, Harbor Coffee has 3 hours by Ana, and Fern Dental 1.5 non-billable hours by João. */
async function createFixture() {
  const today = getLocalDay(Date.now());
  const workspace = await createTestWorkspace();
  const member = await workspace.addMember('member', { name: 'João Silva' });
  const fernProject = await workspace.addProject({ name: 'Website', client_name: 'Fern Dental' });
  const [harborTask] = await workspace.addTasks([
    { title: 'Harbor emails', column: 'In Progress', due_date: addDays(today, -1) },
    { title: 'Harbor workshop', column: 'Done' },
  ]);
  const [fernTask] = await workspace.addTasks([{ title: 'Fern blog' }], fernProject);
  await addTimeEntries(workspace, [
    { task: harborTask, day: today, minutes: 180 },
    { task: harborTask, day: addDays(today, -7), minutes: 60 },
    { task: fernTask, day: today, minutes: 90, user: member, billable: false, note: '=Revisão' },
  ]);
  return { workspace, harborTask, fernTask, today };
}

async function openReports(page, workspace, account = workspace.admin) {
  await openWorkspace(page, workspace, account);
  await openFromMore(page, 'Reports');
}

test.describe('reports', { tag: '@time' }, () => {
  test('a viewer reads the figures, and narrows them by client and range', async ({ page }) => {
    const { workspace, today } = await createFixture();
    await openReports(page, workspace, await workspace.addMember('viewer'));

    await expect(getReportTile(page, 'Hours')).toHaveAccessibleName(/ 4.5 3.5 more than before/);
    await expect(getReportTile(page, 'Billable')).toHaveAccessibleName(/ 3.0 1.5 not billable/);
    await expect(getButton(page, 'João Silva 1.5 h 0.0 hours billable')).toBeVisible();
    await expect(getButton(page, 'Ana Lima 1 completed')).toBeVisible();
    await getButton(page, 'Client').click();
    await chooseRadio(page, 'Harbor Coffee');
    await expect(getReportTile(page, 'Hours')).toHaveAccessibleName(/ 3.0 2.0 more than before/);
    await chooseRadio(page, 'Last week');
    await expect(getReportTile(page, 'Hours')).toHaveAccessibleName(/ 1.0 1.0 more than before/);
    await chooseRadio(page, 'Range…');
    await getButtonByPrefix(page, 'Last day: ').click();
    await page.getByLabel('Pick a date').fill(today);
    await getButton(page, 'Apply').click();
    await expect(getReportTile(page, 'Hours')).toHaveAccessibleName(/ 4.0 4.0 more than before/);
  });

  test('a task count opens its tasks', async ({ page }) => {
    await openReports(page, (await createFixture()).workspace);

    await getReportTile(page, 'Completed').click();
    await expect(getVisibleText(page, /^Harbor (emails|workshop)$/)).toHaveText([
      'Harbor workshop',
    ]);
    await goBack(page);
    await getReportTile(page, 'Overdue').click();
    await expect(getVisibleText(page, /^Harbor (emails|workshop)$/)).toHaveText(['Harbor emails']);
  });

  test('a bar opens its entries, and an edit there changes the report', async ({ page }) => {
    await openReports(page, (await createFixture()).workspace);

    await getButtonByPrefix(getChart(page, 'Hours per client'), 'Fern Dental').click();
    await expect(getVisibleText(page, /^(Harbor emails|Fern blog)$/)).toHaveText(['Fern blog']);
    await getButtonByPrefix(page, 'Fern blog').click();
    await getField(page, 'Duration').fill('2h');
    await getButton(page, 'Save').click();

    await expect(getButtonByPrefix(page, 'Fern blog')).toContainText('2h');
    await goBack(page);
    await expect(getReportTile(page, 'Hours')).toHaveAccessibleName(/ 5.0 /);
  });

  test('the CSV keeps accents, escapes formulas and names archived and deleted tasks', async ({
    page,
  }) => {
    const { workspace, harborTask, fernTask } = await createFixture();
    await workspace.admin.execute(workspace.id, 'task.delete', getTaskReference(fernTask));
    await writeDocuments('tasks', [{ ...harborTask, archived: true, updated_at: 1000 }]);
    await openReports(page, workspace);

    const download = page.waitForEvent('download');
    await getButton(page, 'Export as CSV').click();
    const csv = await readFile(await (await download).path(), 'utf8');

    const rows = Papa.parse(csv, { header: true }).data.sort((a, b) => a.Seconds - b.Seconds);
    expect(csv[0]).toBe(Papa.BYTE_ORDER_MARK);
    expect(rows).toMatchObject([
      {
        Member: 'João Silva',
        Task: 'Deleted task',
        Note: "'=Revisão",
        Billable: 'No',
        Hours: '1.5',
      },
      { Client: 'Harbor Coffee', Task: 'Harbor emails', Billable: 'Yes', Seconds: '10800' },
    ]);
  });

  test("the status summary shares one client's work", async ({ page }) => {
    await openReports(page, (await createFixture()).workspace);

    await getButtonByPrefix(page, 'Status summary').click();
    await getButtonByPrefix(page, 'Client: ').click();
    await chooseRadio(page, 'Harbor Coffee');
    await getButton(page, 'Share summary').click();

    const shareSheet = getSheet(page, 'Share');
    await expect(shareSheet).toContainText(
      'Done (1) • Harbor workshop Under way (1) • Harbor emails',
    );
    await expect(shareSheet).toContainText('Hours: 3.0');
    await expect(shareSheet).not.toContainText(/Fern|Website/);
  });

  test('an admin accepts a long entry from the review list', async ({ page }) => {
    const { workspace, harborTask } = await createFixture();
    await addTimeEntries(workspace, [{ task: harborTask, day: '2025-01-01', minutes: 14 * 60 }]);
    await openReports(page, workspace);

    await expect(getButtonByPrefix(page, '1 entry to review')).toBeInViewport();
    await getButtonByPrefix(page, '1 entry to review').click();
    await getButton(page, 'Accept').click();

    await expect(getVisibleText(page, 'Nothing to review')).toBeVisible();
  });
});

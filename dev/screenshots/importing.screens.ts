import { generateCsv } from '../../packages/domain/test/importSamples';
import { expect, test } from '../../test/e2e/support/fixtures';
import {
  chooseFile,
  dropLaterChunks,
  getImportButton,
  openImport,
} from '../../test/e2e/support/importing';
import {
  getButton,
  getVisibleText,
  goBack,
  openWorkspace,
} from '../../test/e2e/support/navigation';
import { createTestWorkspace } from '../data/testWorkspace';
import { captureScreen } from './captureScreen';

const CAMPAIGN_CSV = `Autumn campaign
Task,Status,Priority,Owner,Tags,Due,Supplier reference and purchase order
Get budget sign-off for paid ads,To Do,Urgent,Ana Lima,Client,03/04/2027,PO-1042
Storyboard the 15-second teaser video,To Do,Medium,Zoe Park,"Design, Social",05/06/2027,
Shortlist local creators,To Do,Someday,,Social,after the launch,
Write launch email sequence,Waiting for the client to approve the second round,High,Ana Lima,Copy,07/06/2027,
Kickoff workshop,Done,Low,Ana Lima,,,`;

test.beforeEach(async ({ page }) => {
  await openWorkspace(page, await createTestWorkspace());
  await openImport(page);
});

test('choosing and reviewing a source', async ({ page, context }) => {
  await captureScreen(page, 'import-source');
  await chooseFile(page, 'brief.pdf', '%PDF-1.7');
  await captureScreen(page, 'import-refused');
  await chooseFile(page, 'Autumn campaign.csv', CAMPAIGN_CSV);
  await captureScreen(page, 'import-board');
  await page.getByRole('radio', { name: '3 April 2027' }).click();
  await page.getByRole('tab', { name: 'Columns' }).click();
  await captureScreen(page, 'import-columns');
  await page.getByRole('tab', { name: /notes/ }).click();
  await captureScreen(page, 'import-notes');
  await goBack(page);
  await chooseFile(page, 'trello.json');
  await getImportButton(page).waitFor();
  await context.setOffline(true);
  await expect(getImportButton(page)).toBeDisabled();
  await captureScreen(page, 'import-trello-offline');
});

test('running and interrupting an import', async ({ page }) => {
  await dropLaterChunks(page, () => captureScreen(page, 'import-progress'));
  await chooseFile(page, 'Backlog.csv', generateCsv(900));
  await getImportButton(page).click();
  await captureScreen(page, 'import-name');
  await getButton(page, 'Start import').click();
  await expect(getVisibleText(page, 'The import stopped')).toBeVisible();
  await captureScreen(page, 'import-stopped');
  await page.reload();
  await expect(getVisibleText(page, 'Import not finished')).toBeVisible();
  await captureScreen(page, 'import-unfinished');
});

import type { Locator, Page } from '@playwright/test';
import { COMMAND_CALLABLE } from '@tidelane/domain/commands/protocol';
import { readFile } from 'node:fs/promises';
import { getSamplePath } from '../../../packages/domain/test/importSamples';
import { getButton, getField } from './navigation';

/** From the Project list. */
export async function openImport(page: Page): Promise<void> {
  await getButton(page, 'New project').click();
  await getButton(page, 'Import from a spreadsheet or Trello').click();
}

/** Without `content`, chooses the sample file called `name`. */
export async function chooseFile(
  page: Page,
  name: string,
  content?: string | Buffer,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  const buffer = Buffer.from(content ?? (await readFile(getSamplePath(name))));
  await (await fileChooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

export function getImportButton(page: Page): Locator {
  return page.getByRole('button', { name: /^Import [\d,]+ task/ });
}

export function getPreviewColumn(page: Page, name: string): Locator {
  return page.getByRole('group', { name: `Preview of ${name}` });
}

export async function startImport(page: Page, projectName?: string): Promise<void> {
  await getImportButton(page).click();
  if (projectName) await getField(page, 'Project name').fill(projectName);
  await getButton(page, 'Start import').click();
}

/** Fails the request of every chunk but the first, until `page.unrouteAll` is called. */
export async function dropLaterChunks(page: Page, beforeDrop?: () => Promise<void>): Promise<void> {
  await page.route(`**/${COMMAND_CALLABLE}`, async route => {
    if (!/"offset":[1-9]/.test(route.request().postData() ?? '')) return route.fallback();
    await beforeDrop?.();
    return route.abort();
  });
}

/** Returns the text of the file that `startExport` shares. */
export async function readExport(page: Page, startExport: () => Promise<void>): Promise<string> {
  const download = page.waitForEvent('download');
  await startExport();
  return readFile(await (await download).path(), 'utf8');
}

import type { FileChooser, Locator, Page } from '@playwright/test';
import type { TestAccount } from '../../../dev/data/testAccount';
import type { TestWorkspace } from '../../../dev/data/testWorkspace';
import { getButton, getButtonByPrefix, openBoard } from './navigation';
import { openSection, openTask } from './taskDetail';

type FileSource = 'Camera' | 'Photos' | 'Document';

interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function getGroup(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('group', { name, exact: true });
}

export function getCheckbox(page: Page, name: string): Locator {
  return page.getByRole('checkbox', { name, exact: true });
}

/** Signs in and ends on `section` of the task that `createTestTask` adds. */
export async function openTestTask(
  page: Page,
  workspace: TestWorkspace,
  section: Parameters<typeof openSection>[1],
  account?: TestAccount,
): Promise<void> {
  await openBoard(page, workspace, account);
  await openTask(page, 'Launch email');
  await openSection(page, section);
}

export async function openFileChooser(page: Page, source: FileSource): Promise<FileChooser> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, source).click(),
  ]);
  return chooser;
}

export async function attachFile(page: Page, source: FileSource, file: TestFile): Promise<void> {
  await (await openFileChooser(page, source)).setFiles(file);
}

/** Draws a sun over water as a 3,000 by 2,000 pixel JPEG of the highest quality. */
export async function createPhoto(
  page: Page,
  name: string,
  skyColor = 'orange',
): Promise<TestFile> {
  const dataUrl = await page.evaluate(color => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 3000, height: 2000 });
    const context = canvas.getContext('2d')!;
    const sky = context.createRadialGradient(1500, 1200, 300, 1500, 1200, 1500);
    sky.addColorStop(0, 'lightyellow');
    sky.addColorStop(0.02, 'gold');
    sky.addColorStop(1, color);
    context.fillStyle = sky;
    context.fillRect(0, 0, 3000, 1300);
    context.fillStyle = 'teal';
    context.fillRect(0, 1300, 3000, 700);
    return canvas.toDataURL('image/jpeg', 1);
  }, skyColor);
  return { name, mimeType: 'image/jpeg', buffer: Buffer.from(dataUrl.split(',')[1]!, 'base64') };
}

export async function chooseCurrency(page: Page, code: string): Promise<void> {
  await getButtonByPrefix(page, 'Currency: ').click();
  await page.getByPlaceholder('Search').fill(code);
  await page.getByRole('radio', { name: `${code} · ` }).click();
}

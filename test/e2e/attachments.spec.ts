import { readFile, writeFile } from 'node:fs/promises';
import { addMissingAttachment, createTestTask } from '../../dev/data/taskContent';
import { chooseOption } from './support/board';
import { expect, test } from './support/fixtures';
import { getButton, getButtonByPrefix, getVisibleText, openProject } from './support/navigation';
import { attachFile, createPhoto, openFileChooser, openTestTask } from './support/taskContent';
import { openSection, openTask } from './support/taskDetail';

const TEXT_FILE = {
  name: 'brief.txt',
  mimeType: 'text/plain',
  buffer: Buffer.from('Three emails'),
};

test.describe('attachments', { tag: '@inside' }, () => {
  test('acceptance 10: a 30 MB file is refused with the 25 MB limit', async ({ page }) => {
    const { workspace } = await createTestTask();
    await openTestTask(page, workspace, 'Attachments');
    const filePath = test.info().outputPath('teaser.mp4');
    await writeFile(filePath, Buffer.alloc(30 * 1024 * 1024));

    await (await openFileChooser(page, 'Document')).setFiles(filePath);

    await expect(page.getByRole('alert')).toContainText('A file can be at most 25 MB');
    expect(await workspace.fetchAll('attachments')).toEqual([]);
  });

  test('an upload that fails offline offers Retry, and the file then opens and is deleted', async ({
    page,
    context,
  }) => {
    const { workspace } = await createTestTask();
    await openTestTask(page, workspace, 'Attachments');
    const chooser = await openFileChooser(page, 'Document');
    await context.setOffline(true);
    await chooser.setFiles(TEXT_FILE);
    await expect(getVisibleText(page, 'Upload failed')).toBeVisible();
    await expect(getVisibleText(page, 'Attachments need a connection')).toBeVisible();

    await context.setOffline(false);
    await getButton(page, 'Retry').click();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      getButtonByPrefix(page, 'brief.txt').click(),
    ]);
    expect(await readFile(await download.path(), 'utf8')).toBe('Three emails');
    await expect.poll(() => workspace.fetchAll('attachments')).toHaveLength(1);

    await chooseOption(page, 'brief.txt', 'Delete');
    await getButton(page, 'Delete file').click();
    await expect.poll(() => workspace.fetchAll('attachments')).toEqual([]);
  });

  test('a photo is compressed, and opens in the viewer after a restart', async ({ page }) => {
    const { workspace, task } = await createTestTask();
    await openTestTask(page, workspace, 'Attachments');
    const photo = await createPhoto(page, 'harbor.jpg');
    await attachFile(page, 'Photos', photo);
    await expect.poll(() => workspace.fetchAll('attachments')).toHaveLength(1);
    const [attachment] = await workspace.fetchAll('attachments');
    expect(attachment?.size_bytes).toBeLessThan(photo.buffer.length / 2);

    await page.reload();
    await openProject(page, workspace.project.name);
    await openTask(page, task.title);
    await openSection(page, 'Attachments');
    await getButtonByPrefix(page, 'harbor.jpg').click();

    const viewer = page.getByRole('dialog', { name: 'Image viewer' });
    await expect(viewer.locator('img')).toHaveJSProperty('naturalWidth', 2048);
  });

  test('a 30 MB image picked as a document is compressed to fit the limit', async ({ page }) => {
    const { workspace } = await createTestTask();
    await openTestTask(page, workspace, 'Attachments');
    const photo = await createPhoto(page, 'scan.jpg');
    const filePath = test.info().outputPath(photo.name);
    // A decoder ignores the padding after the end of a JPEG.
    await writeFile(filePath, Buffer.concat([photo.buffer], 30 * 1024 * 1024));

    await (await openFileChooser(page, 'Document')).setFiles(filePath);

    await expect.poll(() => workspace.fetchAll('attachments')).toHaveLength(1);
    const [attachment] = await workspace.fetchAll('attachments');
    expect(attachment).toMatchObject({ file_name: 'scan.jpg', mime: 'image/jpeg' });
    expect(attachment?.size_bytes).toBeLessThan(photo.buffer.length / 2);
  });

  test('a file that the store does not have says that it could not be loaded', async ({ page }) => {
    const { workspace, task } = await createTestTask();
    await addMissingAttachment(workspace, task, 'lost.png');
    await openTestTask(page, workspace, 'Attachments');
    await expect(getButtonByPrefix(page, 'lost.png')).toContainText('Could not load this file');
  });
});

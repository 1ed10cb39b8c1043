import type { Page } from '@playwright/test';
import { chooseOption } from '../../test/e2e/support/board';
import { expect, test } from '../../test/e2e/support/fixtures';
import { getCenter, longPress } from '../../test/e2e/support/gestures';
import {
  getButton,
  getButtonByPrefix,
  getField,
  getVisibleText,
  goBack,
  openBoard,
} from '../../test/e2e/support/navigation';
import {
  attachFile,
  createPhoto,
  getCheckbox,
  getGroup,
  openFileChooser,
  openTestTask,
} from '../../test/e2e/support/taskContent';
import { closeTask, openSection, openTask } from '../../test/e2e/support/taskDetail';
import { createDemoWorkspace } from '../data/demo/createDemoWorkspace';
import {
  addComments,
  addMissingAttachment,
  addPlan,
  addSubtasks,
  createTestTask,
} from '../data/taskContent';
import { captureScreen } from './captureScreen';

/** Scrolls the section tabs to the top first. */
async function captureSection(page: Page, name: string) {
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toBeHidden();
  await page
    .getByRole('tab', { selected: true })
    .last()
    .evaluate(tab => tab.scrollIntoView());
  await captureScreen(page, name);
}

async function captureAllSections(page: Page, suffix: string) {
  for (const section of ['Subtasks', 'Attachments', 'Comments', '5W2H'] as const) {
    await openSection(page, section);
    await captureSection(page, `${section.toLowerCase()}-${suffix}`);
  }
}

test('task content: a filled task', async ({ page, context }) => {
  const { workspace } = await createDemoWorkspace();
  await openBoard(page, workspace);
  await openTask(page, 'Write launch email sequence');
  await expect(getCheckbox(page, 'Proofread')).toBeVisible();
  await captureSection(page, 'subtasks');
  const start = await getCenter(getButton(page, 'Rename Audience list'));
  const pointer = await longPress(page, start);
  await pointer.moveTo({ x: start.x, y: start.y - 36 });
  await captureScreen(page, 'subtasks-dragging');
  await pointer.release();

  await openSection(page, '5W2H');
  await captureSection(page, '5w2h');
  await openSection(page, 'Comments');
  await getField(page, 'Write a comment').pressSequentially('Thanks @');
  await captureSection(page, 'comments');

  await openSection(page, 'Attachments');
  await attachFile(page, 'Photos', await createPhoto(page, 'Header, morning.jpg', 'skyblue'));
  await attachFile(page, 'Camera', await createPhoto(page, 'Header, evening.jpg', 'tomato'));
  await getButtonByPrefix(page, 'Header, evening.jpg').click();
  await captureScreen(page, 'image-viewer');
  await getButton(page, 'Close').click();
  await captureSection(page, 'attachments');

  const chooser = await openFileChooser(page, 'Document');
  await context.setOffline(true);
  await chooser.setFiles({
    name: 'Brief.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(9),
  });
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureSection(page, 'attachments-offline');
  await openSection(page, 'Comments');
  await getButton(page, 'Jo Silva').click();
  await getButton(page, 'Send').click();
  await captureSection(page, 'comments-offline');
});

test('task content: an empty task and the plan editor', async ({ page }) => {
  const { workspace } = await createTestTask();
  await openTestTask(page, workspace, 'Subtasks');
  await captureAllSections(page, 'empty');
  await getButton(page, 'Write the plan').click();
  await captureScreen(page, 'plan-editor');
  await getField(page, 'How much').fill('1.500,00');
  await getButtonByPrefix(page, 'Currency: ').scrollIntoViewIfNeeded();
  await captureScreen(page, 'plan-editor-amount');
  await goBack(page);
  await getButton(page, 'Discard').click();
  await closeTask(page);
  await chooseOption(page, workspace.project.name, 'Action plan');
  await expect(getVisibleText(page, 'No plans yet')).toBeVisible();
  await captureScreen(page, 'action-plan-empty');
});

test('task content: long text as a viewer', async ({ page }) => {
  const { workspace, task } = await createTestTask();
  const viewer = await workspace.addMember('viewer', {
    name: 'Maria da Conceição Albuquerque de Vasconcelos e Sousa',
  });
  const text = `${'Confirm the wording with the client. '.repeat(3)}${'Unbroken'.repeat(9)}`;
  await addSubtasks(workspace, task, [{ title: text, items: { [text]: false } }]);
  await addComments(workspace, task, [{ body: text, author_id: viewer.id }]);
  await addMissingAttachment(workspace, task, `${text}.png`);
  await addPlan(workspace, task, {
    what: text,
    who_id: viewer.id,
    how_much: { amount: '999999999999.99', currency: 'IDR' },
  });
  await openTestTask(page, workspace, 'Subtasks', viewer);
  await captureAllSections(page, 'viewer');
});

test('task content: the Action plan and a project copy', async ({ page }) => {
  const { workspace } = await createDemoWorkspace();
  await openBoard(page, workspace);
  await chooseOption(page, workspace.project.name, 'Action plan');
  await expect(getGroup(page, 'Total in USD')).toBeVisible();
  await captureScreen(page, 'action-plan');
  await getButtonByPrefix(page, 'Write launch email sequence').click();
  await captureScreen(page, 'plan');
  await goBack(page);
  await goBack(page);
  await goBack(page);
  await getButton(page, 'New project').click();
  await getButtonByPrefix(page, 'Start from: ').click();
  await page.getByRole('radio', { name: 'A copy of Spring launch' }).click();
  await captureScreen(page, 'new-project-copy');
});

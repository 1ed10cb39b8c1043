import {
  chooseOption,
  getCard,
  getLaneCell,
  getStripOption,
  switchView,
} from '../../test/e2e/support/board';
import { expect, test } from '../../test/e2e/support/fixtures';
import { getCenter, longPress } from '../../test/e2e/support/gestures';
import {
  chooseMenuItem,
  getButton,
  getField,
  getVisibleText,
  openBoard,
} from '../../test/e2e/support/navigation';
import { chooseTaskAction, openTask } from '../../test/e2e/support/taskDetail';
import { createDemoWorkspace } from '../data/demo/createDemoWorkspace';
import { createTestWorkspace } from '../data/testWorkspace';
import { captureScreen } from './captureScreen';

const CARD_TITLE = 'Get budget sign-off for paid ads';

test('Board and People lanes', async ({ page }) => {
  const { workspace } = await createDemoWorkspace();
  await openBoard(page, workspace);
  const card = getCard(page, CARD_TITLE);
  const { y } = await getCenter(card);
  await captureScreen(page, 'board');

  const cardPointer = await longPress(page, card);
  await cardPointer.moveTo({ x: 322, y: y + 130 });
  await captureScreen(page, 'board-dragging');
  await cardPointer.moveTo(getStripOption(page, 'Done'));
  await captureScreen(page, 'board-strip');
  await cardPointer.release();
  await captureScreen(page, 'board-moved');
  await getButton(page, 'Undo').click();

  const header = await getCenter(page.getByRole('heading', { name: /^To Do/ }));
  const columnPointer = await longPress(page, header);
  await columnPointer.moveTo({ x: header.x + 170, y: header.y + 30 });
  await captureScreen(page, 'board-column-dragging');
  await columnPointer.moveTo(header);
  await columnPointer.release();

  await switchView(page, 'People');
  await captureScreen(page, 'lanes');
  const lanePointer = await longPress(page, card);
  await lanePointer.moveTo(getLaneCell(page, 'Ana Lima', 'To Do').last());
  await captureScreen(page, 'lanes-dragging');
  await lanePointer.release();

  await switchView(page, 'Board');
  await openTask(page, CARD_TITLE);
  await captureScreen(page, 'board-open-task');
  await chooseTaskAction(page, 'Move to…');
  await captureScreen(page, 'move-to');
});

test('column settings', async ({ page }) => {
  const longName = 'Waiting for the client to approve the final artwork and copy';
  const workspace = await createTestWorkspace({
    project: { columnNames: ['Ideas', longName, 'Done'] },
  });
  await workspace.addTasks([
    { title: 'Agree the print run', column: longName },
    {
      title: 'Collect every approved photo, logo and headline in one place. '.repeat(4),
      column: longName,
    },
  ]);
  await openBoard(page, workspace);
  await captureScreen(page, 'board-empty-column');
  await chooseOption(page, 'Ideas', 'Collapse column');
  await getButton(page, `Options for ${longName}`).click();
  await captureScreen(page, 'column-menu');
  await chooseMenuItem(page, 'Edit column');
  await getField(page, 'WIP limit (optional)').fill('1');
  await captureScreen(page, 'column-edit');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'board-collapsed-and-over-limit');
  await chooseOption(page, longName, 'Delete column');
  await page.getByRole('radio', { name: 'Done' }).click();
  await captureScreen(page, 'column-delete');
});

test('read-only and deleted boards', async ({ page }) => {
  const workspace = await createTestWorkspace();
  await workspace.addTasks([{ title: 'Agree the print run' }]);
  const project_id = workspace.project.id;
  await openBoard(page, workspace, await workspace.addMember('viewer'));
  await captureScreen(page, 'board-viewer');
  await workspace.admin.execute(workspace.id, 'project.set_archived', {
    project_id,
    archived: true,
  });
  await expect(getVisibleText(page, 'This project is archived')).toBeVisible();
  await captureScreen(page, 'board-archived');
  await workspace.admin.execute(workspace.id, 'project.delete', { project_id });
  await expect(getVisibleText(page, 'This project was deleted')).toBeVisible();
  await captureScreen(page, 'board-deleted');
});

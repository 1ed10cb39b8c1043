import { getEditBase } from '@tidelane/domain/taskEdits/editBase';
import { createTestDevice, disposeTestDevices } from '../../dev/data/testDevice';
import { createTestWorkspace } from '../../dev/data/testWorkspace';
import {
  dropItem,
  getCard,
  getLaneCell,
  getStripOption,
  liftItem,
  switchView,
} from './support/board';
import { expect, test } from './support/fixtures';
import { getButton, openBoard } from './support/navigation';
import { TABLET_VIEWPORT } from './support/viewports';

/** Opens the lanes of Ana, Jo and Rui. Ana and Jo share the card Brief, in To Do. */
async function openLanes(page) {
  const workspace = await createTestWorkspace();
  const ana = workspace.admin;
  const jo = await workspace.addMember('member', { name: 'Jo Silva' });
  const rui = await workspace.addMember('member', { name: 'Rui Matos' });
  const [task] = await workspace.addTasks([{ title: 'Brief', assignee_ids: [ana.id, jo.id] }]);
  await openBoard(page, workspace);
  await switchView(page, 'People');
  return { workspace, task, ana, jo, rui, fetchTask: () => workspace.fetchTask(task) };
}

async function dragFromAnasLane(page, target) {
  const pointer = await liftItem(page, getCard(getLaneCell(page, 'Ana Lima', 'To Do'), 'Brief'));
  await pointer.moveTo(target);
  await dropItem(page, pointer);
}

test.describe('People lanes', { tag: '@people' }, () => {
  test.afterEach(disposeTestDevices);

  test('a drag to another lane swaps that one assignee, and Undo swaps them back', async ({
    page,
  }) => {
    await openLanes(page);

    await dragFromAnasLane(page, getLaneCell(page, 'Rui Matos', 'To Do'));
    await expect(getLaneCell(page, 'Rui Matos', 'To Do')).toContainText('Brief');
    await expect(getLaneCell(page, 'Jo Silva', 'To Do')).toContainText('Brief');
    await expect(getLaneCell(page, 'Ana Lima', 'To Do')).toBeEmpty();

    await getButton(page, 'Undo').click();
    await expect(getLaneCell(page, 'Ana Lima', 'To Do')).toContainText('Brief');
    await expect(getLaneCell(page, 'Rui Matos', 'To Do')).toBeEmpty();
  });

  test('a diagonal drag also moves the card', async ({ page }) => {
    await page.setViewportSize(TABLET_VIEWPORT);
    const { jo, fetchTask } = await openLanes(page);

    await dragFromAnasLane(page, getLaneCell(page, 'Unassigned', 'Done'));

    await expect(getLaneCell(page, 'Jo Silva', 'Done')).toContainText('Brief');
    await expect
      .poll(fetchTask)
      .toMatchObject({ assignee_ids: [jo.id], completed_by_ids: [jo.id] });
  });

  test("a queued edit never silently undoes someone else's lane drag", async ({ page }) => {
    const { workspace, task, ana, jo, rui, fetchTask } = await openLanes(page);
    const device = await createTestDevice(jo, workspace.id);
    const outcome = new Promise(resolve =>
      device.commands.subscribeToOutcomes((_command, result) => resolve(result)),
    );
    device.session.setOnline(false);
    device.commands.dispatch('task.update', {
      ...getEditBase(task),
      changes: { title: 'Renamed', add_assignee_ids: [ana.id] },
    });

    await dragFromAnasLane(page, getStripOption(page, 'Rui Matos'));
    await expect.poll(fetchTask).toMatchObject({ version: 2 });
    device.session.setOnline(true);

    expect(await outcome).toMatchObject({ status: 'refused', message: 'Updated by someone else' });
    expect(await fetchTask()).toMatchObject({ title: 'Brief', assignee_ids: [jo.id, rui.id] });
  });

  test('an empty first cell leads to all of the cards in another column', async ({ page }) => {
    const { workspace, rui } = await openLanes(page);
    await workspace.addTasks(
      ['Logo', 'Menu'].map(title => ({ title, column: 'In Progress', assignee_ids: [rui.id] })),
    );

    await getButton(page, 'In Progress · 2').tap();

    await expect(getCard(page, 'Logo')).toBeInViewport({ ratio: 1 });
    await expect(getCard(page, 'Menu')).toBeVisible();
  });

  test("a tap on a card's avatars opens the assignee picker", async ({ page }) => {
    await openLanes(page);

    await getButton(getLaneCell(page, 'Ana Lima', 'To Do'), 'Change assignees').tap();
    await page.getByRole('checkbox', { name: 'Rui Matos' }).click();

    await expect(getLaneCell(page, 'Rui Matos', 'To Do')).toContainText('Brief');
  });
});

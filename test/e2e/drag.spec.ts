import { comparePositions, END_OF_LIST } from '@tidelane/domain/ordering';
import { getTaskReference } from '@tidelane/domain/tasks/requireTask';
import { range } from 'es-toolkit';
import { createTestWorkspace } from '../../dev/data/testWorkspace';
import {
  chooseOption,
  dropItem,
  expectCardTitles,
  getCard,
  getColumn,
  getColumnCount,
  getLiftedItem,
  getStripOption,
  liftItem,
  listCardTitles,
} from './support/board';
import { toggleFilterOptions } from './support/filter';
import { expect, test } from './support/fixtures';
import { getCenter, swipe } from './support/gestures';
import { getButton, openBoard } from './support/navigation';
import { createTouchDriver } from './support/pointerDriver';
import { expectOpenTask, getFieldCard } from './support/taskDetail';
import { PHONE_VIEWPORT, TABLET_VIEWPORT } from './support/viewports';

const TALL_TITLE =
  'A card whose title is so long that it needs all three of its lines to show what it says';

async function openBoardWith(page, tasks, columnNames?) {
  const workspace = await createTestWorkspace({ project: { columnNames } });
  const addedTasks = await workspace.addTasks(
    tasks.map(task => (typeof task === 'string' ? { title: task } : task)),
  );
  await openBoard(page, workspace);
  return { workspace, tasks: addedTasks };
}

function getSlot(page, columnName) {
  return getColumn(page, columnName).getByTestId('drop-slot');
}

for (const pointerType of ['touch', 'mouse'] as const) {
  test.describe(`by ${pointerType}`, { tag: '@drag' }, () => {
    test('a card follows the pointer, lands between cards of any height, and Undo returns it', async ({
      openDevice,
    }) => {
      const page = await openDevice({ reducedMotion: 'no-preference' });
      await openBoardWith(page, ['A', TALL_TITLE, 'C']);
      const start = await getCenter(getCard(page, 'A'));
      const end = { x: start.x + 20, y: start.y + 110 };

      const pointer = await liftItem(page, getCard(page, 'A'), pointerType);
      await pointer.moveTo(end);
      await expect
        .poll(() => getCenter(getLiftedItem(page)))
        .toEqual({ x: expect.closeTo(end.x, -0.5), y: expect.closeTo(end.y, -0.5) });
      await dropItem(page, pointer);
      await expectCardTitles(page, 'To Do', [TALL_TITLE, 'A', 'C']);

      await getButton(page, 'Undo').click();
      await expectCardTitles(page, 'To Do', ['A', TALL_TITLE, 'C']);
    });

    test('a card held at the right edge reaches the sixth column in one gesture', async ({
      page,
    }) => {
      await openBoardWith(page, ['A'], ['One', 'Two', 'Three', 'Four', 'Five', 'Six']);

      const pointer = await liftItem(page, getCard(page, 'A'), pointerType);
      await pointer.moveTo({ x: PHONE_VIEWPORT.width - 4, y: 400 });
      await expect(getColumn(page, 'Six')).toBeInViewport({ ratio: 0.9 });
      await dropItem(page, pointer);

      await expectCardTitles(page, 'Six', ['A']);
    });

    test('in a column of 500, the lifted card lands in the slot shown after its row is recycled', async ({
      page,
    }) => {
      const { workspace } = await openBoardWith(
        page,
        range(500).map(index => ({ title: `Card ${index}`, position: index + 1 })),
      );
      const column = getColumn(page, 'To Do');
      await expect(getColumnCount(page, 'To Do')).toHaveText('500');

      const pointer = await liftItem(page, getCard(page, 'Card 1'), pointerType);
      await pointer.moveTo({ x: 150, y: 735 });
      await expect(getCard(column, 'Card 1')).toHaveCount(0);
      await pointer.moveTo({ x: 150, y: 450 });
      const slot = await getCenter(getSlot(page, 'To Do'));
      const shownTitles = await listCardTitles(column);
      const centers = await Promise.all(
        shownTitles.map(title => getCenter(getCard(column, title))),
      );
      const slotIndex = centers.findIndex(center => center.y > slot.y);
      const expectedRun = `|${shownTitles[slotIndex - 1]}|Card 1|${shownTitles[slotIndex]}|`;
      await dropItem(page, pointer);

      expect(Math.abs(slot.y - 450)).toBeLessThan(50);
      await expect
        .poll(async () => (await getCenter(getCard(column, 'Card 1'))).y)
        .toBeCloseTo(slot.y, -1);
      await expect
        .poll(async () =>
          (await workspace.fetchAll('tasks'))
            .sort(comparePositions)
            .map(task => task.title)
            .join('|'),
        )
        .toContain(expectedRun);
    });
  });
}

test.describe('dragging', { tag: '@drag' }, () => {
  test('a swipe only scrolls', async ({ page }) => {
    await openBoardWith(
      page,
      range(20).map(index => `Card ${index}`),
    );

    await swipe(page, getCard(page, 'Card 5'), getCard(page, 'Card 0'));
    await expect(getCard(page, 'Card 0')).not.toBeInViewport();

    await expect(getButton(page, 'Undo')).toBeHidden();
    await expect(getFieldCard(page)).toBeHidden();
  });

  test('a tap opens a card, and a hold does not', async ({ page }) => {
    await openBoardWith(page, ['Held', 'Tapped']);

    await dropItem(page, await liftItem(page, getCard(page, 'Held')));
    await getCard(page, 'Tapped').tap();

    await expectOpenTask(page, 'Tapped');
  });

  test('a release outside the columns or an interruption puts the card back', async ({ page }) => {
    await openBoardWith(page, ['A', 'B']);
    const touch = await createTouchDriver(page);
    const belowCards = { x: 150, y: 480 };
    const interruptions = {
      'a release over the header': async () => {
        for (const y of [300, 120, 70]) await touch.moveTo({ x: 150, y });
      },
      'a second finger': () => touch.addFinger(belowCards, { x: 250, y: 600 }),
      'the back button': () => page.keyboard.press('Escape'),
      'a touch that the system cancels': () => touch.cancel().then(() => touch.pressAt(belowCards)),
      'a rotation': async () => {
        await page.setViewportSize({ width: PHONE_VIEWPORT.height, height: PHONE_VIEWPORT.width });
        await getLiftedItem(page).waitFor({ state: 'detached' });
      },
    };

    for (const [name, interrupt] of Object.entries(interruptions)) {
      await test.step(name, async () => {
        await touch.pressAt(await getCenter(getCard(page, 'A')));
        await getLiftedItem(page).waitFor();
        await touch.moveTo(belowCards);
        await expect
          .poll(
            async () =>
              (await getCenter(getSlot(page, 'To Do'))).y > (await getCenter(getCard(page, 'B'))).y,
          )
          .toBe(true);
        await interrupt();
        await dropItem(page, touch);
        await expectCardTitles(page, 'To Do', ['A', 'B']);
        await expect(getButton(page, 'Undo')).toBeHidden();
      });
    }
  });

  test("someone else's move does not shift the slot, and shows after the drop", async ({
    page,
  }) => {
    const { workspace, tasks } = await openBoardWith(page, ['A', 'B', 'C', 'D']);
    const slotCenter = await getCenter(getCard(page, 'C'));
    const pointer = await liftItem(page, getCard(page, 'D'));
    await pointer.moveTo(slotCenter);

    await workspace.admin.execute(workspace.id, 'task.move', {
      ...getTaskReference(tasks[0]),
      ...END_OF_LIST,
      column_id: workspace.project.getColumnId('Done'),
    });
    await expect(page.getByText('1 of 4 done')).toBeVisible();

    expect((await getCenter(getSlot(page, 'To Do'))).y).toBeCloseTo(slotCenter.y, -1);
    await dropItem(page, pointer);
    await expectCardTitles(page, 'To Do', ['B', 'D', 'C']);
  });

  test('a drop on a column that was deleted during the drag says so and keeps the card', async ({
    page,
  }) => {
    const { workspace } = await openBoardWith(page, ['A', { title: 'B', column: 'In Progress' }]);
    const { project } = workspace;
    const pointer = await liftItem(page, getCard(page, 'A'));
    await pointer.moveTo(getStripOption(page, 'In Progress'));

    await workspace.admin.execute(workspace.id, 'column.delete', {
      project_id: project.id,
      column_id: project.getColumnId('In Progress'),
      target_column_id: project.getColumnId('Done'),
    });
    await expect(page.getByText('1 of 2 done')).toBeVisible();
    await pointer.release();

    await expect(page.getByText('That column was deleted')).toBeVisible();
    await expectCardTitles(page, 'To Do', ['A']);
  });

  test("a drop under a filter keeps the hidden cards' order", async ({ page }) => {
    const createUrgent = title => ({ title, priority: 'urgent' });
    await openBoardWith(page, [createUrgent('A'), 'x', createUrgent('B'), 'y', createUrgent('C')]);
    await toggleFilterOptions(page, ['Urgent']);
    await expectCardTitles(page, 'To Do', ['A', 'B', 'C']);

    const pointer = await liftItem(page, getCard(page, 'C'));
    await pointer.moveTo(getCard(page, 'B'));
    await dropItem(page, pointer);
    await expectCardTitles(page, 'To Do', ['A', 'C', 'B']);

    await toggleFilterOptions(page, ['Urgent']);
    await expectCardTitles(page, 'To Do', ['A', 'C', 'x', 'B', 'y']);
  });

  test('a collapsed column takes a drop', async ({ page }) => {
    await page.setViewportSize(TABLET_VIEWPORT);
    await openBoardWith(page, ['A']);
    await chooseOption(page, 'In Progress', 'Collapse column');

    const pointer = await liftItem(page, getCard(page, 'A'));
    await pointer.moveTo(getColumnCount(page, 'In Progress'));
    await dropItem(page, pointer);
    await getButton(page, 'Expand In Progress, 1 card').click();

    await expectCardTitles(page, 'In Progress', ['A']);
  });

  test('the strip scrolls to the last of twenty columns', async ({ page }) => {
    await openBoardWith(
      page,
      ['A'],
      range(1, 21).map(number => `Step ${number}`),
    );

    const pointer = await liftItem(page, getCard(page, 'A'));
    const { y } = await getCenter(getStripOption(page, 'Step 11'));
    await pointer.moveTo({ x: 150, y });
    await pointer.moveTo({ x: PHONE_VIEWPORT.width - 20, y });
    await expect(getStripOption(page, 'Step 20')).toBeInViewport({ ratio: 0.9 });
    await dropItem(page, pointer);

    await expect(getColumnCount(page, 'Step 20')).toHaveText('1');
  });
});

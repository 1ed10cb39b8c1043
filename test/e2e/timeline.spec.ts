import type { Page } from '@playwright/test';
import { addDays, getLocalDay, getWeekRange } from '@tidelane/domain/days';
import { createTestWorkspace } from '../../dev/data/testWorkspace';
import { getCard, getLiftedItem, switchView } from './support/board';
import {
  expectSavedDates,
  getAxisDay,
  getCalendarDay,
  getTimelineBar,
  getTimelineRow,
} from './support/dates';
import { toggleFilterOptions } from './support/filter';
import { expect, test } from './support/fixtures';
import { dragAndDrop, getCenter, longPress } from './support/gestures';
import { chooseMenuItem, getButton, openBoard } from './support/navigation';
import { PHONE_VIEWPORT } from './support/viewports';

const TODAY = getLocalDay(Date.now());
/** From the middle of a day to just inside its edge, on a phone's week scale. */
const DAY_EDGE_OFFSET = 18;

/** Index 0 is this week's Monday. */
function getWeekDay(index: number) {
  return addDays(getWeekRange(TODAY, 1).from, index);
}

async function createScheduledWorkspace() {
  const workspace = await createTestWorkspace();
  await workspace.addTasks([
    { title: 'Posters', start_date: getWeekDay(1), due_date: getWeekDay(3), priority: 'urgent' },
    { title: 'Flyers', due_date: getWeekDay(3), assignee_ids: [workspace.admin.id] },
  ]);
  return workspace;
}

async function openTimeline(page: Page) {
  const workspace = await createScheduledWorkspace();
  await openBoard(page, workspace);
  await switchView(page, 'Timeline');
  return workspace;
}

/** Drags the bar of Posters between two days, `offset` points from the middle of each. */
async function dragBar(page: Page, fromIndex: number, toIndex: number, offset = 0) {
  const { y } = await getCenter(getTimelineBar(page, 'Posters'));
  const from = await getCenter(getAxisDay(page, getWeekDay(fromIndex)));
  const to = await getCenter(getAxisDay(page, getWeekDay(toIndex)));
  await dragAndDrop(page, { x: from.x + offset, y }, { x: to.x + offset, y });
}

test.describe('timeline', { tag: '@dates' }, () => {
  test('dragging a bar shifts both dates, and dragging an end changes one', async ({ page }) => {
    const workspace = await openTimeline(page);

    await dragBar(page, 2, 3);
    await expectSavedDates(workspace, 'Posters', [getWeekDay(2), getWeekDay(4)]);
    await dragBar(page, 4, 5, DAY_EDGE_OFFSET);
    await expectSavedDates(workspace, 'Posters', [getWeekDay(2), getWeekDay(5)]);
    await dragBar(page, 2, 1, -DAY_EDGE_OFFSET);
    await expectSavedDates(workspace, 'Posters', [getWeekDay(1), getWeekDay(5)]);
  });

  test('a marker held at the edge moves into the next week', async ({ page }) => {
    const workspace = await openTimeline(page);
    const marker = await getCenter(getTimelineRow(page, 'Flyers').getByTestId('timeline-marker'));

    const pointer = await longPress(page, marker);
    await pointer.moveTo({ ...marker, x: PHONE_VIEWPORT.width - 10 });
    await expect(getAxisDay(page, getWeekDay(3))).toBeHidden();
    await pointer.moveTo(marker);
    await pointer.release();

    await expect(getButton(page, 'Undo')).toBeVisible();
    const testId = await page
      .getByTestId(/^axis-day:/)
      .nth(3)
      .getAttribute('data-testid');
    await expectSavedDates(workspace, 'Flyers', [null, testId!.replace('axis-day:', '')]);
  });

  test('both dates move by taps alone', async ({ page }) => {
    const workspace = await openTimeline(page);

    await getTimelineRow(page, 'Posters').click();
    await chooseMenuItem(page, 'Move both dates');
    await chooseMenuItem(page, 'Next week');

    await expectSavedDates(workspace, 'Posters', [getWeekDay(7), getWeekDay(9)]);
  });

  test("the groups by person and the calendar follow the board's filter", async ({ page }) => {
    await openTimeline(page);
    await page.getByRole('tab', { name: 'Person' }).click();
    await expect(page.getByRole('heading', { name: 'Ana Lima' })).toBeVisible();

    await toggleFilterOptions(page, ['Urgent']);

    await expect(page.getByRole('heading', { name: 'Ana Lima' })).toBeHidden();
    await expect(page.getByRole('heading', { name: 'Unassigned' })).toBeVisible();
    await switchView(page, 'Calendar');
    await expect(getCalendarDay(page, getWeekDay(3))).toHaveAccessibleName(/1 due, urgent/);
  });

  test('a viewer can change no date in either view', async ({ page }) => {
    const workspace = await createScheduledWorkspace();
    await openBoard(page, workspace, await workspace.addMember('viewer'));
    await switchView(page, 'Calendar');
    await getCalendarDay(page, getWeekDay(3)).click();
    await expect(
      page.getByRole('button', { name: /^(Add a task|Change the deadline)/ }),
    ).toHaveCount(0);

    for (const [view, task] of [
      ['Calendar', getCard(page, 'Posters')],
      ['Timeline', getTimelineRow(page, 'Posters')],
    ] as const) {
      await switchView(page, view);
      const pointer = await longPress(page, task);
      await pointer.moveTo({ x: PHONE_VIEWPORT.width / 2, y: 200 });
      await expect(getLiftedItem(page)).toHaveCount(0);
      await pointer.release();
    }
  });
});

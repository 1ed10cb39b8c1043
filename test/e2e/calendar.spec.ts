import {
  addDays,
  addMonths,
  getLocalDay,
  getMonthRange,
  getWeekRange,
} from '@tidelane/domain/days';
import { createTestWorkspace } from '../../dev/data/testWorkspace';
import { getCard, switchView } from './support/board';
import { expectSavedDates, getCalendarDay } from './support/dates';
import { expect, test } from './support/fixtures';
import { dragAndDrop, getCenter, swipe } from './support/gestures';
import {
  chooseMenuItem,
  getButton,
  getButtonByPrefix,
  getField,
  getVisibleText,
  openBoard,
  openFromMore,
  openWorkspace,
} from './support/navigation';
import { TABLET_VIEWPORT } from './support/viewports';

const TODAY = getLocalDay(Date.now());

function getMonthDay(dayOfMonth: number) {
  return addDays(getMonthRange(TODAY).from, dayOfMonth - 1);
}

test.describe('calendar', { tag: '@dates' }, () => {
  test('a deadline dropped before the start shifts the start and says so, until Undo', async ({
    page,
  }) => {
    const workspace = await createTestWorkspace();
    await workspace.addTasks([
      { title: 'Posters', start_date: getMonthDay(15), due_date: getMonthDay(18) },
    ]);
    await openBoard(page, workspace);
    await switchView(page, 'Calendar');
    await getCalendarDay(page, getMonthDay(18)).click();

    await dragAndDrop(page, getCard(page, 'Posters'), getCalendarDay(page, getMonthDay(10)));

    await expect(getVisibleText(page, /The start moved to 7 /)).toBeVisible();
    await expect(getCalendarDay(page, getMonthDay(10))).toHaveAccessibleName(
      /1 due, medium priority/,
    );
    await getButton(page, 'Undo').click();
    await expect
      .poll(() => workspace.fetchAll('tasks'))
      .toMatchObject([{ version: 3, start_date: getMonthDay(15), due_date: getMonthDay(18) }]);
  });

  test('a task without a deadline gets one by taps alone', async ({ page }) => {
    const workspace = await createTestWorkspace();
    await workspace.addTasks([{ title: 'Posters' }]);
    await openBoard(page, workspace);
    await switchView(page, 'Calendar');

    await getButton(page, 'No deadline, 1').click();
    await getButton(page, 'Change the deadline of Posters').click();
    await chooseMenuItem(page, 'Tomorrow');

    await expectSavedDates(workspace, 'Posters', [null, addDays(TODAY, 1)]);
  });

  test('the calendar of all projects adds a task on a day of the next month', async ({ page }) => {
    const workspace = await createTestWorkspace();
    const project = await workspace.addProject({ name: 'Website rebuild' });
    const day = addMonths(getMonthDay(20), 1);
    await workspace.addTasks([{ title: 'Posters', due_date: day }]);
    await openWorkspace(page, workspace);
    await openFromMore(page, 'Calendar');

    const center = await getCenter(page.getByRole('group', { name: 'Days' }));
    await swipe(page, center, { ...center, x: center.x - 150 });
    await getCalendarDay(page, day).click();
    await getButtonByPrefix(page, 'Add a task on').click();
    await chooseMenuItem(page, 'Website rebuild');
    await getField(page, 'Card title').fill('Go live');
    await getButton(page, 'Add card').click();

    await expect(getCard(page, 'Posters')).toContainText('Spring launch');
    await expect(getCard(page, 'Go live')).toContainText(project.name);
    await expectSavedDates(workspace, 'Go live', [null, day]);
  });

  test.describe('on a tablet', () => {
    test.use({ viewport: TABLET_VIEWPORT });

    test('a title is dragged from its cell to another', async ({ page }) => {
      const workspace = await createTestWorkspace();
      await workspace.addTasks([{ title: 'Posters', due_date: getMonthDay(10) }]);
      await openBoard(page, workspace);
      await switchView(page, 'Calendar');

      const title = page.getByRole('group', { name: 'Days' }).getByText('Posters');
      await dragAndDrop(page, title, getCalendarDay(page, getMonthDay(19)));

      await expectSavedDates(workspace, 'Posters', [null, getMonthDay(19)]);
    });
  });

  test.describe('in the United States', () => {
    test.use({ locale: 'en-US' });

    test('the weeks of both views start on Sunday', async ({ page }) => {
      await openBoard(page, await createTestWorkspace());
      await switchView(page, 'Calendar');
      await expect(page.getByTestId(/^day:/).first()).toHaveAccessibleName(/^Sunday/);
      await switchView(page, 'Timeline');
      const firstAxisDay = page.getByTestId(/^axis-day:/).first();
      await expect(firstAxisDay).toHaveAttribute(
        'data-testid',
        `axis-day:${getWeekRange(TODAY, 0).from}`,
      );
    });
  });
});

import { expect, type Locator, type Page } from '@playwright/test';
import { longPress, type PressedPointer } from './gestures';
import { chooseMenuItem, getButton } from './navigation';
import type { PointerType } from './pointerDriver';

const CARD_TEST_ID_PREFIX = 'card:';

export function getColumn(page: Page, name: string): Locator {
  return page.getByRole('group', { name: `${name} column`, exact: true });
}

/** Matches the cards that are mounted, which in a long column are only those near the viewport. */
export function getCards(scope: Page | Locator): Locator {
  return scope.getByTestId(new RegExp(`^${CARD_TEST_ID_PREFIX}`)).filter({ visible: true });
}

export function getCard(scope: Page | Locator, title: string): Locator {
  return scope.getByTestId(CARD_TEST_ID_PREFIX + title).filter({ visible: true });
}

/** The text beside a column's name, such as "3", "3 / 4" or "2 of 9". */
export function getColumnCount(page: Page, columnName: string): Locator {
  return getColumn(page, columnName).getByTestId('column-count');
}

export function getBoardProgress(page: Page): Locator {
  return page.getByRole('progressbar', { name: 'Board progress' });
}

/** Sorts by the position on screen, because a recycled list's DOM order is arbitrary. */
export async function listCardTitles(scope: Locator): Promise<string[]> {
  const testIds = await getCards(scope).evaluateAll(cards =>
    cards
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map(card => card.getAttribute('data-testid') ?? ''),
  );
  return testIds.map(testId => testId.slice(CARD_TEST_ID_PREFIX.length));
}

export async function expectCardTitles(
  page: Page,
  columnName: string,
  titles: string[],
): Promise<void> {
  const column = getColumn(page, columnName);
  await column.waitFor();
  await expect.poll(() => listCardTitles(column)).toEqual(titles);
}

export async function switchView(
  page: Page,
  name: 'Board' | 'People' | 'Calendar' | 'Timeline',
): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function openCardComposer(page: Page, columnName: string): Promise<void> {
  await getButton(page, `Add a card to ${columnName}`).click();
}

/** Chooses from the "…" menu of the column or the project named `ownerName`. */
export async function chooseOption(page: Page, ownerName: string, itemName: string): Promise<void> {
  await getButton(page, `Options for ${ownerName}`).click();
  await chooseMenuItem(page, itemName);
}

/** Matches one element for each row of the lane. */
export function getLaneCell(page: Page, laneName: string, columnName: string): Locator {
  return page.getByTestId(`cell:${laneName}, ${columnName}`);
}

/** The copy of a card or a column that follows the finger. */
export function getLiftedItem(page: Page): Locator {
  return page.getByTestId('lifted-item');
}

export function getStripOption(page: Page, label: string): Locator {
  return page.getByTestId('drop-strip').getByText(label, { exact: true });
}

/** Long-presses a card or a column's header, and waits until it is lifted. */
export async function liftItem(
  page: Page,
  item: Locator,
  pointerType?: PointerType,
): Promise<PressedPointer> {
  // A trial waits until the item is at rest and no closing sheet covers it.
  await item.click({ trial: true });
  const pointer = await longPress(page, item, { pointerType });
  await getLiftedItem(page).waitFor({ state: 'attached' });
  return pointer;
}

/** Releases `pointer`, and waits until the item has settled. */
export async function dropItem(
  page: Page,
  pointer: Pick<PressedPointer, 'release'>,
): Promise<void> {
  await pointer.release();
  await getLiftedItem(page).waitFor({ state: 'detached' });
}

/** Drags a card that is in the viewport to the top of a column, by way of the strip. */
export async function dragCardToColumn(
  page: Page,
  title: string,
  columnName: string,
): Promise<void> {
  const pointer = await liftItem(page, getCard(page, title));
  await pointer.moveTo(getStripOption(page, columnName));
  await dropItem(page, pointer);
}

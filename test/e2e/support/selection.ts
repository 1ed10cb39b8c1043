import type { Locator, Page } from '@playwright/test';
import { chooseOption, getCard } from './board';
import { getButton } from './navigation';

export function getSelectionBar(page: Page): Locator {
  return page.getByRole('toolbar', { name: 'Selected cards' });
}

/** Starts selection mode from the menu of To Do, and checks the cards titled `titles`. */
export async function selectCards(page: Page, titles: string[]): Promise<void> {
  await chooseOption(page, 'To Do', 'Select cards');
  for (const title of titles) await getCard(page, title).click();
}

export async function chooseSelectionAction(page: Page, name: string): Promise<void> {
  await getButton(getSelectionBar(page), name).click();
}

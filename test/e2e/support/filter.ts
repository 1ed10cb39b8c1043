import type { Locator, Page } from '@playwright/test';
import { getButtonByPrefix } from './navigation';

export function getFilterSheet(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Filter', exact: true });
}

export function getFilterOption(page: Page, name: string): Locator {
  return getFilterSheet(page).getByRole('checkbox', { name, exact: true });
}

export async function openFilterSheet(page: Page): Promise<void> {
  await getButtonByPrefix(page, 'Filter').click();
}

export async function closeFilterSheet(page: Page): Promise<void> {
  await getButtonByPrefix(getFilterSheet(page), 'Show').click();
}

/** Opens the filter sheet, toggles the options named `names`, and closes it. */
export async function toggleFilterOptions(page: Page, names: string[]): Promise<void> {
  await openFilterSheet(page);
  for (const name of names) await getFilterOption(page, name).click();
  await closeFilterSheet(page);
}

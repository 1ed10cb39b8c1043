import type { Locator, Page } from '@playwright/test';
import { getButtonByPrefix } from './navigation';

export function getSheet(page: Page, title: string): Locator {
  return page.getByRole('dialog', { name: title, exact: true });
}

export function getTimerTabButton(page: Page): Locator {
  return getButtonByPrefix(page.getByRole('navigation'), 'My time');
}

/** The bar below a header, or the card in My time while that sheet is open. */
export function getRunningTimer(page: Page): Locator {
  return page.getByRole('group', { name: 'Running timer' });
}

export function getReportTile(
  page: Page,
  label: 'Hours' | 'Billable' | 'Completed' | 'Overdue',
): Locator {
  return page.getByRole('button', { name: new RegExp(`^${label} \\d`, 'i') });
}

export function getChart(page: Page, title: string): Locator {
  return page.getByRole('group', { name: title, exact: true });
}

export async function chooseRadio(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

import { expect, type Locator, type Page } from '@playwright/test';
import type { TestWorkspace } from '../../../dev/data/testWorkspace';

export function getCalendarDay(page: Page, day: string): Locator {
  return page.getByTestId(`day:${day}`);
}

export function getAxisDay(page: Page, day: string): Locator {
  return page.getByTestId(`axis-day:${day}`);
}

export function getTimelineRow(page: Page, title: string): Locator {
  return page.getByTestId(`timeline-row:${title}`);
}

export function getTimelineBar(page: Page, title: string): Locator {
  return getTimelineRow(page, title).getByTestId('timeline-bar');
}

/** Waits until the server has these dates for the task titled `title`. */
export async function expectSavedDates(
  workspace: TestWorkspace,
  title: string,
  [start_date, due_date]: [string | null, string | null],
): Promise<void> {
  await expect
    .poll(() => workspace.fetchAll('tasks'))
    .toContainEqual(expect.objectContaining({ title, start_date, due_date }));
}

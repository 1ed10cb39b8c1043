import { expect, type Locator, type Page } from '@playwright/test';
import type { TestWorkspace } from '../../../dev/data/testWorkspace';
import { chooseMenuItem, getButton, goBack } from './navigation';

export interface TourContext {
  page: Page;
  /** The demo workspace. No tour depends on another's changes, so they can share one. */
  workspace: TestWorkspace;
  /** Called on each screen and sheet once it has loaded. */
  onScreen(name: string): Promise<void>;
}

export async function visitScreen({ page, onScreen }: TourContext, name: string): Promise<void> {
  await expect(page.getByRole('progressbar', { name: /^Loading/ })).toHaveCount(0);
  await onScreen(name);
}

function getCloseButton(page: Page): Locator {
  const topSheet = page.getByRole('dialog').last();
  return topSheet.getByRole('button', { name: /^(Close|Cancel|Done)$/ }).first();
}

/** Visits the sheet that is opening, and leaves it open. */
export async function enterSheet(context: TourContext, name: string): Promise<void> {
  // A trial waits until the sheet is at rest.
  await getCloseButton(context.page).click({ trial: true });
  await visitScreen(context, name);
}

export async function closeTopSheet(page: Page): Promise<void> {
  const closeButton = await getCloseButton(page).elementHandle();
  await closeButton?.click();
  await closeButton?.waitForElementState('hidden');
}

/** Visits the sheet that is opening, and closes it. */
export async function visitOpenSheet(context: TourContext, name: string): Promise<void> {
  await enterSheet(context, name);
  await closeTopSheet(context.page);
}

/** Visits the menu that `trigger` opens, and chooses `itemLabel`. */
export async function visitMenu(
  context: TourContext,
  name: string,
  trigger: Locator,
  itemLabel: string,
): Promise<void> {
  await trigger.click();
  await enterSheet(context, name);
  await chooseMenuItem(context.page, itemLabel);
}

export async function visitSheet(
  context: TourContext,
  name: string,
  trigger: Locator,
): Promise<void> {
  await trigger.click();
  await visitOpenSheet(context, name);
}

/** Visits a sheet that opens above the sheet of `trigger`, and closes it. */
export async function visitNestedSheet(
  context: TourContext,
  name: string,
  trigger: Locator,
): Promise<void> {
  await trigger.click();
  await expect(trigger).toBeHidden();
  await visitOpenSheet(context, name);
}

export async function visitAndGoBack(context: TourContext, name: string): Promise<void> {
  await getButton(context.page, 'Back').waitFor();
  await visitScreen(context, name);
  await goBack(context.page);
}

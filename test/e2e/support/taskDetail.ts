import { expect, type Locator, type Page } from '@playwright/test';
import { chooseOption } from './board';
import { chooseMenuItem, getButton, getButtonByPrefix } from './navigation';

type FieldLabel =
  'Assignees' | 'Priority' | 'Start' | 'Deadline' | 'Labels' | 'Category' | 'Repeat';

type SectionName = 'Subtasks' | 'Attachments' | '5W2H' | 'Time' | 'Comments' | 'Activity';

/** Taps the card or row titled `title` on the current screen, and waits for Task detail. */
export async function openTask(page: Page, title: string): Promise<void> {
  await page.getByText(title, { exact: true }).filter({ visible: true }).first().click();
  await expect(getFieldCard(page)).toBeVisible();
}

/** Leaves the Task screen, or closes the pane on a tablet. */
export async function closeTask(page: Page): Promise<void> {
  await getButton(page, 'Back').or(getButton(page, 'Close task')).last().click();
  await expect(getFieldCard(page)).toBeHidden();
}

/** The title is an input for those who may edit it, and a heading otherwise. */
export async function expectOpenTask(page: Page, title: string): Promise<void> {
  const input = page.getByRole('textbox', { name: 'Title', exact: true });
  const heading = page.getByRole('heading', { name: title, exact: true });
  await expect(input.or(heading)).toHaveText(title);
}

export function getFieldCard(page: Page): Locator {
  return page.getByRole('group', { name: 'Task fields' });
}

/** Finds the button whose accessible name is `label`, then the value. */
export function getFieldRow(page: Page, label: FieldLabel): Locator {
  return getButtonByPrefix(getFieldCard(page), label);
}

export async function openSection(page: Page, name: SectionName): Promise<void> {
  const tabs = page.getByRole('tablist', { name: 'Task sections' });
  await tabs.getByRole('tab', { name, exact: true }).click();
}

export async function chooseTaskAction(page: Page, name: string): Promise<void> {
  await getButton(page, 'Task menu').click();
  await chooseMenuItem(page, name);
}

export async function deleteOpenTask(page: Page): Promise<void> {
  await chooseTaskAction(page, 'Delete');
  await getButton(page, 'Delete task').click();
}

export async function chooseFieldOption(
  page: Page,
  label: 'Priority' | 'Category',
  option: string,
): Promise<void> {
  await getFieldRow(page, label).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}

/** Enters `day` (`YYYY-MM-DD`) through the device's picker. */
export async function pickTaskDate(
  page: Page,
  label: 'Start' | 'Deadline',
  day: string,
): Promise<void> {
  await getFieldRow(page, label).click();
  await chooseMenuItem(page, 'Choose a date');
  await page.getByLabel('Pick a date').fill(day);
}

/** Opens the archive from the menu of the open board. */
export async function openArchive(page: Page, projectName: string): Promise<void> {
  await chooseOption(page, projectName, 'Archived tasks');
}

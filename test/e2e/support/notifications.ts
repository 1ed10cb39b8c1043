import { expect, type Locator, type Page } from '@playwright/test';
import { queryByUser } from '@tidelane/domain/data/scopeQueries';
import { randomUUID } from 'node:crypto';
import { fetchDocuments } from '../../../dev/data/server';
import type { TestAccount } from '../../../dev/data/testAccount';
import type { TestWorkspace } from '../../../dev/data/testWorkspace';
import { getButton, getButtonByPrefix } from './navigation';

export function getBell(page: Page): Locator {
  return getButtonByPrefix(page, 'Notifications');
}

export function getPushBanner(page: Page): Locator {
  return getButtonByPrefix(page, 'Notification: ');
}

export async function fetchPushTokens(account: TestAccount): Promise<string[]> {
  return (await fetchDocuments(queryByUser('push_tokens', account.id))).map(({ token }) => token);
}

/** Starts on the feed or on Settings, and resolves once the device is registered. */
export async function allowPush(page: Page, account: TestAccount): Promise<void> {
  await getButton(page, 'Turn on push').click();
  await getButton(page, 'Allow').click();
  await expect.poll(() => fetchPushTokens(account)).toHaveLength(1);
}

/** The workspace's admin creates a task that is assigned to `assignee`. Returns its id. */
export async function assignNewTask(
  { id, admin, project }: TestWorkspace,
  assignee: TestAccount,
  title: string,
): Promise<string> {
  const task_id = randomUUID();
  await admin.execute(id, 'task.create', {
    project_id: project.id,
    column_id: project.getColumnId('To Do'),
    task_id,
    title,
    assignee_ids: [assignee.id],
  });
  return task_id;
}

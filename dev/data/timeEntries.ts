import { randomUUID } from 'node:crypto';
import type { Day, Instant } from '@tidelane/domain/model/base';
import type { Task } from '@tidelane/domain/model/task';
import { getTaskReference } from '@tidelane/domain/tasks/requireTask';
import { getTaskScope } from '@tidelane/domain/tasks/taskScope';
import { createManualEntry } from '@tidelane/domain/time/createManualEntry';
import { MINUTE_SEC } from '@tidelane/domain/time/durations';
import { insertEntry, preloadTotals } from '@tidelane/domain/time/entryWrites';
import { startTimer } from '@tidelane/domain/time/startTimer';
import { chunk } from 'es-toolkit';
import type { TestAccount } from './testAccount';
import type { TestWorkspace } from './testWorkspace';

const ENTRIES_PER_TRANSACTION = 400;

export interface TestEntry {
  task: Task;
  day: Day;
  minutes: number;
  /** Defaults to the workspace's admin. */
  user?: { id: string };
  note?: string;
  billable?: boolean;
}

/** Writes manual entries and their totals directly. Resolves to the entries' ids. */
export async function addTimeEntries(
  workspace: TestWorkspace,
  testEntries: TestEntry[],
): Promise<string[]> {
  const entries = testEntries.map(
    ({ task, day, minutes, user = workspace.admin, note = '', billable = true }) =>
      createManualEntry({
        ...getTaskScope(task),
        id: randomUUID(),
        user_id: user.id,
        day,
        duration_sec: minutes * MINUTE_SEC,
        note,
        billable,
      }),
  );
  for (const page of chunk(entries, ENTRIES_PER_TRANSACTION)) {
    await workspace.seed(({ transaction }) => {
      preloadTotals(transaction, page);
      page.forEach(entry => insertEntry(transaction, entry));
    });
  }
  return entries.map(entry => entry.id);
}

/** Writes a timer that has been running since `startedAt`. Resolves to its entry's id. */
export async function addRunningTimer(
  workspace: TestWorkspace,
  account: TestAccount,
  task: Task,
  startedAt: Instant,
): Promise<string> {
  const start = {
    ...getTaskReference(task),
    entry_id: randomUUID(),
    utc_offset_min: -new Date(startedAt).getTimezoneOffset(),
  };
  await workspace.seed(context => startTimer({ ...context, issuedAt: startedAt }, start), account);
  return start.entry_id;
}

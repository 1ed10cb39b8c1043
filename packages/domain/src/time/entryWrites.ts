// Every write to a time entry goes through this module, which keeps `time_totals` equal to their sum.
import { omit } from 'es-toolkit';
import { deriveId } from '../commands/deriveId';
import type { NewDocument, Transaction } from '../data/Transaction';
import type { TimeEntry } from '../model/timeEntry';
import { getEntryTime, getMonth, NO_TIME, sumTimes } from './loggedTime';

type NewEntry = NewDocument<'time_entries'>;

export function insertEntry(transaction: Transaction, fields: NewEntry): TimeEntry {
  const entry = transaction.create('time_entries', fields);
  addToTotal(transaction, entry, 1);
  return entry;
}

/** `entry` must be the current state of the document in `transaction`. */
export function updateEntry(
  transaction: Transaction,
  entry: TimeEntry,
  fields: Partial<TimeEntry>,
): TimeEntry {
  const updated = transaction.update('time_entries', entry, fields);
  addToTotal(transaction, entry, -1);
  addToTotal(transaction, updated, 1);
  return updated;
}

export function deleteEntry(transaction: Transaction, entry: TimeEntry): void {
  transaction.delete('time_entries', entry);
  addToTotal(transaction, entry, -1);
}

/** Reads the totals of `entries` in one round trip. Call it before writing many entries. */
export function preloadTotals(transaction: Transaction, entries: readonly NewEntry[]): void {
  transaction.getMany('time_totals', entries.map(createEmptyTotal));
}

function createEmptyTotal({
  workspace_id,
  project_id,
  user_id,
  day,
}: NewEntry): NewDocument<'time_totals'> {
  const month = getMonth(day);
  const id = deriveId(project_id, `time_total/${user_id}/${month}`);
  return { id, workspace_id, project_id, user_id, month, days: {} };
}

function addToTotal(transaction: Transaction, entry: TimeEntry, sign: 1 | -1): void {
  if (entry.duration_sec === 0) return;
  const emptyTotal = createEmptyTotal(entry);
  const total =
    transaction.get('time_totals', emptyTotal) ?? transaction.create('time_totals', emptyTotal);
  const { total_sec, billable_sec } = getEntryTime(entry);
  const change = { total_sec: sign * total_sec, billable_sec: sign * billable_sec };
  const dayTime = sumTimes([total.days[entry.day] ?? NO_TIME, change]);
  const days =
    dayTime.total_sec === 0
      ? omit(total.days, [entry.day])
      : { ...total.days, [entry.day]: dayTime };
  transaction.update('time_totals', total, { days });
}

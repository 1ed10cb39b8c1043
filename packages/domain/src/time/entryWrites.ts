import type { NewDocument, Transaction } from '../data/Transaction';
import type { TimeEntry } from '../model/timeEntry';

export function insertEntry(
  transaction: Transaction,
  fields: NewDocument<'time_entries'>,
): TimeEntry {
  return transaction.create('time_entries', fields);
}

export function updateEntry(
  transaction: Transaction,
  entry: TimeEntry,
  fields: Partial<TimeEntry>,
): void {
  transaction.update('time_entries', entry, fields);
}

export function deleteEntry(transaction: Transaction, entry: TimeEntry): void {
  transaction.delete('time_entries', entry);
}

import type { Transaction } from '../data/Transaction';
import type { Instant } from '../model/base';
import type { TimeEntry, TimerState } from '../model/timeEntry';
import { isEntryReadOnly } from './archivedTime';
import { createInterval } from './entryRules';
import { updateEntry } from './entryWrites';
import { recordTimerEnd } from './timerState';

/** Returns whole seconds, and 0 when `to` is before `from`. */
export function getElapsedSeconds(from: Instant, to: Instant): number {
  return Math.max(0, Math.floor((to - from) / 1000));
}

/** Whether a stop at `stoppedAt` changes `entry`. Of two stops, the earlier one wins. */
export function isStopEffective(entry: TimeEntry, stoppedAt: Instant): boolean {
  const hasEndedEarlier = entry.ended_at !== null && entry.ended_at <= stoppedAt;
  return !hasEndedEarlier && entry.source === 'timer' && !entry.is_corrected;
}

/** Ends the timer entry `entry` at `stoppedAt`, if that stop is effective and permitted. */
export function stopEntry(
  transaction: Transaction,
  entry: TimeEntry,
  stoppedAt: Instant,
): TimeEntry {
  if (!isStopEffective(entry, stoppedAt) || isEntryReadOnly(transaction, entry)) return entry;
  const durationSec = getElapsedSeconds(entry.started_at, stoppedAt);
  recordTimerEnd(transaction, entry, stoppedAt);
  return updateEntry(transaction, entry, createInterval(entry.started_at, durationSec));
}

/** Stops the timer of `state`. Its entry is absent on a phone that has another workspace open. */
export function stopLatestTimer(
  transaction: Transaction,
  state: TimerState,
  stoppedAt: Instant,
): void {
  const entryKey = { ...state, id: state.entry_id };
  const entry = transaction.get('time_entries', entryKey);
  if (entry?.user_id === state.user_id) stopEntry(transaction, entry, stoppedAt);
  recordTimerEnd(transaction, entryKey, stoppedAt);
}

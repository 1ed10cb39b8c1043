import type { Transaction } from '../data/Transaction';
import type { Instant } from '../model/base';
import type { TimeEntry, TimerState } from '../model/timeEntry';
import { createInterval } from './entryRules';
import { updateEntry } from './entryWrites';
import { recordTimerEnd } from './timerState';

/** Returns whole seconds, and 0 when `to` is before `from`. */
export function getElapsedSeconds(from: Instant, to: Instant): number {
  return Math.max(0, Math.floor((to - from) / 1000));
}

/** Ends the timer entry `entry` at `stoppedAt`. Of two stops, the earlier one wins. */
export function stopEntry(
  transaction: Transaction,
  entry: TimeEntry,
  stoppedAt: Instant,
): TimeEntry {
  const hasEndedEarlier = entry.ended_at !== null && entry.ended_at <= stoppedAt;
  if (hasEndedEarlier || entry.source === 'manual' || entry.is_corrected) return entry;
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

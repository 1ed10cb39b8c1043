import type { DocumentKey } from '../data/paths';
import type { Transaction } from '../data/Transaction';
import type { Instant } from '../model/base';
import type { TimeEntry, TimerState } from '../model/timeEntry';

export const TIMER_STATE_ID = 'timer';

function getTimerStateKey(userId: string): DocumentKey {
  return { user_id: userId, id: TIMER_STATE_ID };
}

export function getTimerState(transaction: Transaction, userId: string): TimerState | undefined {
  return transaction.get('state', getTimerStateKey(userId));
}

/** Reads the states of the users of `entries` in one round trip. */
export function preloadTimerStates(transaction: Transaction, entries: readonly TimeEntry[]): void {
  const keys = entries.map(entry => getTimerStateKey(entry.user_id));
  transaction.getMany('state', keys);
}

/** Records the running `entry` as its user's latest timer. */
export function recordTimerStart(transaction: Transaction, entry: TimeEntry): void {
  const { user_id, workspace_id, project_id, task_id, started_at } = entry;
  const fields = {
    workspace_id,
    project_id,
    task_id,
    entry_id: entry.id,
    started_at,
    ended_at: null,
  };
  const state = getTimerState(transaction, user_id);
  if (state) transaction.update('state', state, fields);
  else transaction.create('state', { ...fields, user_id, id: TIMER_STATE_ID });
}

/** Does nothing unless `entry` is its user's running timer. A deleted account has no state. */
export function recordTimerEnd(
  transaction: Transaction,
  entry: Pick<TimeEntry, 'id' | 'user_id'>,
  endedAt: Instant,
): void {
  const state = getTimerState(transaction, entry.user_id);
  if (state?.entry_id === entry.id && state.ended_at === null) {
    transaction.update('state', state, { ended_at: endedAt });
  }
}

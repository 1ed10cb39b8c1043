import type { TimeEntry, TimerState } from '@tidelane/domain/model/timeEntry';
import { TIMER_STATE_ID } from '@tidelane/domain/time/timerState';
import type { Tables } from '@tidelane/sync/DocumentStore';
import { createTableSelector } from '../../store/selectors';

/** The user's own running timer, in any workspace. */
export function selectRunningTimer(tables: Tables): TimerState | undefined {
  const state = tables.state.get(TIMER_STATE_ID);
  return state?.ended_at === null ? state : undefined;
}

const selectRunningEntries = createTableSelector([tables => tables.time_entries], entries =>
  [...entries.values()].filter(entry => entry.ended_at === null),
);

export function selectUserRunningEntry(tables: Tables, userId: string): TimeEntry | undefined {
  return selectRunningEntries(tables).find(entry => entry.user_id === userId);
}

/** Where several users time one task, the user's own timer takes precedence. */
export const selectTimerStartsByTask = createTableSelector(
  [selectRunningEntries, selectRunningTimer],
  (entries, ownTimer) => {
    const timers = ownTimer ? [...entries, ownTimer] : entries;
    return new Map(timers.map(timer => [timer.task_id, timer.started_at]));
  },
);

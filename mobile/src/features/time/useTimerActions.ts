import type { Task } from '@tidelane/domain/model/task';
import type { TimerState } from '@tidelane/domain/model/timeEntry';
import { getTaskReference } from '@tidelane/domain/tasks/requireTask';
import { formatDuration } from '@tidelane/domain/time/durations';
import { exceedsReviewThreshold } from '@tidelane/domain/time/entryRules';
import { getElapsedSeconds } from '@tidelane/domain/time/stopTimer';
import { TIMER_STATE_ID } from '@tidelane/domain/time/timerState';
import moment from 'moment';
import { v4 as createUuid } from 'uuid';
import { useCommands } from '../../store/useCommands';
import { useSession } from '../../store/useSession';
import { showToast } from '../../ui/showToast';
import { openCorrection } from './entries/correctionStore';
import { selectRunningTimer } from './timerSelectors';

interface TimerActions {
  startTimer(task: Task): void;
  /** Stops the user's running timer, in whichever workspace it runs. */
  stopTimer(): void;
}

export function useTimerActions(): TimerActions {
  const { tables } = useSession().documents;
  const { dispatch } = useCommands();

  function dispatchStop({ workspace_id, project_id, entry_id }: TimerState): string | null {
    return dispatch('timer.stop', { project_id, entry_id }, { workspaceId: workspace_id });
  }

  function startTimer(task: Task): void {
    const timer = selectRunningTimer(tables.getState());
    if (timer?.task_id === task.id) return;
    // `timer.start` stops it too, but not when the server refuses that command.
    if (timer) dispatchStop(timer);
    dispatch('timer.start', {
      ...getTaskReference(task),
      entry_id: createUuid(),
      utc_offset_min: moment().utcOffset(),
      previous_entry_id: tables.getState().state.get(TIMER_STATE_ID)?.entry_id,
    });
  }

  function stopTimer(): void {
    const timer = selectRunningTimer(tables.getState());
    if (!timer || !dispatchStop(timer)) return;
    const seconds = getElapsedSeconds(timer.started_at, Date.now());
    const message = `Logged ${formatDuration(seconds)}`;
    if (!exceedsReviewThreshold(seconds)) return showToast({ message });
    // The local copy lacks the entry of a timer in another workspace.
    const entry = tables.getState().time_entries.get(timer.entry_id);
    showToast({
      message: `${message}, flagged for review`,
      action: entry && { label: 'Correct', onPress: () => openCorrection(entry) },
    });
  }

  return { startTimer, stopTimer };
}

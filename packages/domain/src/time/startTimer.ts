import moment from 'moment';
import { z } from 'zod';
import { requireUnusedId } from '../commands/guards';
import type { Instant } from '../model/base';
import type { TimeEntry, TimerState } from '../model/timeEntry';
import { idSchema } from '../schemas';
import { taskReferenceSchema } from '../tasks/requireTask';
import { insertEntry } from './entryWrites';
import { requireTrackableTask, type TrackingContext } from './requireTrackableTask';
import { stopEntry, stopLatestTimer } from './stopTimer';
import { queryNextTimer, queryPreviousTimer, queryTimersStartedAt } from './timeQueries';
import { getTimerState, recordTimerStart } from './timerState';

const MAX_UTC_OFFSET_MIN = 14 * 60;

export const timerStartSchema = taskReferenceSchema.extend({
  entry_id: idSchema,
  /** The device's offset east of UTC. It decides the entry's `day`. */
  utc_offset_min: z.int().min(-MAX_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN),
  /** The latest timer that the device knew of. This start follows it, whatever the clocks say. */
  previous_entry_id: idSchema.optional(),
});

type TimerStart = z.infer<typeof timerStartSchema>;

/** Starts a timer at the moment of the tap, and stops the one that was running at that moment. */
export function startTimer(context: TrackingContext, start: TimerStart): void {
  const { transaction } = context;
  const scope = { workspace_id: context.workspaceId, project_id: start.project_id };
  const cutoff = requireTrackableTask(context, start);
  requireUnusedId(context, 'time_entries', { ...scope, id: start.entry_id });

  const entry = insertTimer(context, start);
  if (cutoff !== null) stopEntry(transaction, entry, cutoff);
}

function insertTimer(context: TrackingContext, start: TimerStart): TimeEntry {
  const { transaction } = context;
  const latest = getTimerState(transaction, context.actorId);
  const startedAt = getStartInstant(context, start, latest);
  if (latest && startedAt < latest.started_at) {
    return insertDelayedTimer(context, start, startedAt, latest);
  }
  if (latest) stopLatestTimer(transaction, latest, startedAt);
  const entry = insertRunningEntry(context, start, startedAt);
  recordTimerStart(transaction, entry);
  return entry;
}

function getStartInstant(
  context: TrackingContext,
  start: TimerStart,
  latest: TimerState | undefined,
): Instant {
  const tappedAt = moment.utc(context.issuedAt).startOf('second').valueOf();
  const followsLatest = latest && latest.entry_id === start.previous_entry_id;
  return followsLatest ? Math.max(tappedAt, latest.started_at) : tappedAt;
}

/** Inserts a start that arrived after a later one between its neighbors, so that none overlap. */
function insertDelayedTimer(
  context: TrackingContext,
  start: TimerStart,
  startedAt: Instant,
  latest: TimerState,
): TimeEntry {
  const { transaction, actorId } = context;
  const [previous] = transaction.query(queryPreviousTimer(actorId, startedAt));
  const [next = latest] = transaction.query(queryNextTimer(actorId, startedAt));
  // Timers of zero length share their start with the one that ran.
  const previousTimers = previous
    ? transaction.query(queryTimersStartedAt(actorId, previous.started_at))
    : [];
  previousTimers.forEach(timer => stopEntry(transaction, timer, startedAt));
  const entry = insertRunningEntry(context, start, startedAt);
  return stopEntry(transaction, entry, Math.min(next.started_at, latest.started_at));
}

function insertRunningEntry(
  context: TrackingContext,
  start: TimerStart,
  startedAt: Instant,
): TimeEntry {
  return insertEntry(context.transaction, {
    id: start.entry_id,
    workspace_id: context.workspaceId,
    project_id: start.project_id,
    task_id: start.task_id,
    user_id: context.actorId,
    source: 'timer',
    day: moment.utc(startedAt).add(start.utc_offset_min, 'minutes').format(moment.HTML5_FMT.DATE),
    started_at: startedAt,
    ended_at: null,
    duration_sec: 0,
    is_corrected: false,
    needs_review: false,
    billable: true,
    note: '',
  });
}

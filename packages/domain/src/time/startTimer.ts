import moment from 'moment';
import { z } from 'zod';
import type { CommandContext } from '../commands/context';
import { requireUnusedId } from '../commands/guards';
import type { Instant } from '../model/base';
import type { TimeEntry, TimerState } from '../model/timeEntry';
import { idSchema } from '../schemas';
import { requireTask, taskReferenceSchema } from '../tasks/requireTask';
import { insertEntry } from './entryWrites';
import { stopEntry, stopLatestTimer } from './stopTimer';
import { queryNextTimer, queryPreviousTimer } from './timeQueries';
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
export function startTimer(context: CommandContext, start: TimerStart): void {
  const { transaction } = context;
  const task = requireTask(context, start);
  requireUnusedId(context, 'time_entries', { ...task, id: start.entry_id });
  const latest = getTimerState(transaction, context.actorId);
  const startedAt = getStartInstant(context, start, latest);

  if (latest && startedAt < latest.started_at) {
    insertDelayedTimer(context, start, startedAt, latest);
    return;
  }
  if (latest) stopLatestTimer(transaction, latest, startedAt);
  recordTimerStart(transaction, insertRunningEntry(context, start, startedAt));
}

function getStartInstant(
  context: CommandContext,
  start: TimerStart,
  latest: TimerState | undefined,
): Instant {
  const tappedAt = moment.utc(context.issuedAt).startOf('second').valueOf();
  const followsLatest = latest && latest.entry_id === start.previous_entry_id;
  return followsLatest ? Math.max(tappedAt, latest.started_at) : tappedAt;
}

/** Inserts a start that arrived after a later one between its neighbors, so that none overlap. */
function insertDelayedTimer(
  context: CommandContext,
  start: TimerStart,
  startedAt: Instant,
  latest: TimerState,
): void {
  const { transaction, actorId } = context;
  const [previous] = transaction.query(queryPreviousTimer(actorId, startedAt));
  const [next = latest] = transaction.query(queryNextTimer(actorId, startedAt));
  if (previous) stopEntry(transaction, previous, startedAt);
  const entry = insertRunningEntry(context, start, startedAt);
  stopEntry(transaction, entry, Math.min(next.started_at, latest.started_at));
}

function insertRunningEntry(
  context: CommandContext,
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

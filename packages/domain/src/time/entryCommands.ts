import { defineCommand } from '../commands/definitions';
import { requireUnusedId } from '../commands/guards';
import { Refusal } from '../commands/Refusal';
import type { Day } from '../model/base';
import type { TimeEntry } from '../model/timeEntry';
import { idSchema } from '../schemas';
import { createManualEntry } from './createManualEntry';
import { formatDuration } from './durations';
import { createInterval, entryFieldsSchema } from './entryRules';
import { deleteEntry, insertEntry, updateEntry } from './entryWrites';
import { entryReferenceSchema, requireEntry, requireEntryAccess } from './requireEntry';
import { requireTrackableTask } from './requireTrackableTask';
import { recordTimerEnd } from './timerState';

export const createEntryCommand = defineCommand({
  schema: entryReferenceSchema.extend({ task_id: idSchema, ...entryFieldsSchema.shape }),
  permission: 'edit_tasks',
  summary: 'Log time',
  getTypedText: ({ duration_sec, day, note }) =>
    `${formatDuration(duration_sec)} on ${day}\n${note}`.trim(),
  apply(context, { project_id, task_id, entry_id, ...fields }): void {
    requireTrackableTask(context, { project_id, task_id });
    const key = { workspace_id: context.workspaceId, project_id, task_id, id: entry_id };
    requireUnusedId(context, 'time_entries', key);
    insertEntry(
      context.transaction,
      createManualEntry({ ...key, ...fields, user_id: context.actorId }),
    );
  },
});

export const updateEntryCommand = defineCommand({
  schema: entryReferenceSchema.extend(entryFieldsSchema.partial().shape),
  permission: 'edit_tasks',
  summary: 'Edit a time entry',
  getTypedText: payload => payload.note || undefined,
  apply(context, payload): void {
    const entry = requireEntry(context, payload);
    requireEntryAccess(entry, context.actorId, context.role);
    const { note, billable, day = entry.day, duration_sec = entry.duration_sec } = payload;
    updateEntry(context.transaction, entry, {
      note,
      billable,
      ...getCorrection(entry, day, duration_sec),
    });
  },
});

export const acceptEntryCommand = defineCommand({
  schema: entryReferenceSchema,
  permission: 'moderate',
  summary: 'Accept a time entry',
  apply(context, reference): void {
    updateEntry(context.transaction, requireEntry(context, reference), { needs_review: false });
  },
});

export const deleteEntryCommand = defineCommand({
  schema: entryReferenceSchema,
  permission: 'edit_tasks',
  summary: 'Delete a time entry',
  apply(context, reference): void {
    const entry = requireEntry(context, reference);
    requireEntryAccess(entry, context.actorId, context.role);
    if (entry.ended_at === null) recordTimerEnd(context.transaction, entry, context.now);
    deleteEntry(context.transaction, entry);
  },
});

function getCorrection(entry: TimeEntry, day: Day, durationSec: number): Partial<TimeEntry> {
  const isSameDuration = durationSec === entry.duration_sec;
  if (isSameDuration && day === entry.day) return {};
  if (entry.ended_at === null) {
    throw new Refusal('invalid', 'Stop the timer before you change its date or duration');
  }
  const startedAt = entry.started_at + Date.parse(day) - Date.parse(entry.day);
  const interval = createInterval(startedAt, durationSec);
  // An admin's acceptance holds for as long as the duration stays the same.
  const needs_review = isSameDuration ? entry.needs_review : interval.needs_review;
  return { ...interval, needs_review, day, is_corrected: true };
}

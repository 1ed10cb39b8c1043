import moment from 'moment';
import { defineCommand } from '../commands/definitions';
import { Refusal } from '../commands/Refusal';
import type { Instant } from '../model/base';
import { hasPermission } from '../permissions';
import { ARCHIVED_TIME_MESSAGE, findArchivedProject, isEntryReadOnly } from './archivedTime';
import { entryReferenceSchema, findEntry, requireEntryAccess } from './requireEntry';
import { startTimer, timerStartSchema } from './startTimer';
import { isStopEffective, stopEntry, stopLatestTimer } from './stopTimer';
import { getTimerState } from './timerState';

/** In the device's time zone. */
function formatTapTime(instant: Instant): string {
  return moment(instant).format('HH:mm [on] YYYY-MM-DD');
}

export const startTimerCommand = defineCommand({
  schema: timerStartSchema,
  permission: 'edit_tasks',
  summary: 'Start a timer',
  getTypedText: (_payload, issuedAt) => `Started at ${formatTapTime(issuedAt)}`,
  apply: startTimer,
});

export const stopTimerCommand = defineCommand({
  schema: entryReferenceSchema,
  // A phone stops its user's timer while another workspace is open, without that membership.
  permission: null,
  summary: 'Stop a timer',
  getTypedText: (_payload, issuedAt) => `Stopped at ${formatTapTime(issuedAt)}`,
  apply(context, reference): void {
    const { transaction, workspaceId, actorId, issuedAt } = context;
    const state = getTimerState(transaction, actorId);
    if (state?.entry_id === reference.entry_id && state.ended_at === null) {
      stopLatestTimer(transaction, state, issuedAt);
      return;
    }

    const role = transaction.get('members', { workspace_id: workspaceId, id: actorId })?.role;
    if (!hasPermission(role, 'edit_tasks')) {
      throw new Refusal('forbidden', 'You cannot track time in this workspace');
    }
    const entry = findEntry(context, reference);
    if (!entry) {
      // In an archived project its start was refused, and the user needs both times.
      const scope = { workspace_id: workspaceId, project_id: reference.project_id };
      if (findArchivedProject(transaction, scope))
        throw new Refusal('forbidden', ARCHIVED_TIME_MESSAGE);
      return;
    }
    requireEntryAccess(entry, actorId, role);
    if (isStopEffective(entry, issuedAt) && isEntryReadOnly(transaction, entry)) {
      throw new Refusal('forbidden', ARCHIVED_TIME_MESSAGE);
    }
    stopEntry(transaction, entry, issuedAt);
  },
});

import { defineCommand } from '../commands/definitions';
import { Refusal } from '../commands/Refusal';
import { hasPermission } from '../permissions';
import { entryReferenceSchema, findEntry, requireEntryAccess } from './requireEntry';
import { startTimer, timerStartSchema } from './startTimer';
import { stopEntry, stopLatestTimer } from './stopTimer';
import { getTimerState } from './timerState';

export const startTimerCommand = defineCommand({
  schema: timerStartSchema,
  permission: 'edit_tasks',
  summary: 'Start a timer',
  apply: startTimer,
});

export const stopTimerCommand = defineCommand({
  schema: entryReferenceSchema,
  // A phone stops its user's timer while another workspace is open, without that membership.
  permission: null,
  summary: 'Stop a timer',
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
    if (!entry) return;
    requireEntryAccess(entry, actorId, role);
    stopEntry(transaction, entry, issuedAt);
  },
});

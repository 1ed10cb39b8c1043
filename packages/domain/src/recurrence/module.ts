import { z } from 'zod';
import { defineCommand, type FeatureModule } from '../commands/definitions';
import { FREQUENCIES } from '../model/recurrence';
import { editBaseSchema, requireUnchangedTask } from '../taskEdits/editBase';
import { setTaskFields } from '../taskEdits/editTask';
import { createNextOccurrences } from './createNextOccurrences';
import { getActorDay } from './getActorDay';
import { getOccurrenceDay } from './getNextSchedule';
import { deleteUntouchedOccurrences, markTouchedOccurrences } from './untouchedOccurrences';

const setRecurrence = defineCommand({
  schema: editBaseSchema.extend({ frequency: z.enum(FREQUENCIES).nullable() }),
  permission: 'edit_tasks',
  summary: 'Change how a task repeats',
  apply(context, { frequency, ...editBase }): void {
    const task = requireUnchangedTask(context, editBase);
    if (task.recurrence?.frequency === frequency) return;
    const anchor_date = getOccurrenceDay(task, getActorDay(context));
    setTaskFields(context, task, { recurrence: frequency && { frequency, anchor_date } });
  },
});

export const recurrenceModule = {
  commands: { 'task.set_recurrence': setRecurrence },
  reactions: [markTouchedOccurrences, deleteUntouchedOccurrences, createNextOccurrences],
} satisfies FeatureModule;

import { z } from 'zod';
import type { WriteContext } from '../commands/context';
import { Refusal } from '../commands/Refusal';
import type { Role } from '../model/member';
import type { TimeEntry } from '../model/timeEntry';
import { hasPermission } from '../permissions';
import { requireActiveProject } from '../projects/requireProject';
import { idSchema } from '../schemas';
import { getEntryPermission } from './entryRules';

/** It does not name the task, because an entry outlives its task. */
export const entryReferenceSchema = z.strictObject({ project_id: idSchema, entry_id: idSchema });

type EntryReference = z.infer<typeof entryReferenceSchema>;

export function getEntryReference(entry: TimeEntry): EntryReference {
  return { project_id: entry.project_id, entry_id: entry.id };
}

export function findEntry(
  { transaction, workspaceId }: WriteContext,
  { project_id, entry_id }: EntryReference,
): TimeEntry | undefined {
  return transaction.get('time_entries', { workspace_id: workspaceId, project_id, id: entry_id });
}

/** Returns an entry of an active project. */
export function requireEntry(context: WriteContext, reference: EntryReference): TimeEntry {
  requireActiveProject(context, reference.project_id);
  const entry = findEntry(context, reference);
  if (!entry) throw new Refusal('not_found', 'This time entry was deleted');
  return entry;
}

export function requireEntryAccess(entry: TimeEntry, userId: string, role: Role | undefined): void {
  if (!hasPermission(role, getEntryPermission(entry, userId))) {
    throw new Refusal('forbidden', 'Only its owner or an admin can change a time entry');
  }
}

import type { ProjectScope } from '../data/scopeQueries';
import type { Transaction } from '../data/Transaction';
import type { Project } from '../model/project';
import type { TimeEntry } from '../model/timeEntry';

export const ARCHIVED_TIME_MESSAGE =
  'This project is archived. Enter this time again once an admin has restored it.';

export function findArchivedProject(
  transaction: Transaction,
  { workspace_id, project_id }: ProjectScope,
): Project | undefined {
  const project = transaction.get('projects', { workspace_id, id: project_id });
  return project?.archived && !project.deleted ? project : undefined;
}

/**
 * Whether `entry` had ended before its project was archived. A timer that the archiving stopped is
 * not read-only: a stop that was tapped earlier may still arrive.
 */
export function isEntryReadOnly(transaction: Transaction, entry: TimeEntry): boolean {
  if (entry.ended_at === null) return false;
  const project = findArchivedProject(transaction, entry);
  return project !== undefined && entry.updated_at < project.updated_at;
}

import { formatCount } from '@tidelane/domain/formatCount';

/** States which tasks lose a deleted label. `totalCount` is null when the server did not count. */
export function describeAffectedTasks(unarchivedCount: number, totalCount: number | null): string {
  if (totalCount === 0) return 'No task uses it.';
  const removal = `It will be taken off ${formatCount(totalCount ?? unarchivedCount, 'task')}`;
  if (totalCount === null) return `${removal}, and off any archived ones.`;
  const archivedCount = totalCount - unarchivedCount;
  return archivedCount > 0 ? `${removal}, including ${archivedCount} archived.` : `${removal}.`;
}

import { compact, uniq } from 'es-toolkit';
import type { WriteContext } from '../commands/context';
import { getDocumentPath } from '../data/paths';
import type { Change, Transaction } from '../data/Transaction';
import type { TimeEntry } from '../model/timeEntry';
import { hasPermission } from '../permissions';
import { getTaskKey } from '../tasks/taskScope';
import { preloadTotals } from './entryWrites';
import { stopEntry } from './stopTimer';
import { queryRunningEntries } from './timeQueries';
import { preloadTimerStates } from './timerState';

/** Stops the timers whose task, project or membership no longer permits time tracking. */
export function stopOrphanedTimers({ transaction, now }: WriteContext): void {
  const changes = listRevokingChanges(transaction);
  if (changes.length === 0) return;
  const changedPaths = new Set(
    changes.map(({ collection, key }) => getDocumentPath(collection, key)),
  );
  const entries = uniq(compact(changes.map(({ key }) => key.workspace_id)))
    .flatMap(workspaceId => transaction.query(queryRunningEntries(workspaceId)))
    .filter(entry => listDependencyPaths(entry).some(path => changedPaths.has(path)));

  preloadTimerStates(transaction, entries);
  preloadTotals(transaction, entries);
  entries.forEach(entry => stopEntry(transaction, entry, now));
}

function listRevokingChanges(transaction: Transaction): Change[] {
  return [
    ...transaction.listChanges('tasks').filter(({ after }) => after?.deleted),
    ...transaction.listChanges('projects').filter(({ after }) => after?.deleted || after?.archived),
    ...transaction
      .listChanges('members')
      .filter(({ before }) => hasPermission(before?.role, 'edit_tasks'))
      .filter(({ after }) => !hasPermission(after?.role, 'edit_tasks')),
  ];
}

function listDependencyPaths(entry: TimeEntry): string[] {
  const { workspace_id } = entry;
  return [
    getDocumentPath('tasks', getTaskKey(entry)),
    getDocumentPath('projects', { workspace_id, id: entry.project_id }),
    getDocumentPath('members', { workspace_id, id: entry.user_id }),
  ];
}

import type { Query } from '../data/query';
import { queryByWorkspace } from '../data/scopeQueries';
import type { Instant } from '../model/base';

type EntryQuery = Query<'time_entries'>;

function filterWorkspaceEntries(workspaceId: string, where: Query['where']): EntryQuery {
  const query = queryByWorkspace('time_entries', workspaceId);
  return { ...query, where: [...query.where, ...where] };
}

function filterUserTimers(userId: string, where: Query['where']): EntryQuery {
  return {
    collection: 'time_entries',
    parent: null,
    where: [['user_id', '==', userId], ['source', '==', 'timer'], ...where],
  };
}

export function queryRunningEntries(workspaceId: string): EntryQuery {
  return filterWorkspaceEntries(workspaceId, [['ended_at', '==', null]]);
}

/** Selects the user's last timer entry, in any workspace, that started at or before `instant`. */
export function queryPreviousTimer(userId: string, instant: Instant): EntryQuery {
  const query = filterUserTimers(userId, [['started_at', '<=', instant]]);
  return { ...query, orderBy: ['started_at', 'desc'], limit: 1 };
}

/** Selects the user's first timer entry, in any workspace, that started after `instant`. */
export function queryNextTimer(userId: string, instant: Instant): EntryQuery {
  const query = filterUserTimers(userId, [['started_at', '>', instant]]);
  return { ...query, orderBy: ['started_at', 'asc'], limit: 1 };
}

import type { Query } from '../data/query';
import { queryByProject, queryByWorkspace, type ProjectScope } from '../data/scopeQueries';
import type { DayRange } from '../days';
import type { Instant } from '../model/base';
import { getMonth } from './loggedTime';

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

/** Narrows `query` to `range`, the latest day first. */
function filterByDay(query: EntryQuery, range: DayRange): EntryQuery {
  return {
    ...query,
    where: [...query.where, ['day', '>=', range.from], ['day', '<=', range.to]],
    orderBy: ['day', 'desc'],
  };
}

export function queryWorkspaceEntries(workspaceId: string, range: DayRange): EntryQuery {
  return filterByDay(queryByWorkspace('time_entries', workspaceId), range);
}

export function queryProjectEntries(scope: ProjectScope, range: DayRange): EntryQuery {
  return filterByDay(queryByProject('time_entries', scope), range);
}

export function queryUserEntries(workspaceId: string, userId: string, range: DayRange): EntryQuery {
  return filterByDay(filterWorkspaceEntries(workspaceId, [['user_id', '==', userId]]), range);
}

export function queryFlaggedEntries(workspaceId: string): EntryQuery {
  return filterWorkspaceEntries(workspaceId, [['needs_review', '==', true]]);
}

export function queryRunningEntries(workspaceId: string): EntryQuery {
  return filterWorkspaceEntries(workspaceId, [['ended_at', '==', null]]);
}

/** Selects the user's last timer entry, in any workspace, that started at or before `instant`. */
export function queryPreviousTimer(userId: string, instant: Instant): EntryQuery {
  const query = filterUserTimers(userId, [['started_at', '<=', instant]]);
  return { ...query, orderBy: ['started_at', 'desc'], limit: 1 };
}

export function queryTimersStartedAt(userId: string, instant: Instant): EntryQuery {
  return filterUserTimers(userId, [['started_at', '==', instant]]);
}

/** Selects the user's first timer entry, in any workspace, that started after `instant`. */
export function queryNextTimer(userId: string, instant: Instant): EntryQuery {
  const query = filterUserTimers(userId, [['started_at', '>', instant]]);
  return { ...query, orderBy: ['started_at', 'asc'], limit: 1 };
}

/** Selects the totals of every month that `range` touches. */
export function queryTimeTotals(workspaceId: string, range: DayRange): Query<'time_totals'> {
  const query = queryByWorkspace('time_totals', workspaceId);
  return {
    ...query,
    where: [
      ...query.where,
      ['month', '>=', getMonth(range.from)],
      ['month', '<=', getMonth(range.to)],
    ],
  };
}

/** Firestore accepts at most 30 `taskIds`. */
export function queryTasksByIds(workspaceId: string, taskIds: string[]): Query<'tasks'> {
  const query = queryByWorkspace('tasks', workspaceId);
  return { ...query, where: [...query.where, ['id', 'in', taskIds]] };
}

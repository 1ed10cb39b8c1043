import { JOB_PAGE_SIZE } from '../commands/jobs';
import type { Query } from '../data/query';
import { queryByProject, type ProjectScope } from '../data/scopeQueries';
import type { Column } from '../model/column';

/** Selects a project's columns, tombstones excluded, in no particular order. */
export function queryColumns(scope: ProjectScope): Query<'columns'> {
  return { ...queryByProject('columns', scope), where: [['merge_target_id', '==', null]] };
}

/** Selects the first page of a column's tasks in board order, archived ones included. */
export function queryTopTaskPage(column: Column): Query<'tasks'> {
  return { ...createTaskPageQuery(column, []), orderBy: ['position', 'asc'] };
}

export function queryOpenTaskPage(column: Column): Query<'tasks'> {
  return createTaskPageQuery(column, [['completed_at', '==', null]]);
}

export function queryCompletedTaskPage(column: Column): Query<'tasks'> {
  return {
    ...createTaskPageQuery(column, [['completed_at', '>', 0]]),
    orderBy: ['completed_at', 'asc'],
  };
}

function createTaskPageQuery(column: Column, filters: Query['where']): Query<'tasks'> {
  return {
    ...queryByProject('tasks', column),
    where: [['column_id', '==', column.id], ['deleted', '==', false], ...filters],
    limit: JOB_PAGE_SIZE,
  };
}

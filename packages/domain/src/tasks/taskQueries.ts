import type { Query } from '../data/query';
import { queryByProject, queryByWorkspace, type ProjectScope } from '../data/scopeQueries';
import type { Instant } from '../model/base';
import type { Column } from '../model/column';

/** Selects a project's unarchived tasks, the top of every column first. */
export function queryBoardTasks(scope: ProjectScope): Query<'tasks'> {
  return {
    ...queryByProject('tasks', scope),
    where: [['archived', '==', false]],
    orderBy: ['position', 'asc'],
  };
}

/** Selects a column's unarchived tasks in board order. */
export function queryColumnTasks(column: Column): Query<'tasks'> {
  return {
    ...queryBoardTasks(column),
    where: [
      ['column_id', '==', column.id],
      ['archived', '==', false],
    ],
  };
}

/** Selects the column's tasks before `position`, the nearest first. */
export function queryColumnTasksBefore(column: Column, position: number): Query<'tasks'> {
  const query = queryColumnTasks(column);
  return {
    ...query,
    where: [...query.where, ['position', '<', position]],
    orderBy: ['position', 'desc'],
  };
}

/** Selects the column's tasks after `position`, the nearest first. */
export function queryColumnTasksAfter(column: Column, position: number): Query<'tasks'> {
  const query = queryColumnTasks(column);
  return { ...query, where: [...query.where, ['position', '>', position]] };
}

export function queryLastColumnTask(column: Column): Query<'tasks'> {
  return { ...queryColumnTasks(column), orderBy: ['position', 'desc'], limit: 1 };
}

/** Selects the tasks written after `since`, newest first, archived ones and tombstones included. */
export function queryChangedTasks(workspaceId: string, since: Instant): Query<'tasks'> {
  const query = queryByWorkspace('tasks', workspaceId);
  return {
    ...query,
    where: [...query.where, ['updated_at', '>', since]],
    orderBy: ['updated_at', 'desc'],
  };
}

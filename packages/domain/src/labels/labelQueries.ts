import type { Query } from '../data/query';
import { queryByWorkspace } from '../data/scopeQueries';

/** Selects a workspace's tasks that have the label, archived ones included. */
export function queryTasksWithLabel(workspaceId: string, labelId: string): Query<'tasks'> {
  const query = queryByWorkspace('tasks', workspaceId);
  return { ...query, where: [...query.where, ['label_ids', 'array-contains', labelId]] };
}

/** Selects a workspace's tasks in the category, archived ones included. */
export function queryTasksInCategory(workspaceId: string, categoryId: string): Query<'tasks'> {
  const query = queryByWorkspace('tasks', workspaceId);
  return { ...query, where: [...query.where, ['category_id', '==', categoryId]] };
}

import { COLLECTION_PARENTS, type Collection } from '../model/collections';
import type { Query } from './query';

export interface ProjectScope {
  workspace_id: string;
  project_id: string;
}

/** Selects a user's own documents in `collection`. */
export function queryByUser<C extends Collection>(collection: C, userId: string): Query<C> {
  return { collection, parent: { user_id: userId }, where: [] };
}

/** Selects a workspace's documents in `collection`, across its projects where that applies. */
export function queryByWorkspace<C extends Collection>(
  collection: C,
  workspaceId: string,
): Query<C> {
  if (COLLECTION_PARENTS[collection] === 'workspace') {
    return { collection, parent: { workspace_id: workspaceId }, where: [] };
  }
  const parent = COLLECTION_PARENTS[collection] === 'project' ? null : {};
  return { collection, parent, where: [['workspace_id', '==', workspaceId]] };
}

/** Selects the document `id` of `collection`, in whichever project of the workspace it is. */
export function queryById<C extends Collection>(
  collection: C,
  workspaceId: string,
  id: string,
): Query<C> {
  const query = queryByWorkspace(collection, workspaceId);
  return { ...query, where: [...query.where, ['id', '==', id]] };
}

export function queryByProject<C extends Collection>(collection: C, scope: ProjectScope): Query<C> {
  const parent = { workspace_id: scope.workspace_id, project_id: scope.project_id };
  return { collection, parent, where: [] };
}

export function queryByTask<C extends Collection>(
  collection: C,
  task: ProjectScope & { id: string },
): Query<C> {
  return { ...queryByProject(collection, task), where: [['task_id', '==', task.id]] };
}

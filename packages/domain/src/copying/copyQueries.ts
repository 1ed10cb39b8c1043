import { JOB_PAGE_SIZE, LARGE_DOCUMENT_PAGE_SIZE } from '../commands/jobs';
import type { Query } from '../data/query';
import { queryByProject, queryByWorkspace, type ProjectScope } from '../data/scopeQueries';
import type { TaskKey } from '../tasks/taskScope';

const PAGE_SIZES = {
  tasks: LARGE_DOCUMENT_PAGE_SIZE,
  subtasks: JOB_PAGE_SIZE,
  checklist_items: JOB_PAGE_SIZE,
  plans: LARGE_DOCUMENT_PAGE_SIZE,
};

export type CopiedCollection = keyof typeof PAGE_SIZES;

/** Selects the page of a project's documents after `afterId`, which is empty for the first page. */
export function queryProjectPage<C extends CopiedCollection>(
  collection: C,
  scope: ProjectScope,
  afterId: string,
): Query<C> {
  return {
    ...queryByProject(collection, scope),
    where: [['id', '>', afterId]],
    orderBy: ['id', 'asc'],
    limit: PAGE_SIZES[collection],
  };
}

export function queryTaskItemPage(task: TaskKey, afterId: string): Query<'checklist_items'> {
  const query = queryProjectPage('checklist_items', task, afterId);
  return { ...query, where: [['task_id', '==', task.id], ...query.where] };
}

export function queryJobsOfType(workspaceId: string, type: string): Query<'jobs'> {
  const query = queryByWorkspace('jobs', workspaceId);
  return { ...query, where: [...query.where, ['type', '==', type]] };
}

import type { Query } from '../data/query';
import { queryByWorkspace } from '../data/scopeQueries';

/** Selects a workspace's projects, archived ones included and tombstones excluded. */
export function queryProjects(workspaceId: string): Query<'projects'> {
  return { ...queryByWorkspace('projects', workspaceId), where: [['deleted', '==', false]] };
}

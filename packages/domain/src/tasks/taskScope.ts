import type { ProjectScope } from '../data/scopeQueries';

/** The ids that every document inside a task carries. */
export interface TaskScope extends ProjectScope {
  task_id: string;
}

export interface TaskKey extends ProjectScope {
  id: string;
}

export function getTaskScope({ workspace_id, project_id, id }: TaskKey): TaskScope {
  return { workspace_id, project_id, task_id: id };
}

export function getTaskKey({ workspace_id, project_id, task_id }: TaskScope): TaskKey {
  return { workspace_id, project_id, id: task_id };
}

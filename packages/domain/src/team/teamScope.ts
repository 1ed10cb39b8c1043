import type { Project } from '../model/project';

/** Narrows Team to one project or one client. With neither, it covers every project. */
export interface TeamScope {
  projectId?: string;
  clientName?: string;
}

export function isProjectInScope(project: Project, { projectId, clientName }: TeamScope): boolean {
  if (projectId !== undefined) return project.id === projectId;
  if (clientName !== undefined)
    return project.client_name?.toLowerCase() === clientName.toLowerCase();
  return true;
}

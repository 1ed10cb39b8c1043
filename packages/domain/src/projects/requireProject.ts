import type { WriteContext } from '../commands/context';
import { Refusal } from '../commands/Refusal';
import { isImportUnfinished } from '../importing/importProgress';
import type { Project } from '../model/project';

export function requireProject(context: WriteContext, projectId: string): Project {
  const project = context.transaction.get('projects', {
    workspace_id: context.workspaceId,
    id: projectId,
  });
  if (!project || project.deleted) throw new Refusal('not_found', 'This project was deleted');
  return project;
}

/** Also refuses a project whose import is unfinished. */
export function requireCompleteProject(context: WriteContext, projectId: string): Project {
  const project = requireProject(context, projectId);
  if (isImportUnfinished(project)) {
    throw new Refusal('forbidden', 'The import of this project is not finished');
  }
  return project;
}

/** Also refuses an archived project, which is read-only. */
export function requireActiveProject(context: WriteContext, projectId: string): Project {
  const project = requireProject(context, projectId);
  if (project.archived) {
    throw new Refusal('forbidden', 'This project is archived. Restore it to make changes.');
  }
  return project;
}

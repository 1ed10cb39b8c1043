import { queryByProject } from '../data/scopeQueries';
import type { Project } from '../model/project';
import { formatExportName, type ExportContext, type ExportFile } from './ExportFile';
import { formatProjectCsv, type WorkspaceLookups } from './projectCsv';

/** Returns the tasks of `project` as a CSV file. */
export async function exportProject(
  project: Project,
  lookups: WorkspaceLookups,
  { fetchAll, now }: ExportContext,
): Promise<ExportFile> {
  const scope = { workspace_id: project.workspace_id, project_id: project.id };
  const [columns, tasks, subtasks, items, comments, plans] = await Promise.all([
    fetchAll(queryByProject('columns', scope)),
    fetchAll(queryByProject('tasks', scope)),
    fetchAll(queryByProject('subtasks', scope)),
    fetchAll(queryByProject('checklist_items', scope)),
    fetchAll(queryByProject('comments', scope)),
    fetchAll(queryByProject('plans', scope)),
  ]);
  return {
    name: formatExportName(project.name, now, 'csv'),
    mime: 'text/csv',
    content: formatProjectCsv({ columns, tasks, subtasks, items, comments, plans }, lookups),
  };
}

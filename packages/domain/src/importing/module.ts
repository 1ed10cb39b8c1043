import { sumBy } from 'es-toolkit';
import { defineCommand, type FeatureModule } from '../commands/definitions';
import { requireWithinLimit } from '../commands/guards';
import { Refusal } from '../commands/Refusal';
import { matchClientName } from '../projects/clients';
import { insertProject } from '../projects/insertProject';
import { queryProjects } from '../projects/projectQueries';
import { requireProject } from '../projects/requireProject';
import { insertMissingLabels } from './importLabels';
import { isImportUnfinished } from './importProgress';
import {
  addRecordsSchema,
  countWrites,
  MAX_CHUNK_WRITES,
  startImportSchema,
} from './importSchemas';
import { insertRecords } from './insertRecords';

interface StartedImport {
  project_id: string;
  imported_count: number;
}

/**
 * Creates the project, archived until its last record arrives. A retry gets the earlier project
 * with the same fingerprint instead: an unfinished one, or a finished one of the same name.
 */
const startImport = defineCommand({
  schema: startImportSchema,
  permission: 'manage_projects',
  summary: 'Start an import',
  isSilent: true,
  apply(context, payload): StartedImport {
    const { transaction } = context;
    const { fingerprint, record_count, name, color, client_name } = payload;
    const projects = transaction.query(queryProjects(context.workspaceId));
    const earlierProject = projects.find(
      project =>
        project.import_progress?.fingerprint === fingerprint &&
        (isImportUnfinished(project) || project.name === name),
    );
    const imported_count = earlierProject?.import_progress?.imported_count ?? 0;
    if (earlierProject && !isImportUnfinished(earlierProject)) {
      return { project_id: earlierProject.id, imported_count };
    }

    insertMissingLabels(context, 'labels', payload.labels);
    insertMissingLabels(context, 'categories', payload.categories);
    const project =
      earlierProject ?? insertProject(context, payload.project_id, payload, payload.columns);
    transaction.update('projects', project, {
      name,
      color,
      client_name: matchClientName(projects, client_name),
      archived: true,
      import_progress: project.import_progress ?? { fingerprint, record_count, imported_count },
    });
    return { project_id: project.id, imported_count };
  },
});

const addRecords = defineCommand({
  schema: addRecordsSchema,
  permission: 'manage_projects',
  summary: 'Import tasks',
  isSilent: true,
  apply(context, { project_id, offset, records }): void {
    requireWithinLimit(sumBy(records, countWrites), MAX_CHUNK_WRITES, 'An import step', 'items');
    const project = requireProject(context, project_id);
    const progress = project.import_progress;
    const imported_count = offset + records.length;
    // An earlier attempt, whose reply was lost, already wrote these records.
    if (progress && imported_count <= progress.imported_count) return;
    if (offset !== progress?.imported_count || imported_count > progress.record_count) {
      throw new Refusal('invalid', 'These tasks do not continue this import');
    }
    insertRecords(context, { workspace_id: context.workspaceId, project_id }, records);
    context.transaction.update('projects', project, {
      archived: imported_count < progress.record_count,
      import_progress: { ...progress, imported_count },
    });
  },
});

export const importingModule = {
  commands: { 'import.start': startImport, 'import.add_records': addRecords },
} satisfies FeatureModule;

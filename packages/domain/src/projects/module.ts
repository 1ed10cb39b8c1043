import { z } from 'zod';
import { listRemovedFiles, type RemovedFiles } from '../attachments/removedFiles';
import { defineCommand, type FeatureModule, type JobDefinition } from '../commands/definitions';
import { deletePage, enqueueJob } from '../commands/jobs';
import { Refusal } from '../commands/Refusal';
import { copyProject, copyProjectJob, listRunningCopies } from '../copying/copyProject';
import { queryByProject, type ProjectScope } from '../data/scopeQueries';
import { PROJECT_COLLECTIONS } from '../model/collections';
import { purgeProjectNotifications } from '../notifications/purgeNotifications';
import { idSchema } from '../schemas';
import { matchClientName } from './clients';
import { DEFAULT_COLUMNS, insertProject, projectFieldsSchema } from './insertProject';
import { queryProjects } from './projectQueries';
import { requireActiveProject, requireCompleteProject, requireProject } from './requireProject';

const createProject = defineCommand({
  schema: projectFieldsSchema.extend({ project_id: idSchema }),
  permission: 'manage_projects',
  summary: 'Create a project',
  getTypedText: payload => payload.name,
  apply(context, { project_id, ...fields }): void {
    insertProject(context, project_id, fields, DEFAULT_COLUMNS);
  },
});

const updateProject = defineCommand({
  schema: projectFieldsSchema.partial().extend({ project_id: idSchema }),
  permission: 'manage_projects',
  summary: 'Edit a project',
  getTypedText: payload => payload.name ?? payload.client_name,
  apply(context, { project_id, client_name, ...fields }): void {
    const { transaction, workspaceId } = context;
    const project = requireActiveProject(context, project_id);
    transaction.update('projects', project, fields);
    if (client_name === undefined) return;
    const others = transaction
      .query(queryProjects(workspaceId))
      .filter(({ id }) => id !== project_id);
    transaction.update('projects', project, { client_name: matchClientName(others, client_name) });
  },
});

const setProjectArchived = defineCommand({
  schema: z.strictObject({ project_id: idSchema, archived: z.boolean() }),
  permission: 'manage_projects',
  summary: 'Archive or restore a project',
  apply(context, { project_id, archived }): void {
    context.transaction.update('projects', requireCompleteProject(context, project_id), {
      archived,
    });
  },
});

const purgeProjectJob: JobDefinition<ProjectScope> = {
  type: 'project.purge',
  runStep(context, scope) {
    const queries = PROJECT_COLLECTIONS.map(collection => queryByProject(collection, scope));
    const hasMoreSteps =
      purgeProjectNotifications(context, scope.project_id) || deletePage(context, queries);
    return hasMoreSteps ? scope : null;
  },
};

const deleteProject = defineCommand({
  schema: z.strictObject({ project_id: idSchema }),
  permission: 'manage_projects',
  summary: 'Delete a project',
  apply(context, { project_id }): RemovedFiles {
    const project = requireProject(context, project_id);
    if (listRunningCopies(context).some(copy => copy.source_project_id === project_id)) {
      throw new Refusal('forbidden', 'This project is still being copied. Try again in a moment.');
    }
    context.transaction.update('projects', project, { deleted: true, name: '', client_name: null });
    const scope = { workspace_id: context.workspaceId, project_id };
    enqueueJob(context, purgeProjectJob, scope);
    return listRemovedFiles(context, queryByProject('attachments', scope));
  },
});

export const projectsModule = {
  commands: {
    'project.create': createProject,
    'project.copy': copyProject,
    'project.update': updateProject,
    'project.set_archived': setProjectArchived,
    'project.delete': deleteProject,
  },
  jobs: [copyProjectJob, purgeProjectJob],
} satisfies FeatureModule;

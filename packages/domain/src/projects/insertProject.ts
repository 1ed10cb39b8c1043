import { z } from 'zod';
import type { WriteContext } from '../commands/context';
import { deriveId } from '../commands/deriveId';
import { requireUnusedId, requireWithinLimit } from '../commands/guards';
import { LIMITS } from '../limits';
import type { Column } from '../model/column';
import type { Project } from '../model/project';
import { colorSchema, createTextSchema, nameSchema } from '../schemas';
import { matchClientName } from './clients';
import { queryProjects } from './projectQueries';

export const projectFieldsSchema = z.strictObject({
  name: nameSchema,
  color: colorSchema,
  /** Empty for a project without a client. */
  client_name: createTextSchema('client name', LIMITS.nameLength),
});

export type ProjectFields = z.infer<typeof projectFieldsSchema>;

export type ColumnTemplate = Pick<Column, 'name' | 'is_done' | 'wip_limit'>;

export const DEFAULT_COLUMNS: ColumnTemplate[] = [
  { name: 'To Do', is_done: false, wip_limit: null },
  { name: 'In Progress', is_done: false, wip_limit: null },
  { name: 'Done', is_done: true, wip_limit: null },
];

/** Returns the id that `insertProject` gives the column at `index`. */
export function getInitialColumnId(projectId: string, index: number): string {
  return deriveId(projectId, `column/${index}`);
}

export function insertProject(
  context: WriteContext,
  projectId: string,
  fields: ProjectFields,
  columns: ColumnTemplate[],
): Project {
  const { transaction, workspaceId } = context;
  const key = { workspace_id: workspaceId, id: projectId };
  requireUnusedId(context, 'projects', key);
  const projects = transaction.query(queryProjects(workspaceId));
  requireWithinLimit(projects.length + 1, LIMITS.projectsPerWorkspace, 'A workspace', 'projects');

  columns.forEach(({ name, is_done, wip_limit }, index) =>
    transaction.create('columns', {
      id: getInitialColumnId(projectId, index),
      workspace_id: workspaceId,
      project_id: projectId,
      name,
      is_done,
      wip_limit,
      position: index + 1,
      merge_target_id: null,
    }),
  );
  return transaction.create('projects', {
    ...key,
    name: fields.name,
    color: fields.color,
    client_name: matchClientName(projects, fields.client_name),
    archived: false,
    deleted: false,
    created_at: context.now,
  });
}

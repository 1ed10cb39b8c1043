import { z } from 'zod';
import type { RemovedFiles } from '../attachments/removedFiles';
import { defineCommand, type FeatureModule } from '../commands/definitions';
import { queryByWorkspace } from '../data/scopeQueries';
import { nameSchema } from '../schemas';
import { insertWorkspace } from './insertWorkspace';
import { purgeWorkspaceJob, removeWorkspace } from './removeWorkspace';
import { requireOwner, requireWorkspace } from './requireWorkspace';

export const workspaceFieldsSchema = z.strictObject({ name: nameSchema });

/** The command's `workspace_id` becomes the id of the new workspace. */
const createWorkspace = defineCommand({
  schema: workspaceFieldsSchema,
  permission: null,
  summary: 'Create a workspace',
  apply(context, { name }): void {
    const existing = context.transaction.get('workspaces', { id: context.workspaceId });
    const isRetry = existing?.owner_id === context.actorId && !existing.deleted;
    if (!isRetry) insertWorkspace(context, name);
  },
});

const renameWorkspace = defineCommand({
  schema: workspaceFieldsSchema,
  permission: 'manage_workspace',
  summary: 'Rename a workspace',
  apply(context, { name }): void {
    const { transaction, workspaceId } = context;
    transaction.update('workspaces', requireWorkspace(context), { name });
    for (const collection of ['members', 'invitations'] as const) {
      for (const document of transaction.query(queryByWorkspace(collection, workspaceId))) {
        transaction.update(collection, document, { workspace_name: name });
      }
    }
  },
});

const deleteWorkspace = defineCommand({
  schema: z.strictObject({}),
  permission: 'manage_workspace',
  summary: 'Delete a workspace',
  isSilent: true,
  apply(context): RemovedFiles {
    const workspace = requireWorkspace(context);
    requireOwner(workspace, context.actorId);
    return removeWorkspace(context, workspace);
  },
});

export const workspacesModule = {
  commands: {
    'workspace.create': createWorkspace,
    'workspace.rename': renameWorkspace,
    'workspace.delete': deleteWorkspace,
  },
  jobs: [purgeWorkspaceJob],
} satisfies FeatureModule;

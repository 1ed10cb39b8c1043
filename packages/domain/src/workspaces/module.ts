import { z } from 'zod';
import type { RemovedFiles } from '../attachments/removedFiles';
import { defineCommand, type FeatureModule } from '../commands/definitions';
import { requireUnusedId } from '../commands/guards';
import { NO_WORKSPACE_ID } from '../commands/protocol';
import { Refusal } from '../commands/Refusal';
import { queryByWorkspace } from '../data/scopeQueries';
import { addMember } from '../members/addMember';
import { nameSchema } from '../schemas';
import { purgeWorkspaceJob, removeWorkspace } from './removeWorkspace';
import { requireWorkspace } from './requireWorkspace';

export const workspaceFieldsSchema = z.strictObject({ name: nameSchema });

/** The command's `workspace_id` becomes the id of the new workspace. */
const createWorkspace = defineCommand({
  schema: workspaceFieldsSchema,
  permission: null,
  summary: 'Create a workspace',
  apply(context, { name }): void {
    const id = context.workspaceId;
    if (id === NO_WORKSPACE_ID) throw new Refusal('invalid', 'A workspace needs an id of its own');
    requireUnusedId(context, 'workspaces', { id });
    const workspace = context.transaction.create('workspaces', {
      id,
      name,
      owner_id: context.actorId,
      created_at: context.now,
      deleted: false,
    });
    addMember(context, workspace, 'admin');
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
    if (workspace.owner_id !== context.actorId) {
      throw new Refusal('forbidden', 'Only the owner can delete this workspace');
    }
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

import type { WriteContext } from '../commands/context';
import { Refusal } from '../commands/Refusal';
import type { Workspace } from '../model/workspace';

export function requireWorkspace(context: WriteContext): Workspace {
  const workspace = context.transaction.get('workspaces', { id: context.workspaceId });
  if (!workspace || workspace.deleted) throw new Refusal('not_found', 'This workspace was deleted');
  return workspace;
}

export function requireOwner(workspace: Workspace, userId: string): void {
  if (workspace.owner_id !== userId) {
    throw new Refusal('forbidden', 'Only the owner can delete this workspace');
  }
}
